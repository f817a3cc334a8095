<resources>
    <color name="accent">#0A62C9</color>
    <color name="logo_background">#0E0E0F</color>
</resources>
