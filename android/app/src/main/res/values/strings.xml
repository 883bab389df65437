<resources>
    <string name="app_name">Fanfold</string>
</resources>
