{% if links.app_store_url or links.play_store_url %}
  <div>
    <p class="muted">Don't have Fanfold yet?</p>
    <nav class="link-row" aria-label="Get the app">
      {% if links.app_store_url %}<a href="{{ links.app_store_url }}">App Store</a>{% endif %}
      {% if links.play_store_url %}<a href="{{ links.play_store_url }}">Google Play</a>{% endif %}
    </nav>
  </div>
{% endif %}
