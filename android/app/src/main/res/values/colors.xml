<resources>
    <!-- The same values as in src/constants/theme.ts. -->
    <color name="app_background">#1A191B</color>
    <color name="app_accent">#D3A2EC</color>
</resources>
