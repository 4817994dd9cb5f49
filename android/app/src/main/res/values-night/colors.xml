<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0D1117</color>
    <color name="primary">#00E592</color>
    <color name="on_primary">#04251A</color>
    <color name="keycap_side">#00935E</color>
</resources>
