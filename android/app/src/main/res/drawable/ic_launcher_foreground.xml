<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="#1D1400" android:pathData="M19.75,14h6.5a3.75,3.75 0 0 1 0,7.5h-6.5a3.75,3.75 0 0 1 0,-7.5zM19.75,23.5h6.5a3.75,3.75 0 0 1 0,7.5h-6.5a3.75,3.75 0 0 1 0,-7.5zM19.75,33h14.5a3.75,3.75 0 0 1 0,7.5h-14.5a3.75,3.75 0 0 1 0,-7.5zM19.75,42.5h24.5a3.75,3.75 0 0 1 0,7.5h-24.5a3.75,3.75 0 0 1 0,-7.5z" />
    </group>
</vector>
