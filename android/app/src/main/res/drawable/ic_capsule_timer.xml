<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's timer icon (ISC license). CapsuleWindow sets the tint. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10,2h4M12,14l3,-3M4,14a8,8 0,1 0,16 0a8,8 0,1 0,-16 0z"
        android:strokeWidth="2.25"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round" />
</vector>
