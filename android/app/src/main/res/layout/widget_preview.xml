<?xml version="1.0" encoding="utf-8"?>
<!-- widget_full.xml with sample figures, shown only in the widget picker. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:orientation="horizontal"
    android:paddingHorizontal="16dp"
    android:paddingVertical="10dp">

    <ImageView
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="2"
        android:src="@drawable/widget_preview_dial"
        android:importantForAccessibility="no" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="16dp"
        android:layout_weight="3"
        android:orientation="vertical">

        <TextView
            style="@style/WidgetCaption"
            android:text="@string/widget_title" />

        <TextView
            style="@style/WidgetFigure"
            android:layout_height="40dp"
            android:text="@string/widget_preview_screen_time" />

        <TextView
            style="@style/WidgetCaption"
            android:text="@string/widget_preview_goal" />

        <TextView
            style="@style/WidgetCaption"
            android:layout_marginTop="2dp"
            android:text="@string/widget_preview_coverage" />
    </LinearLayout>
</LinearLayout>
