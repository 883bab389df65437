{% extends "notice.html" %}

{% block title %}Stop these emails?{% endblock %}

{% block message %}
  {% if topic == "releases" %}
    You'll unfollow <bdi>{{ shop_name }}</bdi> and no longer hear about its new releases.
  {% else %}
    We'll cancel every restock alert you have at <bdi>{{ shop_name }}</bdi>.
  {% endif %}
{% endblock %}

{% block actions %}
  <form method="post"><button class="button">Unsubscribe</button></form>
{% endblock %}
