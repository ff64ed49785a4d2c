<resources>
    <string name="app_name">Gear Tracker</string>
</resources>
