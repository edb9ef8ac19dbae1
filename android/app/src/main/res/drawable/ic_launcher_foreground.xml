<?xml version="1.0" encoding="utf-8"?>
<!-- The source is assets/branding/logo.svg. The splash screen shows it at 288 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M19,54a35,35 0 1,0 70,0a35,35 0 1,0 -70,0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="54"
                android:centerY="54"
                android:gradientRadius="35"
                android:type="radial">
                <item android:color="#A6F58A1B" android:offset="0.62" />
                <item android:color="#33F58A1B" android:offset="0.78" />
                <item android:color="#00F58A1B" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:pathData="M31,54a23,23 0 1,0 46,0a23,23 0 1,0 -46,0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="54"
                android:centerY="54"
                android:gradientRadius="23"
                android:type="radial">
                <item android:color="@color/sun_center" android:offset="0" />
                <item android:color="@color/sun_edge" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="#000000"
        android:pathData="M44.5,54a9.5,9.5 0 1,0 19,0a9.5,9.5 0 1,0 -19,0z" />
</vector>
