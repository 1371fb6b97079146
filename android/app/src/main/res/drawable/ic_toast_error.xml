<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's circle-alert icon (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,12a10,10 0,1 0,20 0a10,10 0,1 0,-20 0zM12,8v4M12,16h0.01"
        android:strokeWidth="2"
        android:strokeColor="@color/toast_error"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
