<resources>
    <string name="app_name">Trip Cost</string>
</resources>
