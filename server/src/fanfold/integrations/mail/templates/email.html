<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ email.subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #F4F5FB; color: #10152E; font: 15px/1.5 'Noto Sans', Helvetica, Arial, sans-serif">
  <div style="max-width: 480px; margin: 0 auto; padding: 24px; background: #FFFFFF; border-radius: 16px">
    <p style="margin: 0; color: #3324F0; font-size: 18px; font-weight: bold">Fanfold</p>
    <h1 style="font-size: 22px">{{ email.heading }}</h1>
    {% for paragraph in email.paragraphs %}
    <p style="white-space: pre-line">{{ paragraph }}</p>
    {% endfor %}
    {% if email.code %}
    <p style="padding: 16px; background: #ECEBFF; border-radius: 14px; font-size: 32px; font-weight: bold; letter-spacing: 6px; text-align: center">{{ email.code }}</p>
    {% endif %}
    {% if email.rows %}
    <table style="width: 100%; border-collapse: collapse">
      {% for label, value in email.rows %}
      <tr style="border-top: 1px solid #E4E7F2">
        <td style="padding: 8px 8px 8px 0; color: #5A6580">{{ label }}</td>
        <td style="padding: 8px 0; text-align: right">{{ value }}</td>
      </tr>
      {% endfor %}
    </table>
    {% endif %}
    {% if email.button %}
    <a href="{{ email.button.url }}" style="display: block; margin-top: 24px; padding: 16px; background: #3324F0; border-radius: 27px; color: #FFFFFF; font-weight: bold; text-align: center; text-decoration: none">{{ email.button.label }}</a>
    {% endif %}
  </div>
  <p style="color: #5A6580; font-size: 12px; text-align: center">
    {{ footer }}
    {% if email.unsubscribe_url %}
    <br><a href="{{ email.unsubscribe_url }}" style="color: #5A6580">Unsubscribe</a>
    {% endif %}
  </p>
</body>
</html>
