<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F7F6FB</color>
    <color name="text">#1D1A49</color>
    <color name="accent">#116AB8</color>
</resources>
