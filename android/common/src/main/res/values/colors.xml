<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="gradient_start">#7A3FD8</color>
    <color name="gradient_center">#0070D4</color>
    <color name="gradient_end">#3D63E0</color>
    <color name="translucent_fill">#59100E26</color>
</resources>
