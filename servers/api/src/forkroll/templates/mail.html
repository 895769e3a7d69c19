{# Mail clients support inline styles only, and no SVG. #}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f6f7fa; color: #0b0b0f; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 440px; margin: auto; overflow: hidden; border-radius: 20px; background: #fff">
      <div style="padding: 20px 24px; background: #0a6cf0; background: linear-gradient(135deg, #0a6cf0, #5856d6); color: #fff; font-size: 22px; font-weight: 700">
        Forkroll
      </div>
      <div style="padding: 24px">
        <h1 style="margin: 0; font-size: 22px">{{ subject }}</h1>
        <p style="margin: 12px 0 24px; white-space: pre-line; overflow-wrap: anywhere">{{ body }}</p>
        <a href="{{ link_url }}" style="display: block; padding: 13px; border-radius: 12px; background: #0a6cf0; color: #fff; font-weight: 600; text-align: center; text-decoration: none">{{ button }}</a>
        <p style="margin: 24px 0 0; color: #63666e; font-size: 13px">
          {{ footer }}
          {% if unsubscribe_url is defined %}<a href="{{ unsubscribe_url }}" style="color: #0a66e4">{{ t("notification_mail.unsubscribe") }}</a>{% endif %}
        </p>
      </div>
    </div>
  </body>
</html>
