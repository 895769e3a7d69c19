{% extends "public_page.html" %}
{% block title %}{{ title }}{% endblock %}
{% block style %}body { padding-top: 16px; } main { max-width: 680px; }{% endblock %}
{% block content %}
<p>{{ introduction }}</p>
{% for heading, paragraphs in parts.items() %}
<h2>{{ heading }}</h2>
{% for paragraph in paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% endfor %}
<h2>{{ t("policy.contact") }}</h2>
<p>{{ contact.name }}<br /><a href="mailto:{{ contact.email }}">{{ contact.email }}</a></p>
{% endblock %}
