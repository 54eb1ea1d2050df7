<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#F5A623" android:pathData="M24,2a22,22 0 0 1 0,44a22,22 0 0 1 0,-44z" />
    <path
        android:pathData="M18,14h12a2,2 0 0 1 2,2v16a2,2 0 0 1 -2,2h-12a2,2 0 0 1 -2,-2v-16a2,2 0 0 1 2,-2zM16,21h16M21,25.5h6M21,29.5h6"
        android:strokeColor="#1D1400"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
