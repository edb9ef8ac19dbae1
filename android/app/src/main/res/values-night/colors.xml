<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0B1020</color>
    <color name="surface">#182036</color>
    <color name="text">#F1F5F9</color>
    <color name="text_muted">#9AA6BC</color>
    <color name="primary">#FBA21E</color>
    <color name="overflow">#E4EAF7</color>
</resources>
