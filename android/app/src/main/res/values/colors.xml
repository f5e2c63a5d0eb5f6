<resources>
    <color name="background">#1E0838</color>
    <color name="accent">#DDA0DD</color>
</resources>
