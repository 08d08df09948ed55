<resources>
    <string name="app_name">Kokomaru</string>
</resources>
