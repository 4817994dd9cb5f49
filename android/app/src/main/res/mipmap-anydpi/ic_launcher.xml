<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group>
        <path
            android:fillColor="#073F8C"
            android:pathData="M18,2h28a16,16 0 0 1 16,16v28a16,16 0 0 1 -16,16h-28a16,16 0 0 1 -16,-16v-28a16,16 0 0 1 16,-16z" />
        <path
            android:fillColor="#0A5FD0"
            android:pathData="M19,4.5h26a13,13 0 0 1 13,13v22a13,13 0 0 1 -13,13h-26a13,13 0 0 1 -13,-13v-22a13,13 0 0 1 13,-13z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M25,13h14a10,10 0 0 1 10,10v7a10,10 0 0 1 -10,10h-9.2l-7.4,6.1c-1,0.8 -2.4,0.1 -2.4,-1.2v-6.2a10,10 0 0 1 -5,-8.7v-7a10,10 0 0 1 10,-10zM25.5,19.25h13a2.25,2.25 0 0 1 0,4.5h-4.25v8.75a2.25,2.25 0 0 1 -4.5,0v-8.75h-4.25a2.25,2.25 0 0 1 0,-4.5z" />
    </group>
</vector>
