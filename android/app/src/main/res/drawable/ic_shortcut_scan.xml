<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#F5A623" android:pathData="M24,2a22,22 0 0 1 0,44a22,22 0 0 1 0,-44z" />
    <path
        android:pathData="M15,20v-5h5M28,15h5v5M33,28v5h-5M20,33h-5v-5M19,24h10"
        android:strokeColor="#1D1400"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
