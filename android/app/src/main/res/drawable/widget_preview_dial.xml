<?xml version="1.0" encoding="utf-8"?>
<!-- The dial of WidgetDial.kt with sample figures, shown only in the widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:pathData="M17,50a33,33 0 1,0 66,0a33,33 0 1,0 -66,0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="50"
                android:centerY="50"
                android:gradientRadius="33"
                android:type="radial">
                <item android:color="@color/sun_center" android:offset="0" />
                <item android:color="@color/sun_edge" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="#000000"
        android:pathData="M36.6,50a13.4,13.4 0 1,0 26.8,0a13.4,13.4 0 1,0 -26.8,0z" />
    <path
        android:strokeColor="@color/ring_track"
        android:strokeWidth="9"
        android:pathData="M5,50a45,45 0 1,0 90,0a45,45 0 1,0 -90,0z" />
    <path
        android:strokeColor="@color/ring_progress"
        android:strokeLineCap="round"
        android:strokeWidth="9"
        android:pathData="M50,5A45,45 0 1,1 31.7,91.11" />
</vector>
