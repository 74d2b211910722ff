<resources>
    <string name="app_name">Yol Masrafı</string>
</resources>
