<resources>
    <color name="night">#0B0E14</color>
</resources>
