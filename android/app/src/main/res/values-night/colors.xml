<resources>
    <color name="accent">#3DD598</color>
    <color name="launch_background">#12291F</color>
    <color name="window_background">#0C1512</color>
</resources>
