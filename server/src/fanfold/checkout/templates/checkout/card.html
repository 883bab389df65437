{% extends "base.html" %}

{% macro card_field(type, label, error) %}
  <div class="field" data-field="{{ type }}">
    {# The input is in PayPal's frame, which gets the label as `ariaLabel`. #}
    <span class="field-label" aria-hidden="true">{{ label }}</span>
    <div class="field-input"></div>
    <p class="field-error error" role="alert" hidden>{{ error }}</p>
  </div>
{% endmacro %}

{% block title %}Pay by card{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <style nonce="{{ csp_nonce }}">{% include "checkout/card.css" %}</style>
  <script type="application/json" id="config">{{ script_config | tojson }}</script>
  <script defer nonce="{{ csp_nonce }}" src="{{ sdk_url }}"></script>
  <script defer nonce="{{ csp_nonce }}" src="{{ url_for('static', filename='card.js') }}"></script>
{% endblock %}

{% block content %}
  <main class="page card-page">
    <header class="summary">
      <img src="{{ url_for('static', filename='icon.svg') }}" alt="Fanfold" width="44" height="44">
      <div>
        <p class="muted">Your order from <bdi>{{ payment.shop.display_name }}</bdi></p>
        <h1>{{ total }}</h1>
      </div>
    </header>

    <form id="card-form" aria-label="Card details" aria-busy="true">
      {{ card_field("number", "Card number", "Check the card number.") }}
      <div class="field-row">
        {{ card_field("expiry", "Expiry date", "Check the expiry date.") }}
        {{ card_field("cvv", "Security code", "Enter the 3 or 4 digits.") }}
      </div>
      <p id="form-error" class="error" role="alert" hidden></p>
      <button id="pay-button" class="button" disabled><span>Pay {{ total }}</span></button>
    </form>

    <section id="load-error" class="load-error" role="alert" hidden>
      <p>We couldn't load the card form. Try again, or go back and pay with PayPal.</p>
      <a class="button secondary" href="{{ payment.approval_url }}">Try again</a>
    </section>

    <footer>
      <p class="muted">
        PayPal processes your card securely, and you don't need an account. Your statement shows
        {{ seller_name }}.
      </p>
      <div class="link-row"><a href="{{ payment.cancel_url }}">Pay another way</a></div>
    </footer>
  </main>
{% endblock %}
