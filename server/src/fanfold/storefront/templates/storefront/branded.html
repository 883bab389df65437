{# A child template sets `url`, `path`, `description` and `image_url`. #}
{% extends "base.html" %}

{% block head %}
  <link rel="canonical" href="{{ url }}">
  <meta name="description" content="{{ description | truncate(200) }}">
  <meta property="og:site_name" content="Fanfold">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ description | truncate(200) }}">
  <meta property="og:url" content="{{ url }}">
  {% if image_url %}
    <meta property="og:image" content="{{ image_url }}">
    <meta name="twitter:card" content="summary_large_image">
  {% endif %}
  <style nonce="{{ csp_nonce }}">
    {% include "storefront/branded.css" %}
    {% for color_scheme, palette in build_palettes(shop.accent_color).items() %}
      @media (prefers-color-scheme: {{ color_scheme }}) {
        :root {
          --accent: {{ palette.fill }};
          --on-accent: {{ palette.on_fill }};
          --accent-text: {{ palette.text }};
          --accent-container: {{ palette.container }};
        }
      }
    {% endfor %}
  </style>
{% endblock %}

{% block content %}
  <main>{% block main %}{% endblock %}</main>
  <footer>
    {% include "storefront/store_links.html" %}
    <nav class="link-row" aria-label="About Fanfold">
      <a class="muted caption" href="{{ links.terms_url }}">Terms</a>
      <a class="muted caption" href="{{ links.privacy_url }}">Privacy</a>
      <a class="muted caption" href="{{ links.support_url }}">Support</a>
    </nav>
  </footer>
  <div class="action-bar">
    <a class="button" href="fanfold://{{ path.removeprefix('/') }}">Open in Fanfold</a>
  </div>
  <script nonce="{{ csp_nonce }}">
    // The server writes UTC, because only the browser knows the visitor's time zone.
    const formatter = new Intl.DateTimeFormat([], { dateStyle: 'medium', timeStyle: 'short' });
    for (const element of document.querySelectorAll('time')) {
      element.textContent = formatter.format(new Date(element.dateTime));
    }
  </script>
{% endblock %}
