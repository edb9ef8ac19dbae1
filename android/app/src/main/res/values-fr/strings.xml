<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="notification_channel_name">État et pause</string>
    <string name="notification_starting">Démarrage…</string>
    <string name="tile_name">Suspendre Sunspot</string>
    <string name="tile_off">Sunspot désactivé</string>
    <string name="widget_name">Temps d’écran</string>
    <string name="widget_description">Le temps d’écran du jour, votre objectif et le point</string>
    <string name="widget_title">Aujourd’hui</string>
    <string name="widget_start_hint">Touchez pour démarrer</string>
    <string name="widget_preview_screen_time">1 h 42</string>
    <string name="widget_preview_goal">Objectif : 3 h</string>
    <string name="widget_preview_coverage" formatted="false">Point à 42 %</string>
</resources>
