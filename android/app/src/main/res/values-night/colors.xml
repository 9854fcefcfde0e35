<resources>
    <color name="accent">#7A48E0</color>
    <color name="window_background">#09090B</color>
</resources>
