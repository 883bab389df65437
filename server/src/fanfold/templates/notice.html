{# A page with one centered message. The `title` block is also its heading. #}
{% extends "base.html" %}

{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block content %}
  <main class="page notice">
    <img src="{{ url_for('static', filename='icon.svg') }}" alt="Fanfold" width="72" height="72">
    <h1>{{ self.title() }}</h1>
    <p class="muted">{% block message %}{% endblock %}</p>
    {% block actions %}{% endblock %}
  </main>
{% endblock %}
