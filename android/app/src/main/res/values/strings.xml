<resources>
    <string name="app_name">Longlist</string>
</resources>
