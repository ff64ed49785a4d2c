<resources>
    <color name="brand">#0A62D0</color>
    <color name="page">#F2F2F6</color>
</resources>
