<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12, the system draws the launch screen from one color and an icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/gradient_end</item>
    </style>
</resources>
