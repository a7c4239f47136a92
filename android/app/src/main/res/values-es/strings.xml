<resources>
  <string name="shortcut_next_lesson">Próxima clase</string>
  <string name="shortcut_new_note">Nueva nota</string>
  <string name="shortcut_earnings">Ingresos</string>
</resources>
