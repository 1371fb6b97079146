<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's check icon (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M20,6L9,17l-5,-5"
        android:strokeWidth="2"
        android:strokeColor="@color/toast_success"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
