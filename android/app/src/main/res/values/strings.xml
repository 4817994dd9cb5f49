<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Tolka</string>
    <string name="translate_with_tolka">Translate with Tolka</string>
</resources>
