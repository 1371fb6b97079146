<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#11161D</color>
    <color name="accent">#FF9633</color>
</resources>
