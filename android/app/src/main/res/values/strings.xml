<resources>
  <string name="app_name">Lensuara</string>
</resources>
