<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#401D1A49">
    <item>
        <shape>
            <solid android:color="#FFFFFF" />
            <corners android:radius="32dp" />
        </shape>
    </item>
</ripple>
