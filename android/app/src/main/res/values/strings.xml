<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Brim</string>
    <string name="accessibility_service_summary">Notch gestures and clipboard history</string>
    <string name="accessibility_service_description">Brim uses this service to sense your gestures around the camera, show the stopwatch beside it and run the actions you choose: go back, lock the screen, take a screenshot, or open notifications, quick settings or recent apps.\n\nIf you turn on clipboard history, Brim also sees which app or window opens, which field you select and the text of what you tap, so that it notices when you copy text and skips passwords. It keeps only the copied text and the app it came from.\n\nNone of this leaves your phone.</string>
    <string name="capsule_running">Stopwatch, running</string>
    <string name="capsule_paused">Stopwatch, paused</string>
</resources>
