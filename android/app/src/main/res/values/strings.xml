<?xml version="1.0" encoding="utf-8"?>
<!-- Text for the pickers and for the time before JavaScript renders. The rest is in src/localization. -->
<resources>
    <string name="app_name" translatable="false">Sunspot</string>
    <string name="notification_channel_name">Status and pause</string>
    <string name="notification_starting">Starting…</string>
    <string name="tile_name">Pause Sunspot</string>
    <string name="tile_off">Sunspot off</string>
    <string name="widget_name">Screen time</string>
    <string name="widget_description">Today’s screen time, your goal and the dot</string>
    <string name="widget_title">Today</string>
    <string name="widget_start_hint">Tap to start</string>
    <string name="widget_preview_screen_time">1h 42m</string>
    <string name="widget_preview_goal">of 3h goal</string>
    <string name="widget_preview_coverage" formatted="false">Dot at 42%</string>
</resources>
