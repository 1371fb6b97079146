<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:background="@drawable/toast_background"
    android:drawablePadding="10dp"
    android:gravity="center_vertical"
    android:maxWidth="296dp"
    android:minHeight="44dp"
    android:paddingHorizontal="18dp"
    android:paddingVertical="10dp"
    android:textColor="@color/toast_text"
    android:textSize="14sp" />
