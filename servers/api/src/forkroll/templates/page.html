<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Forkroll</title>
    {% block head %}{% endblock %}
    <style>
      :root {
        color-scheme: light dark;
        --background: #f6f7fa;
        --card: #fff;
        --surface: #f2f3f6;
        --border: #e0e1e6;
        --text: #0b0b0f;
        --secondary: #63666e;
        --primary: #0a66e4;
        --error: #c81e15;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #000;
          --card: #1c1c1e;
          --surface: #2c2c2e;
          --border: #38383a;
          --text: #fff;
          --secondary: #ababab;
          --primary: #4da3ff;
          --error: #ff6961;
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        padding: 10vh 16px 16px;
        background: var(--background);
        color: var(--text);
        font: 16px/1.45 system-ui, sans-serif;
        text-align: center;
        text-wrap: balance;
      }
      main {
        max-width: 400px;
        overflow-wrap: anywhere;
        margin: auto;
        padding: 32px 24px;
        border-radius: 28px;
        background: var(--card);
        box-shadow: 0 8px 32px rgb(11 11 15 / 8%);
      }
      h1 {
        margin: 20px 0 8px;
        font-size: 24px;
        word-break: auto-phrase;
      }
      p {
        margin: 8px 0 20px;
        color: var(--secondary);
      }
      a {
        color: var(--primary);
        font-weight: 600;
      }
      label {
        display: block;
        font-size: 14px;
        font-weight: 500;
        text-align: start;
      }
      input,
      select,
      .button {
        display: block;
        width: 100%;
        padding: 13px 16px;
        border: 0;
        border-radius: 12px;
        font: inherit;
      }
      input,
      select {
        margin-top: 6px;
        border: 1px solid var(--border);
        background: var(--surface);
        color: inherit;
      }
      .button {
        background: #0a6cf0;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
        cursor: pointer;
      }
      .destructive {
        background: #d9261c;
      }
      .button:active {
        opacity: 0.7;
      }
      .brand {
        font-weight: 700;
      }
      .hint {
        font-size: 13px;
        text-align: start;
      }
      .error {
        color: var(--error);
      }
      .code {
        color: var(--text);
        font-size: 28px;
        font-weight: 700;
        letter-spacing: 3px;
        user-select: all;
      }
      .install-link,
      nav a {
        display: inline-block;
        padding: 11px;
      }
      nav {
        margin-top: 12px;
        font-size: 14px;
      }
      h2 {
        margin: 24px 0 4px;
        font-size: 18px;
      }
      h2,
      h2 ~ p {
        text-align: start;
        text-wrap: wrap;
      }
      h2 ~ p {
        margin: 8px 0;
      }
      form {
        margin-top: 20px;
      }
      select {
        margin-bottom: 20px;
      }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <main>
      {% block header %}
      <svg width="72" height="72" viewBox="0 0 72 72" aria-hidden="true">
        <linearGradient id="brand" x2="1" y2="1">
          <stop stop-color="#0a6cf0" />
          <stop offset="1" stop-color="#5856d6" />
        </linearGradient>
        <rect width="72" height="72" rx="20" fill="url(#brand)" />
        {% for x, y in [(21, 21), (51, 21), (36, 36), (21, 51), (51, 51)] %}
        <circle cx="{{ x }}" cy="{{ y }}" r="6" fill="#fff" />
        {% endfor %}
      </svg>
      <div class="brand">Forkroll</div>
      <h1>{{ self.title() }}</h1>
      {% endblock %}
      {% block content %}{% endblock %}
    </main>
    {% block footer %}{% endblock %}
  </body>
</html>
