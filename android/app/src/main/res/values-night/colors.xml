<resources>
    <color name="accent">#6EC1FF</color>
</resources>
