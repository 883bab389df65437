{% extends "notice.html" %}

{% block title %}This link doesn't work{% endblock %}

{% block message %}
  Part of it may be missing. Tap Unsubscribe in the email again, or unfollow the shop in the app.
{% endblock %}

{% block actions %}
  <a class="button secondary" href="{{ links.support_url }}">Contact support</a>
{% endblock %}
