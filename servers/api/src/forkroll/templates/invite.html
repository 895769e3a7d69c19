{% extends "page.html" %}
{% block title %}{{ t("invite_page.title" if code else "invite_page.invalid_title") }}{% endblock %}
{% block content %}
{% if code %}
<p>{{ t("invite_page.body") }}</p>
<p class="code">{{ code[:4] }} {{ code[4:] }}</p>
<a class="button" href="{{ deep_link }}">{{ t("page.open_app") }}</a>
{% else %}
<p>{{ t("invite_page.invalid_body") }}</p>
{% endif %}
{% if ios_install_url %}
<a class="install-link" href="{{ ios_install_url }}">{{ t("invite_page.install_ios") }}</a>
{% endif %}
{% if android_install_url %}
<a class="install-link" href="{{ android_install_url }}">{{ t("invite_page.install_android") }}</a>
{% endif %}
{% endblock %}
