<resources>
    <!-- These match the header, background and accent tokens of the light theme in src/config. -->
    <color name="brand_navy">#002682</color>
    <color name="window_background">#F5F7FF</color>
    <color name="accent">#3552E0</color>
</resources>
