<resources>
    <string name="app_name">Lunula</string>
</resources>
