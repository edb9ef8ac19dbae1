<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FCFBF9</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#111827</color>
    <color name="text_muted">#5B6472</color>
    <color name="primary">#B93C0A</color>
    <color name="overflow">#3D4663</color>

    <!-- These are the same in both themes. -->
    <color name="night_sky">#070B16</color>
    <color name="sun_center">#FFC95C</color>
    <color name="sun_edge">#F58A1B</color>
    <color name="ring_track">#389AA6BC</color>
    <color name="ring_progress">#F59E2B</color>
</resources>
