from decimal import Decimal


def test_price_preview_shows_both_tiers_and_the_domestic_price(creator_client):
    response = creator_client.get("/price-preview?priceMinor=3200&currency=EUR")

    assert response.json == {
        "currency": "EUR",
        "fanCountry": "DE",
        "fanPriceMinor": 3808,
        "includesVat": True,
        "basic": {"feePercent": 0, "earningsMinor": 3200},
        "premium": {"feePercent": 10, "earningsMinor": 2880},
    }


def test_price_preview_uses_the_configured_fee(creator_client, override_settings):
    override_settings(premium_fee_percent=Decimal("12.5"))

    response = creator_client.get("/price-preview?priceMinor=3200&currency=EUR")

    assert response.json["premium"] == {"feePercent": 12.5, "earningsMinor": 2800}


def test_price_preview_rejects_a_negative_price(creator_client):
    response = creator_client.get("/price-preview?priceMinor=-1&currency=EUR")

    assert response.json["fieldErrors"] == {"priceMinor": "Enter 0 or more."}


def test_tariff_presets_start_with_the_cotton_t_shirt(creator_client):
    presets = creator_client.get("/tariff-presets").json["items"]

    assert presets[0] == {"label": "Cotton T-shirt", "tariffCode": "610910"}
