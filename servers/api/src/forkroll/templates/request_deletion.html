{% extends "public_page.html" %}
{% block title %}{{ t("delete_account_page.title") }}{% endblock %}
{% block content %}
<p>{{ t("delete_account_page.body") }}</p>
{% include "deletion_summary.html" %}
<form method="post">
  <label for="email">{{ t("delete_account_page.email_label") }}</label>
  {# The type `email` would refuse full-width characters, which the server accepts. #}
  <input
    id="email"
    name="email"
    value="{{ email }}"
    inputmode="email"
    autocomplete="email"
    autocapitalize="none"
    aria-describedby="hint"
    required
  />
  <p id="hint" class="hint {{ 'error' if has_error else '' }}">
    {{ t("delete_account_page.email_error" if has_error else "delete_account_page.email_hint") }}
  </p>
  <button class="button">{{ t("delete_account_page.send_button") }}</button>
</form>
{% endblock %}
