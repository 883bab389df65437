{% extends "storefront/branded.html" %}

{% set url = product.url %}
{% set path = url_for(".show_product_page", slug=shop.slug, product_id=product.id, ref=ref) %}
{% set description = product.description or "From " ~ shop.display_name ~ " on Fanfold." %}
{% set image_url = product.images[0].url %}

{% block title %}{{ product.title }} by {{ shop.display_name }}{% endblock %}

{% block main %}
  <div class="gallery" role="group" aria-label="Photos" tabindex="0">
    {% for image in product.images %}
      <img src="{{ image.url }}" alt="Photo {{ loop.index }} of {{ loop.length }}"
           loading="{{ 'eager' if loop.first else 'lazy' }}">
    {% endfor %}
  </div>

  <header class="title-card">
    <div class="split-row">
      <p class="price-pill">{{ format_money(product.price_minor, product.currency) }}</p>
      {% set available_quantity = product.variants | sum(attribute="available_quantity") %}
      {% if product.release_at %}
        <span class="badge">Coming soon</span>
      {% elif product.is_sold_out %}
        <span class="badge">Sold out</span>
      {% elif available_quantity <= low_stock_threshold %}
        <span class="badge warning">Only {{ available_quantity }} left</span>
      {% endif %}
    </div>
    <h1 dir="auto">{{ product.title }}</h1>
    <p class="muted caption">
      {{ "Incl. VAT, plus shipping" if product.includes_vat else "Plus shipping" }} · by
      <bdi>{{ shop.display_name }}</bdi>
    </p>
  </header>

  <section class="section">
    {% if product.variants[0].label %}
      <ul class="variants" aria-label="Options">
        {% for variant in product.variants %}
          {% if variant.available_quantity or product.release_at %}
            <li>{{ variant.label }}</li>
          {% else %}
            <li class="muted"><s>{{ variant.label }}</s> <span class="caption">Sold out</span></li>
          {% endif %}
        {% endfor %}
      </ul>
    {% endif %}
    {% if product.description %}
      <p class="muted multiline" dir="auto">{{ product.description }}</p>
    {% endif %}
    <ul class="details">
      {% if product.release_at %}
        <li>
          On sale from
          <time datetime="{{ product.release_at.isoformat() }}">{{ product.release_at.strftime("%d %b %Y, %H:%M UTC") }}</time>
        </li>
      {% endif %}
      {% if product.edition_size %}<li>Numbered edition of {{ product.edition_size }}</li>{% endif %}
      {% if product.purchase_limit %}<li>Limit of {{ product.purchase_limit }} per fan</li>{% endif %}
      {% if product.personalization_prompt %}<li>Can be personalized</li>{% endif %}
      {% if product.ships_to_country %}
        <li>Ships to {{ market.country_name }} from {{ format_money(product.minimum_shipping_minor, product.currency) }}</li>
      {% else %}
        <li>Doesn't ship to {{ market.country_name }}</li>
      {% endif %}
    </ul>
    <a class="button secondary" href="{{ url_for('.show_shop_page', slug=shop.slug, ref=ref) }}">See the whole shop</a>
  </section>
{% endblock %}
