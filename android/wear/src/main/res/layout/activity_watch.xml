<?xml version="1.0" encoding="utf-8"?>
<ScrollView
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:focusable="true"
    android:focusableInTouchMode="true">
    <!-- The padding keeps the first and last rows inside a round screen. -->
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:gravity="center_vertical"
        android:paddingHorizontal="18dp"
        android:paddingTop="28dp"
        android:paddingBottom="44dp">
        <TextView
            android:id="@+id/signed_out"
            style="@style/HeaderText"
            android:drawablePadding="8dp"
            android:drawableTop="@drawable/ic_notification"
            android:gravity="center"
            android:text="@string/signed_out"
            android:textSize="15sp"
            android:visibility="gone" />
        <include android:id="@+id/home" layout="@layout/watch_home" />
        <include android:id="@+id/timer" layout="@layout/watch_timer" />
    </LinearLayout>
    <!-- Gives the rotary input to the ScrollView. -->
    <requestFocus />
</ScrollView>
