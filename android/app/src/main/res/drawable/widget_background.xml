<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="@color/gradient_start"
        android:centerColor="@color/gradient_center"
        android:endColor="@color/gradient_end"
        android:centerX="0.62"
        android:centerY="0.62" />
    <corners android:radius="28dp" />
</shape>
