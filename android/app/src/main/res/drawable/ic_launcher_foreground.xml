<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateX="14"
        android:translateY="18.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M25,13h14a10,10 0 0 1 10,10v7a10,10 0 0 1 -10,10h-9.2l-7.4,6.1c-1,0.8 -2.4,0.1 -2.4,-1.2v-6.2a10,10 0 0 1 -5,-8.7v-7a10,10 0 0 1 10,-10zM25.5,19.25h13a2.25,2.25 0 0 1 0,4.5h-4.25v8.75a2.25,2.25 0 0 1 -4.5,0v-8.75h-4.25a2.25,2.25 0 0 1 0,-4.5z" />
    </group>
</vector>
