{% extends "page.html" %}
{% from "link_preview.html" import render_tags %}
{% block title %}{{ t("invite_page.title", group=group_name) if group_name else t("invite_page.invalid_title") }}{% endblock %}
{% block head %}
{% if group_name %}
{{ render_tags(self.title(), t("invite_page.preview"), page_url, public_url) }}
{% endif %}
{% endblock %}
{% block content %}
{% if group_name %}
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
