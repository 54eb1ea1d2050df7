<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Layerworth</string>
    <string name="widget_statistics_label">Statistics</string>
    <string name="widget_statistics_description">Revenue, orders and low stock</string>
    <string name="widget_orders_label">Orders in progress</string>
    <string name="widget_orders_description">Open orders, the earliest deadline first</string>
    <string name="widget_print_timer_label">Print timer</string>
    <string name="widget_print_timer_description">When each running print finishes</string>
</resources>
