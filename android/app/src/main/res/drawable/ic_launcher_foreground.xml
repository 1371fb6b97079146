<?xml version="1.0" encoding="utf-8"?>
<!-- The lens is a hole in the pill, so this drawable is also the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/logo_pill"
        android:fillType="evenOdd"
        android:pathData="M42,35h24a10,10 0,0 1,0 20h-24a10,10 0,0 1,0 -20zM61,45a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
</vector>
