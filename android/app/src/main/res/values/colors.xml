<resources>
    <color name="backdrop">#24104F</color>
    <color name="accent">#5528B0</color>
</resources>
