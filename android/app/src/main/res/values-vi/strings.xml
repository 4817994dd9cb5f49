<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="translate_with_tolka">Dịch bằng Tolka</string>
</resources>
