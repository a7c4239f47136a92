<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Libraries declare this permission. Purchases go through the Play Store app and do not need it. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
