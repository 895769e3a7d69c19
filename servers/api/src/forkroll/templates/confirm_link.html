{% extends "page.html" %}
{% block title %}{{ t(section ~ ".title") }}{% endblock %}
{% block content %}
<p>{{ t(section ~ ".body") }}</p>
<form method="post">
  <input type="hidden" name="token" value="{{ token }}" />
  <button class="button">{{ t(section ~ ".button") }}</button>
</form>
{% endblock %}
