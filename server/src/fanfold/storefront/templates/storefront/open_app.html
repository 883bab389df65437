{% extends "notice.html" %}

{% block title %}Continue in the app{% endblock %}

{% block message %}Open this link on the phone where you use Fanfold.{% endblock %}

{% block actions %}
  <a class="button" href="fanfold://open/{{ screen_path }}">Open in Fanfold</a>
  {% include "storefront/store_links.html" %}
{% endblock %}
