<?xml version="1.0" encoding="utf-8"?>
<!--
    No event type is declared: ClipboardCapture subscribes while capture is on.
    canRetrieveWindowContent is the precondition of FLAG_RETRIEVE_INTERACTIVE_WINDOWS,
    which it sets for the same time. The service reads no view tree.
    There is no settingsActivity: Settings would start a second MainActivity in its own task.
-->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:canRetrieveWindowContent="true"
    android:description="@string/accessibility_service_description"
    android:notificationTimeout="0"
    android:summary="@string/accessibility_service_summary" />
