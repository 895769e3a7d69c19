<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Forkroll mail inbox</title>
  <link rel="icon" href="data:," />
  <style>
    body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f6f7fa; font: 15px/1.4 Inter, system-ui, sans-serif; }
    details { margin: 12px 0; border: 1px solid #e0e1e6; border-radius: 16px; background: #fff; overflow: hidden; }
    summary { padding: 14px 16px; cursor: pointer; }
    iframe { display: block; width: 100%; height: 520px; border: 0; }
    a { color: #0a66e4; }
  </style>
  <h1>Mail inbox</h1>
  <p>Mail from the development server, kept until it stops. <a href="/">Refresh</a></p>
  {% for mail in mails %}
  <details name="mail" {{ "open" if loop.first }}>
    <summary>
      <strong>{{ mail.subject }}</strong> to {{ mail.recipient }} at {{ mail.received_at.strftime("%X") }}
    </summary>
    <iframe
      title="{{ mail.subject }}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="<base target='_blank'>{{ mail.html }}"
    ></iframe>
  </details>
  {% else %}
  <p>No mail yet. Create an account or reset a password in the app, then refresh.</p>
  {% endfor %}
</html>
