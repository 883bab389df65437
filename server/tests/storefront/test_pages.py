import html
import re
from datetime import UTC, datetime
from uuid import UUID

import pytest

from fanfold.shops.models import ShopSlug
from tests.factories.catalog import create_product, create_variant
from tests.support.database import save_entity

MARKUP = '"><script>alert(1)</script>'
ESCAPED_MARKUP = "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;"


def get_open_graph(response):
    return dict(re.findall(r'<meta property="og:(\w+)" content="([^"]*)">', response.text))


def get_link_urls(response):
    return [html.unescape(url) for url in re.findall(r'<a [^>]*href="([^"]*)"', response.text)]


@pytest.mark.parametrize("field_name", ["bio", "display_name"])
def test_script_in_shop_field_is_text(shop, guest_client, field_name):
    setattr(shop, field_name, MARKUP)

    page = guest_client.get("/s/run-with-me").text

    assert ESCAPED_MARKUP in page
    assert "<script>" not in page


@pytest.mark.parametrize("field_name", ["title", "description", "label"])
def test_script_in_product_field_is_text(session, shop, guest_client, field_name):
    variant = create_variant(session, shop, **{field_name: MARKUP})

    page = guest_client.get(f"/s/run-with-me/p/{variant.product_id}").text

    assert ESCAPED_MARKUP in page
    assert "<script>" not in page


@pytest.mark.parametrize(("name", "expected"), [("zoë & émile", "ZÉ"), ("山田 太郎", "山")])
def test_shop_without_avatar_shows_initials(shop, guest_client, name, expected):
    shop.display_name = name

    page = guest_client.get("/s/run-with-me").text

    assert expected in page.split()


def test_policy_allows_only_script_with_nonce(shop, guest_client):
    response = guest_client.get("/s/run-with-me")

    [nonce] = re.findall(r'<script nonce="([^"]+)"', response.text)
    assert response.content_security_policy.script_src == f"'nonce-{nonce}'"


def test_product_page_has_open_graph_tags(session, shop, guest_client):
    product = create_product(session, shop, description="Heavy cotton.")

    assert get_open_graph(guest_client.get(f"/s/run-with-me/p/{product.id}")) == {
        "site_name": "Fanfold",
        "type": "website",
        "title": "Sunrise Tee by Run With Me",
        "description": "Heavy cotton.",
        "url": f"https://fanfold.example/s/run-with-me/p/{product.id}",
        "image": f"https://fanfold.example/media/{product.image_ids[0]}/full.jpg",
    }


@pytest.mark.parametrize("path", ["/s/old", "/s/Run-With-Me", "/s/run-with-me/"])
def test_shop_link_variant_has_current_url(session, shop, guest_client, path):
    save_entity(session, ShopSlug(slug="old", shop_id=shop.id))

    assert get_open_graph(guest_client.get(path))["url"] == "https://fanfold.example/s/run-with-me"


@pytest.mark.parametrize(
    ("ref", "expected_query"),
    [("tiktok", "?ref=tiktok"), ("TikTok", "?ref=tiktok"), ("unknown", "")],
)
def test_app_link_keeps_known_ref(shop, guest_client, ref, expected_query):
    response = guest_client.get(f"/s/run-with-me?ref={ref}")

    assert f"fanfold://s/run-with-me{expected_query}" in get_link_urls(response)


def test_ref_reaches_app_link_of_product(session, shop, guest_client):
    product = create_product(session, shop)
    shop_urls = get_link_urls(guest_client.get("/s/run-with-me?ref=x"))

    response = guest_client.get(next(url for url in shop_urls if "/p/" in url))

    assert f"fanfold://s/run-with-me/p/{product.id}?ref=x" in get_link_urls(response)


def test_more_products_link_opens_next_page(session, shop, guest_client):
    for _ in range(25):
        create_product(session, shop)
    first_urls = get_link_urls(guest_client.get("/s/run-with-me"))

    response = guest_client.get(next(url for url in first_urls if "cursor=" in url))

    assert sum("/p/" in url for url in get_link_urls(response)) == 1


@pytest.mark.parametrize(
    ("languages", "expected_price"),
    [
        ("en-US,en;q=0.9", "$22.00"),
        ("es,es-419;q=0.9,fr-FR;q=0.8", "€24.00"),
        ("*", "€23.80"),
        ("", "€23.80"),
    ],
)
def test_price_follows_browser_region(session, shop, guest_client, languages, expected_price):
    create_product(session, shop, price_minor=2000)

    response = guest_client.get("/s/run-with-me", headers={"Accept-Language": languages})

    assert expected_price in response.text


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"stock": 0}, "Sold out"),
        ({"stock": 3}, "Only 3 left"),
        ({"edition_size": 200}, "Numbered edition of 200"),
        ({"release_at": datetime(2099, 5, 1, 18, tzinfo=UTC)}, "01 May 2099, 18:00 UTC"),
    ],
)
def test_product_page_shows_availability(session, shop, guest_client, options, expected_text):
    variant = create_variant(session, shop, **options)

    assert expected_text in guest_client.get(f"/s/run-with-me/p/{variant.product_id}").text


@pytest.mark.parametrize(
    "path",
    [
        "/s/unknown",
        "/s/run%00",
        "/s/run-with-me?cursor=x",
        "/s/run-with-me?cursor=%00",
        "/s/run-with-me/p/1234",
        f"/s/run-with-me/p/{UUID(int=1)}",
        "/open/%22%3E",
    ],
)
def test_invalid_link_returns_404_page(shop, guest_client, path):
    response = guest_client.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_open_page_links_to_app_and_stores(guest_client):
    assert get_link_urls(guest_client.get("/open/orders/12ab")) == [
        "fanfold://open/orders/12ab",
        "https://example.com/app-store",
        "https://example.com/play-store",
    ]
