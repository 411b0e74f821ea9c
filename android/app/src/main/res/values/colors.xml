<resources>
    <color name="accent">#F59E0B</color>
    <color name="backdrop">#1E1B4B</color>
</resources>
