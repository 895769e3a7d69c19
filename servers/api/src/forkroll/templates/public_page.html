{% extends "page.html" %}
{% block footer %}
<nav>
  {% for path, section in [("privacy", "privacy_page"), ("terms", "terms_page"), ("support", "support_page"), ("delete-account", "delete_account_page")] %}
  <a href="{{ path }}?language={{ language }}">{{ t(section ~ ".title") }}</a>
  {% endfor %}
  <br />
  {% for code, name in [("en", "English"), ("zh", "简体中文"), ("ja", "日本語")] if code != language %}
  <a href="?language={{ code }}" lang="{{ code }}">{{ name }}</a>
  {% endfor %}
</nav>
{% endblock %}
