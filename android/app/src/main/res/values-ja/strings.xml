<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="translate_with_tolka">Tolkaで翻訳</string>
</resources>
