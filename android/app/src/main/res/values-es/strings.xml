<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="translate_with_tolka">Traducir con Tolka</string>
</resources>
