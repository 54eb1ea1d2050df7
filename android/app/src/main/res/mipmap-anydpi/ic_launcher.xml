<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path android:fillColor="#F5A623" android:pathData="M15,0h34a15,15 0 0 1 15,15v34a15,15 0 0 1 -15,15h-34a15,15 0 0 1 -15,-15v-34a15,15 0 0 1 15,-15z" />
    <path android:fillColor="#1D1400" android:pathData="M19.75,14h6.5a3.75,3.75 0 0 1 0,7.5h-6.5a3.75,3.75 0 0 1 0,-7.5zM19.75,23.5h6.5a3.75,3.75 0 0 1 0,7.5h-6.5a3.75,3.75 0 0 1 0,-7.5zM19.75,33h14.5a3.75,3.75 0 0 1 0,7.5h-14.5a3.75,3.75 0 0 1 0,-7.5zM19.75,42.5h24.5a3.75,3.75 0 0 1 0,7.5h-24.5a3.75,3.75 0 0 1 0,-7.5z" />
</vector>
