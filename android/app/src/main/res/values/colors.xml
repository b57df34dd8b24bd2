<resources>
    <!-- These match src/constants/theme.ts. -->
    <color name="accent">#098653</color>
    <color name="launch_background">#18382C</color>
    <color name="launcher_background">#098653</color>
    <color name="window_background">#F5F7F6</color>
</resources>
