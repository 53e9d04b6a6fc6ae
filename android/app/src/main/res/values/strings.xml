<resources>
    <string name="app_name">Safardesk</string>
</resources>
