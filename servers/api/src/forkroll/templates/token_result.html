{% extends "page.html" %}
{% block title %}{{ t(key ~ "_title") }}{% endblock %}
{% block content %}
<p>{{ t(key ~ "_body") }}</p>
<a class="button" href="forkroll://">{{ t("page.open_app") }}</a>
{% endblock %}
