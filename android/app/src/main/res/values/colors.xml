<resources>
    <color name="bootsplash_background">#08090a</color>
</resources>
