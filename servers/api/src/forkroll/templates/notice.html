{% extends "page.html" %}
{% block title %}{{ t(key ~ "_title") }}{% endblock %}
{% block content %}
<p>{{ t(key ~ "_body") }}</p>
{% block action %}{% endblock %}
{% endblock %}
