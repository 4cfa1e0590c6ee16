<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M5,15 A7,7 0,1 1,19 15 Z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round"
      android:pathData="M3,19 Q5.25,17 7.5,19 T12,19 T16.5,19 T21,19 M12,3 V5 M4.5,6 L6,7.5 M19.5,6 L18,7.5" />
</vector>
