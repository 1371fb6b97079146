<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/toast_background" />
    <stroke
        android:width="1dp"
        android:color="@color/toast_border" />
    <corners android:radius="24dp" />
</shape>
