<resources>
    <color name="accent">#4F46E5</color>
    <color name="bootsplash_background">#0F172A</color>
    <color name="launcher_background">#4F46E5</color>
    <color name="window_background">#F8FAFC</color>
</resources>
