<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#F5A623" android:pathData="M24,2a22,22 0 0 1 0,44a22,22 0 0 1 0,-44z" />
    <path
        android:pathData="M24,16v16M16,24h16"
        android:strokeColor="#1D1400"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
