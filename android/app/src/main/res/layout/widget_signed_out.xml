<?xml version="1.0" encoding="utf-8"?>
<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="12dp">
    <ImageView
        android:layout_width="44dp"
        android:layout_height="44dp"
        android:layout_marginBottom="6dp"
        android:importantForAccessibility="no"
        android:src="@drawable/logo" />
    <TextView
        style="@style/HeaderText.Figure"
        android:gravity="center"
        android:text="@string/app_name" />
    <TextView
        style="@style/HeaderText"
        android:gravity="center"
        android:text="@string/widget_signed_out" />
</LinearLayout>
