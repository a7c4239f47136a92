<resources>
  <color name="brand">#17614F</color>
  <color name="app_background">#F7F4EE</color>
  <color name="app_accent">#17614F</color>
</resources>
