<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F1F5F9</color>
    <color name="primary">#0A5FD0</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="keycap_side">#073F8C</color>
    <color name="launcher_background">#0A5FD0</color>
</resources>
