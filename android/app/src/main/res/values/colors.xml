<resources>
    <color name="accent">#6D3AD6</color>
    <color name="window_background">#F6F6F9</color>
    <color name="brand_gradient_start">#7A48E0</color>
    <color name="brand_gradient_end">#5B2BC0</color>
</resources>
