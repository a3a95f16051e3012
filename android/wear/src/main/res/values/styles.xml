<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The Wear OS quality guidelines require a black background. -->
    <style name="WatchTheme" parent="android:Theme.DeviceDefault">
        <item name="android:windowBackground">@android:color/black</item>
    </style>
</resources>
