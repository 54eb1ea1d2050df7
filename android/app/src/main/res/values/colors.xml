<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#F5A623</color>
    <color name="page">#F4F3F0</color>
</resources>
