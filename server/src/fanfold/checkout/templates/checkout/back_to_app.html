{% extends "notice.html" %}

{% block title %}{{ title }}{% endblock %}

{% block message %}{{ message }}{% endblock %}

{% block actions %}
  {% if order_id %}
    <a class="button" href="fanfold://open/payments/{{ order_id }}">Back to Fanfold</a>
  {% else %}
    <a class="button" href="fanfold://">Open Fanfold</a>
  {% endif %}
{% endblock %}
