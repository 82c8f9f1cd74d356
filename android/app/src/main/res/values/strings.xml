<resources>
    <string name="app_name">Sixstem</string>
</resources>
