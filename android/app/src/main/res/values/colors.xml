<resources>
    <color name="background">#FAF6F0</color>
    <color name="primary">#B34D22</color>
    <color name="icon_background">#FAF6F0</color>
</resources>
