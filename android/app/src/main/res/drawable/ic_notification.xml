<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-10">
        <path android:fillColor="#FFFFFF" android:pathData="M19.75,14h6.5a3.75,3.75 0 0 1 0,7.5h-6.5a3.75,3.75 0 0 1 0,-7.5zM19.75,23.5h6.5a3.75,3.75 0 0 1 0,7.5h-6.5a3.75,3.75 0 0 1 0,-7.5zM19.75,33h14.5a3.75,3.75 0 0 1 0,7.5h-14.5a3.75,3.75 0 0 1 0,-7.5zM19.75,42.5h24.5a3.75,3.75 0 0 1 0,7.5h-24.5a3.75,3.75 0 0 1 0,-7.5z" />
    </group>
</vector>
