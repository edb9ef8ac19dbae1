<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="notification_channel_name">Stato e pausa</string>
    <string name="notification_starting">Avvio…</string>
    <string name="tile_name">Sospendi Sunspot</string>
    <string name="tile_off">Sunspot spento</string>
    <string name="widget_name">Tempo di utilizzo</string>
    <string name="widget_description">Il tempo di utilizzo di oggi, il tuo obiettivo e il punto</string>
    <string name="widget_title">Oggi</string>
    <string name="widget_start_hint">Tocca per iniziare</string>
    <string name="widget_preview_screen_time">1h 42m</string>
    <string name="widget_preview_goal">Obiettivo: 3h</string>
    <string name="widget_preview_coverage" formatted="false">Punto: 42%</string>
</resources>
