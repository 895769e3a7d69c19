<resources>
  <string name="app_name">Forkroll</string>
</resources>