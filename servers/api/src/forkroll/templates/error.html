{% extends "page.html" %}
{% block title %}{{ t(key ~ "_title") }}{% endblock %}
{% block content %}
<p>{{ t(key ~ "_body") }}</p>
{# An empty address opens this page again, with its token. #}
<a class="button" href="">{{ t("error_page.retry") }}</a>
{% endblock %}
