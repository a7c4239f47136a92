<resources>
  <string name="shortcut_next_lesson">Prochain cours</string>
  <string name="shortcut_new_note">Nouvelle note</string>
  <string name="shortcut_earnings">Revenus</string>
</resources>
