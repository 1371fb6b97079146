<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F7F5F1</color>
    <color name="accent">#FF8A1F</color>
    <color name="logo_fill">#FF8A1F</color>
    <color name="logo_pill">#0B0E13</color>
    <color name="toast_background">#333D4E</color>
    <color name="toast_border">#6B778A</color>
    <color name="toast_text">#F2F4F7</color>
    <color name="toast_success">#6FDB97</color>
    <color name="toast_error">#FF8F87</color>
</resources>
