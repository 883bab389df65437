<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Fanfold</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}">
    {# Inline, so that the first paint needs no second request. #}
    <style nonce="{{ csp_nonce }}">{% include "base.css" %}</style>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
