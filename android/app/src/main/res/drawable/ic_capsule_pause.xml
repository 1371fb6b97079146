<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's pause icon (ISC license). CapsuleWindow sets the tint. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="14dp"
    android:height="14dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M15,3h3a1,1 0,0 1,1 1v16a1,1 0,0 1,-1 1h-3a1,1 0,0 1,-1 -1v-16a1,1 0,0 1,1 -1zM6,3h3a1,1 0,0 1,1 1v16a1,1 0,0 1,-1 1h-3a1,1 0,0 1,-1 -1v-16a1,1 0,0 1,1 -1z"
        android:strokeWidth="2.25"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round" />
</vector>
