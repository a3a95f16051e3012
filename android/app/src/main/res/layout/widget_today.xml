<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:orientation="horizontal"
    android:padding="12dp">
    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:layout_marginEnd="8dp"
        android:orientation="vertical">
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:orientation="vertical"
            android:paddingHorizontal="4dp">
            <TextView
                style="@style/HeaderText"
                android:ellipsize="end"
                android:maxLines="1"
                android:text="@string/seizures_today" />
            <TextView android:id="@+id/seizure_count" style="@style/HeaderText.Figure" />
            <TextView
                android:id="@+id/last_seizure"
                style="@style/HeaderText"
                android:ellipsize="end"
                android:maxLines="1" />
        </LinearLayout>
        <Button
            android:id="@+id/log_seizure"
            style="@style/PillButton.Primary"
            android:text="@string/log_seizure_now" />
    </LinearLayout>
    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:orientation="vertical">
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:orientation="vertical"
            android:paddingHorizontal="4dp">
            <TextView
                android:id="@+id/dose_caption"
                style="@style/HeaderText"
                android:ellipsize="end"
                android:maxLines="1"
                android:text="@string/next_dose" />
            <TextView android:id="@+id/dose_time" style="@style/HeaderText.Figure" />
            <TextView
                android:id="@+id/dose_detail"
                style="@style/HeaderText"
                android:ellipsize="end"
                android:maxLines="2" />
        </LinearLayout>
        <Button
            android:id="@+id/mark_dose"
            style="@style/PillButton"
            android:text="@string/mark_dose_taken" />
    </LinearLayout>
</LinearLayout>
