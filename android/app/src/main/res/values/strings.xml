<resources>
  <string name="app_name" translatable="false">Lesson Notes</string>
  <string name="shortcut_next_lesson">Next lesson</string>
  <string name="shortcut_new_note">New note</string>
  <string name="shortcut_earnings">Earnings</string>
</resources>
