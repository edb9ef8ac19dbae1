<?xml version="1.0" encoding="utf-8"?>
<!-- The two bitmaps of WidgetDial.kt. RemoteViews supports `android:tint` but not `app:tint`. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:importantForAccessibility="noHideDescendants">

    <ImageView
        android:id="@+id/widget_dial_base"
        android:layout_width="match_parent"
        android:layout_height="match_parent" />

    <ImageView
        android:id="@+id/widget_dial_overflow"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:tint="@color/overflow"
        tools:ignore="UseAppTint" />
</FrameLayout>
