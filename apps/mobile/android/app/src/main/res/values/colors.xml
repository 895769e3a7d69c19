<resources>
  <color name="brand_start">#0A6CF0</color>
  <color name="brand_end">#5856D6</color>
  <color name="primary">#0A66E4</color>
  <color name="background">#FFFFFF</color>
</resources>
