<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:orientation="vertical"
    android:padding="12dp">

    <include
        layout="@layout/widget_dial"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1" />

    <TextView
        android:id="@+id/widget_screen_time"
        style="@style/WidgetFigure"
        android:layout_height="30dp"
        android:layout_marginTop="6dp"
        android:gravity="center" />

    <TextView
        android:id="@+id/widget_goal"
        style="@style/WidgetCaption"
        android:gravity="center" />
</LinearLayout>
