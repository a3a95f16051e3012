<resources>
    <string name="app_name">Evenwave</string>
</resources>
