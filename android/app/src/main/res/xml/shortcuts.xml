<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/ic_shortcut_next_lesson"
    android:shortcutId="next-lesson"
    android:shortcutShortLabel="@string/shortcut_next_lesson">
    <intent android:action="app.tutorlessonnotes.action.OPEN_SHORTCUT" android:data="lessonnotes://next-lesson" />
  </shortcut>
  <shortcut
    android:icon="@drawable/ic_shortcut_new_note"
    android:shortcutId="new-note"
    android:shortcutShortLabel="@string/shortcut_new_note">
    <intent android:action="app.tutorlessonnotes.action.OPEN_SHORTCUT" android:data="lessonnotes://new-note" />
  </shortcut>
  <shortcut
    android:icon="@drawable/ic_shortcut_earnings"
    android:shortcutId="earnings"
    android:shortcutShortLabel="@string/shortcut_earnings">
    <intent android:action="app.tutorlessonnotes.action.OPEN_SHORTCUT" android:data="lessonnotes://earnings" />
  </shortcut>
</shortcuts>
