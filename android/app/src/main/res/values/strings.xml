<resources>
    <string name="app_name">Layerworth</string>
</resources>
