{% extends "notice.html" %}

{% block title %}We couldn't find that{% endblock %}

{% block message %}
  This shop or product isn't available. Check the link, or search for the shop in the app.
{% endblock %}

{% block actions %}
  <a class="button" href="fanfold://">Open Fanfold</a>
  {% include "storefront/store_links.html" %}
{% endblock %}
