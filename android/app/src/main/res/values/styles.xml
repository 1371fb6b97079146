<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <!-- React draws and animates the card; the window adds only the dimmed background. -->
    <style name="CardTheme" parent="AppTheme">
        <item name="android:backgroundDimAmount">0.4</item>
        <item name="android:backgroundDimEnabled">true</item>
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowBackground">@android:color/transparent</item>
        <item name="android:windowContentOverlay">@null</item>
        <item name="android:windowIsFloating">true</item>
        <item name="android:windowIsTranslucent">true</item>
        <item name="android:windowNoTitle">true</item>
    </style>

</resources>
