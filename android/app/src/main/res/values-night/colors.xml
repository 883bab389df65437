<resources>
    <color name="background">#0C1022</color>
    <color name="primary">#A5A1FF</color>
</resources>
