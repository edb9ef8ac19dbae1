<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="notification_channel_name">Durum ve duraklatma</string>
    <string name="notification_starting">Başlatılıyor…</string>
    <string name="tile_name">Sunspot’u duraklat</string>
    <string name="tile_off">Sunspot kapalı</string>
    <string name="widget_name">Ekran süresi</string>
    <string name="widget_description">Bugünkü ekran süresi, hedef ve nokta</string>
    <string name="widget_title">Bugün</string>
    <string name="widget_start_hint">Başlamak için dokun</string>
    <string name="widget_preview_screen_time">1sa 42dk</string>
    <string name="widget_preview_goal">Hedef: 3sa</string>
    <string name="widget_preview_coverage" formatted="false">Nokta %42</string>
</resources>
