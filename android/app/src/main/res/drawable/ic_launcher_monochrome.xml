<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M31,54a23,23 0 1,0 46,0a23,23 0 1,0 -46,0zM44.5,54a9.5,9.5 0 1,0 19,0a9.5,9.5 0 1,0 -19,0z" />
</vector>
