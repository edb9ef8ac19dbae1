<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:orientation="horizontal"
    android:paddingHorizontal="16dp"
    android:paddingVertical="10dp">

    <include
        layout="@layout/widget_dial"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="2" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="16dp"
        android:layout_weight="3"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetCaption"
            android:text="@string/widget_title" />

        <TextView
            android:id="@+id/widget_screen_time"
            style="@style/WidgetFigure"
            android:layout_height="40dp" />

        <TextView
            android:id="@+id/widget_goal"
            style="@style/WidgetCaption" />

        <TextView
            android:id="@+id/widget_coverage"
            style="@style/WidgetCaption"
            android:layout_marginTop="2dp" />
    </LinearLayout>
</LinearLayout>
