<?xml version="1.0" encoding="utf-8"?>
<vector
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group android:translateX="4" android:translateY="4">
        <path
            android:pathData="M4 48a44 44 0 1 0 88 0a44 44 0 1 0-88 0zM18 48c5 0 5-20 11-20s6 38 12 38 5-28 10-28 3 13 8 13c3 0 4-3 8-3h11"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
