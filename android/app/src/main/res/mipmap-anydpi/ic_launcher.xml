<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/brand" android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z" />
  <group android:scaleX="1" android:scaleY="1" android:translateX="12" android:translateY="12">
    <path
      android:pathData="M13.4,2 H6 a2,2 0 0 0 -2,2 v16 a2,2 0 0 0 2,2 h12 a2,2 0 0 0 2,-2 v-7.4 M2,6 h4 M2,10 h4 M2,14 h4 M2,18 h4 M21.378,5.626 a2.124,2.124 0 1 0 -3.004,-3.004 l-5.01,5.012 a2,2 0 0 0 -0.506,0.854 l-0.837,2.87 a0.5,0.5 0 0 0 0.62,0.62 l2.87,-0.837 a2,2 0 0 0 0.854,-0.506 z"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="1.8" />
  </group>
</vector>
