<resources>
    <string name="app_name">Partwise</string>
</resources>
