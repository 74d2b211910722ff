<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, a move to a new phone copies the app's files whatever allowBackup says. -->
<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain's tokens. Their key stays behind, so every read of them would fail. -->
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
