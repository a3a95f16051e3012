<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>evenwave_watch_app</item>
    </string-array>
</resources>
