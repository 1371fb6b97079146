<?xml version="1.0" encoding="utf-8"?>
<!-- The text size is in dp because the capsule cannot grow beyond the status bar. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:layout_width="wrap_content"
    android:layout_height="match_parent"
    android:drawablePadding="4dp"
    android:fontFamily="sans-serif-medium"
    android:fontFeatureSettings="tnum"
    android:gravity="center"
    android:includeFontPadding="false"
    android:layoutDirection="ltr"
    android:maxWidth="100dp"
    android:maxLines="1"
    android:paddingHorizontal="8dp"
    android:textSize="13dp"
    tools:ignore="SpUsage" />
