<?xml version="1.0" encoding="utf-8"?>
<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.tolka.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">

    <!-- One subtype: the keyboard's own globe key switches between its layouts. -->
    <subtype
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:overridesImplicitlyEnabledSubtype="true" />
</input-method>
