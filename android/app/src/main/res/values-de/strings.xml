<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="notification_channel_name">Status und Pause</string>
    <string name="notification_starting">Startet …</string>
    <string name="tile_name">Sunspot pausieren</string>
    <string name="tile_off">Sunspot aus</string>
    <string name="widget_name">Bildschirmzeit</string>
    <string name="widget_description">Deine heutige Bildschirmzeit, dein Ziel und der Punkt</string>
    <string name="widget_title">Heute</string>
    <string name="widget_start_hint">Zum Starten tippen</string>
    <string name="widget_preview_screen_time">1:42 h</string>
    <string name="widget_preview_goal">Ziel: 3 h</string>
    <string name="widget_preview_coverage" formatted="false">Punkt bei 42 %</string>
</resources>
