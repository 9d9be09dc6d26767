<resources>
    <string name="app_name">Floorwright</string>
</resources>
