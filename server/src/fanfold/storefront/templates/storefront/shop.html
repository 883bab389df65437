{% extends "storefront/branded.html" %}

{% set url = shop.url %}
{% set path = url_for(".show_shop_page", slug=shop.slug, ref=ref) %}
{% set description = shop.bio or "Merch from " ~ shop.display_name ~ " on Fanfold." %}
{% set first_thumbnail_url = products.items | map(attribute="thumbnail_url") | first %}
{% set image_url = shop.banner_url or shop.avatar_url or first_thumbnail_url %}

{% block title %}{{ shop.display_name }}{% endblock %}

{% block main %}
  <div class="banner">{% if shop.banner_url %}<img src="{{ shop.banner_url }}" alt="">{% endif %}</div>
  <header class="profile">
    <div class="avatar" aria-hidden="true">
      {% if shop.avatar_url %}
        <img src="{{ shop.avatar_url }}" alt="">
      {% else %}
        {% set letters = shop.display_name.upper().split() | map("first") | select("upper") | join %}
        {{ letters[:2] or shop.display_name[0] }}
      {% endif %}
    </div>
    <h1 dir="auto">{{ shop.display_name }}</h1>
    {% if shop.bio %}<p class="muted multiline" dir="auto">{{ shop.bio }}</p>{% endif %}
    {% if shop.social_links %}
      <nav class="link-row" aria-label="Social links">
        {% for link in shop.social_links %}
          <a href="{{ link.url }}" rel="nofollow ugc">{{ get_social_link_label(link.type) }}</a>
        {% endfor %}
      </nav>
    {% endif %}
  </header>

  {% if products.items %}
    <section class="section">
      <div class="split-row">
        <h2>{{ shop.product_count }} product{{ "s" if shop.product_count != 1 }}</h2>
        <p class="muted caption">
          {{ market.country_name }} · {{ market.currency }}{{ " · incl. VAT" if products.includes_vat }}
        </p>
      </div>
      <div class="products {{ shop.layout }}">
        {% for product in products.items %}
          {% set is_unavailable = product.is_sold_out and not product.release_at %}
          <a class="product{{ ' sold-out' if is_unavailable }}"
             href="{{ url_for('.show_product_page', slug=shop.slug, product_id=product.id, ref=ref) }}">
            <img src="{{ product.thumbnail_url }}" alt="" loading="lazy">
            <div>
              <h3><bdi>{{ product.title }}</bdi></h3>
              <p class="price">{{ format_money(product.price_minor, products.currency) }}</p>
            </div>
            {% if product.release_at or product.is_sold_out %}
              <span class="badge">{{ "Sold out" if is_unavailable else "Coming soon" }}</span>
            {% endif %}
          </a>
        {% endfor %}
      </div>
      {% if products.next_cursor %}
        <a class="button secondary" rel="next"
           href="{{ url_for('.show_shop_page', slug=shop.slug, cursor=products.next_cursor, ref=ref) }}">More products</a>
      {% endif %}
    </section>
  {% else %}
    <section class="section empty">
      <h2>No products yet</h2>
      <p class="muted">Follow this shop in the app and we'll email you about its first release.</p>
    </section>
  {% endif %}
{% endblock %}
