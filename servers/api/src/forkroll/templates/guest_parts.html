{% macro render_icon(name) %}
{% set paths = {
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "arrow": "M20.5 3.5L4 11l7 2 2 7z",
  "calendar": "M5 5.5h14v15H5zM5 10h14M8.5 3v4M15.5 3v4M12 13v4.5M9.75 15.25h4.5",
} %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}" /></svg>
{% endmacro %}

{% macro render_place(place, details) %}
<span class="tile {{ place.appearance.hue }}" aria-hidden="true">{{ place.appearance.emoji }}</span>
<span class="place-text">
  <b>{{ place.name }}</b>
  {% for line in details if line %}<small>{{ line }}</small>{% endfor %}
</span>
{% endmacro %}
