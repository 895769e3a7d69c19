{% extends "page.html" %}
{% block title %}{{ t("verify_email_page.title") }}{% endblock %}
{% block content %}
<p>{{ t("verify_email_page.body") }}</p>
<form method="post" action="verify">
  <input type="hidden" name="token" value="{{ token }}" />
  <input type="hidden" name="language" value="{{ language }}" />
  <button class="button">{{ t("verify_email_page.button") }}</button>
</form>
{% endblock %}
