<resources>
    <string name="app_name">Loud Years</string>
</resources>
