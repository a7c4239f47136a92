<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="1.75" android:scaleY="1.75" android:translateX="33" android:translateY="33">
    <path
      android:pathData="M13.4,2 H6 a2,2 0 0 0 -2,2 v16 a2,2 0 0 0 2,2 h12 a2,2 0 0 0 2,-2 v-7.4 M2,6 h4 M2,10 h4 M2,14 h4 M2,18 h4 M21.378,5.626 a2.124,2.124 0 1 0 -3.004,-3.004 l-5.01,5.012 a2,2 0 0 0 -0.506,0.854 l-0.837,2.87 a0.5,0.5 0 0 0 0.62,0.62 l2.87,-0.837 a2,2 0 0 0 0.854,-0.506 z"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="1.8" />
  </group>
</vector>
