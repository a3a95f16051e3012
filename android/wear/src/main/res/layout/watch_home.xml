<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:visibility="gone">
    <Button
        android:id="@+id/start_timer"
        style="@style/PillButton.Primary"
        android:minHeight="60dp"
        android:text="@string/seizure_started"
        android:textSize="16sp" />
    <TextView
        android:id="@+id/seizure_count"
        style="@style/HeaderText"
        android:layout_marginTop="8dp"
        android:gravity="center" />
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:layout_marginTop="8dp"
        android:background="@drawable/card_background"
        android:padding="12dp">
        <TextView android:id="@+id/dose_caption" style="@style/HeaderText" android:gravity="center" />
        <TextView
            android:id="@+id/dose_time"
            style="@style/HeaderText.Figure"
            android:gravity="center" />
        <TextView android:id="@+id/dose_detail" style="@style/HeaderText" android:gravity="center" />
        <Button
            android:id="@+id/mark_dose"
            style="@style/PillButton.Primary"
            android:layout_marginTop="8dp"
            android:text="@string/mark_dose_taken" />
    </LinearLayout>
    <TextView
        android:id="@+id/pending_notice"
        style="@style/HeaderText"
        android:layout_marginTop="8dp"
        android:gravity="center"
        android:text="@string/pending_notice" />
</LinearLayout>
