<resources>
    <color name="accent">#6DBFC1</color>
    <color name="bootsplash_background">#000000</color>
</resources>
