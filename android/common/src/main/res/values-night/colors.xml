<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="gradient_start">#4B2A94</color>
    <color name="gradient_center">#14558F</color>
    <color name="gradient_end">#3A2F73</color>
</resources>
