<?xml version="1.0" encoding="utf-8"?>
<!-- The system masks a splash icon to the central circle of 192 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/logo_fill"
        android:pathData="M120,80h48a40,40 0,0 1,40 40v48a40,40 0,0 1,-40 40h-48a40,40 0,0 1,-40 -40v-48a40,40 0,0 1,40 -40z" />
    <path
        android:fillColor="@color/logo_pill"
        android:fillType="evenOdd"
        android:pathData="M122,108h44a18,18 0,0 1,0 36h-44a18,18 0,0 1,0 -36zM157,126a9,9 0,1 0,18 0a9,9 0,1 0,-18 0z" />
</vector>
