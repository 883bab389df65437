{% extends "notice.html" %}

{% block title %}You're unsubscribed{% endblock %}

{% block message %}
  We won't email you about {{ "new releases" if topic == "releases" else "restocks" }} from
  <bdi>{{ shop_name }}</bdi>. You'll still get emails about your orders.
{% endblock %}
