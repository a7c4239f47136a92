<resources>
  <color name="app_background">#131513</color>
  <color name="app_accent">#7FD1B4</color>
</resources>
