<resources>
    <color name="background">#181310</color>
    <color name="primary">#F08F5F</color>
</resources>
