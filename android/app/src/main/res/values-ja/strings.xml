<resources>
    <string name="app_name">ここまる</string>
</resources>
