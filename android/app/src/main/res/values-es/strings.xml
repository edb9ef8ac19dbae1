<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="notification_channel_name">Estado y pausa</string>
    <string name="notification_starting">Iniciando…</string>
    <string name="tile_name">Pausar Sunspot</string>
    <string name="tile_off">Sunspot apagado</string>
    <string name="widget_name">Tiempo de pantalla</string>
    <string name="widget_description">El tiempo de pantalla de hoy, tu objetivo y el punto</string>
    <string name="widget_title">Hoy</string>
    <string name="widget_start_hint">Toca para empezar</string>
    <string name="widget_preview_screen_time">1h 42m</string>
    <string name="widget_preview_goal">Objetivo: 3h</string>
    <string name="widget_preview_coverage" formatted="false">Punto al 42 %</string>
</resources>
