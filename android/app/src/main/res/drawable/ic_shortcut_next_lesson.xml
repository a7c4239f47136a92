<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/brand" android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z" />
  <group android:scaleX="1" android:scaleY="1" android:translateX="12" android:translateY="12">
    <path
      android:pathData="M8,2 v4 M16,2 v4 M3,10 h18 M5,4 h14 a2,2 0 0 1 2,2 v14 a2,2 0 0 1 -2,2 h-14 a2,2 0 0 1 -2,-2 v-14 a2,2 0 0 1 2,-2 z"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="1.8" />
  </group>
</vector>
