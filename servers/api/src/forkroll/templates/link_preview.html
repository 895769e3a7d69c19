{# The Open Graph tags from which a messenger builds its preview of a link. #}
{% macro render_tags(title, description, page_url, public_url) %}
<meta name="description" content="{{ description }}" />
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Forkroll" />
<meta property="og:title" content="{{ title }}" />
<meta property="og:description" content="{{ description }}" />
<meta property="og:url" content="{{ page_url }}" />
<meta property="og:image" content="{{ public_url }}/link-preview.png" />
<meta name="twitter:card" content="summary" />
{% endmacro %}
