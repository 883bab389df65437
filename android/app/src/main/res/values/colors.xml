<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#3324F0</color>
</resources>
