<resources>
  <color name="brand_background">#0D1117</color>
</resources>
