<resources>
    <string name="app_name">Benchstep</string>
</resources>
