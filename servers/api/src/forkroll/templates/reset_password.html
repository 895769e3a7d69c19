{% extends "page.html" %}
{% block title %}{{ t("reset_password_page.title") }}{% endblock %}
{% block content %}
<p>{{ t("reset_password_page.body") }}</p>
<form method="post">
  <input type="hidden" name="token" value="{{ token }}" />
  <label for="password">{{ t("reset_password_page.label") }}</label>
  <input
    id="password"
    name="password"
    type="password"
    autocomplete="new-password"
    aria-describedby="hint"
    minlength="{{ min_length }}"
    required
  />
  <p id="hint" class="hint {{ 'error' if has_error else '' }}">
    {{ t("reset_password_page.hint", min_length=min_length, max_length=max_length) }}
  </p>
  <button class="button">{{ t("reset_password_page.button") }}</button>
</form>
{% endblock %}
