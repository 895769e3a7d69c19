<resources>
  <string name="app_name">Forkroll</string>
  <string name="share_into_scheme" translatable="false">forkroll</string>
</resources>