<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:orientation="horizontal"
    android:paddingHorizontal="12dp"
    android:paddingVertical="4dp">

    <include
        layout="@layout/widget_dial"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_marginVertical="6dp"
        android:layout_weight="1" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="10dp"
        android:layout_weight="2"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_screen_time"
            style="@style/WidgetFigure"
            android:layout_height="26dp" />

        <TextView
            android:id="@+id/widget_goal"
            style="@style/WidgetCaption" />
    </LinearLayout>
</LinearLayout>
