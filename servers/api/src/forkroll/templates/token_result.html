{% extends "notice.html" %}
{% block action %}<a class="button" href="forkroll://">{{ t("page.open_app") }}</a>{% endblock %}
