<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:visibility="gone">
    <Chronometer
        android:id="@+id/elapsed_time"
        style="@style/HeaderText.Figure"
        android:gravity="center"
        android:textSize="38sp" />
    <TextView android:id="@+id/threshold" style="@style/HeaderText" android:gravity="center" />
    <Button
        android:id="@+id/stop_timer"
        style="@style/PillButton.Primary"
        android:layout_marginTop="8dp"
        android:minHeight="60dp"
        android:text="@string/seizure_stopped"
        android:textSize="16sp" />
    <Button
        android:id="@+id/other_options"
        style="@style/PillButton"
        android:layout_marginTop="8dp"
        android:background="@drawable/card_background"
        android:text="@string/other_options" />
</LinearLayout>
