from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from fanfold.settings import get_settings


def fetch_page(client, url):
    return client.get(urlsplit(url).path)


def test_card_page_shows_the_total(guest_client, card_payment):
    assert "Pay €29.75" in fetch_page(guest_client, card_payment["approvalUrl"]).text


def test_card_page_escapes_the_shop_name(guest_client, shop, card_payment):
    shop.display_name = "<b>Run</b>"

    assert "&lt;b&gt;Run&lt;/b&gt;" in fetch_page(guest_client, card_payment["approvalUrl"]).text


def test_card_page_may_connect_only_to_paypal(guest_client, card_payment):
    response = fetch_page(guest_client, card_payment["approvalUrl"])

    web_url = get_settings().paypal.web_url
    expected_directive = f"connect-src {web_url} https://*.paypal.com https://*.paypalobjects.com"
    assert expected_directive in response.headers["Content-Security-Policy"].split("; ")


def test_card_page_is_unavailable_once_its_payment_has_ended(
    fan_client, guest_client, card_payment
):
    fan_client.post(f"/orders/{card_payment['orderId']}/abandon")

    page = fetch_page(guest_client, card_payment["approvalUrl"])

    assert "This payment page has closed" in page.text


@pytest.mark.parametrize("url_field", ["returnUrl", "cancelUrl"])
def test_page_links_back_to_the_order_in_the_app(guest_client, payment, url_field):
    page = fetch_page(guest_client, payment[url_field])

    assert f'href="fanfold://open/payments/{payment["orderId"]}"' in page.text


def test_unknown_payment_gets_an_html_page(guest_client):
    response = guest_client.get(f"/payments/{uuid4()}/card")

    assert (response.status_code, response.mimetype) == (404, "text/html")
