<resources>
    <color name="primary">#1A1A2E</color>
    <color name="accent">#D4B06A</color>
    <color name="accent_text">#7A6020</color>
</resources>
