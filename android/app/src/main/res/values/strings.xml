<resources>
    <string name="app_name">Ohmward</string>
</resources>
