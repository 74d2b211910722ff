<resources>
    <color name="ic_launcher_background">#1457D6</color>
</resources>
