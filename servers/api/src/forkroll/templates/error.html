{% extends "notice.html" %}
{% block action %}
{# An empty address opens this page again, with its token. #}
<a class="button" href="">{{ t("error_page.retry") }}</a>
{% endblock %}
