<resources>
    <string name="app_name">Demijohn</string>
</resources>
