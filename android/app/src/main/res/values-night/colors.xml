<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#100E26</color>
    <color name="text">#F1F0F9</color>
    <color name="accent">#6DB8FF</color>
</resources>
