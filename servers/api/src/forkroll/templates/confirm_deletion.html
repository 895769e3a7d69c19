{% extends "page.html" %}
{% block title %}{{ t("delete_account_page.confirm_title") }}{% endblock %}
{% block content %}
<p>{{ t("delete_account_page.confirm_body", email=user.email) }}</p>
{% include "deletion_summary.html" %}
{% if groups %}
<h2>{{ t("delete_account_page.groups_heading") }}</h2>
<p class="{{ 'error' if has_error else '' }}">
  {{ t("delete_account_page.groups_error" if has_error else "delete_account_page.groups_body") }}
</p>
{% endif %}
<form method="post">
  <input type="hidden" name="token" value="{{ token }}" />
  <input type="hidden" name="user_id" value="{{ user.id }}" />
  {% for group in groups %}
  <label for="{{ group.access.group_id }}">{{ group.name }}</label>
  <select id="{{ group.access.group_id }}" name="{{ group.access.group_id }}" required>
    <option value="">{{ t("delete_account_page.choose") }}</option>
    {% for member in group.other_members %}
    <option value="{{ member.user_id }}">
      {{ t("delete_account_page.transfer_group", name=member.display_name) }}
    </option>
    {% endfor %}
    <option value="{{ delete_choice }}">{{ t("delete_account_page.delete_group") }}</option>
  </select>
  {% endfor %}
  <button class="button destructive">{{ t("delete_account_page.delete_button") }}</button>
</form>
{% endblock %}
