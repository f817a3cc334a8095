<resources>
    <string name="app_name">Stillscope</string>
</resources>
