<resources>
    <color name="window_background">#070D24</color>
    <color name="accent">#8099FF</color>
</resources>
