"""The fake's shipping is EUR 5 domestic and EUR 15 international, and its duty is 10%."""

from decimal import Decimal

import pytest

from fanfold.catalog.models import Tier
from fanfold.core.money import Currency
from fanfold.pricing.shipping import NotShippableError
from tests.factories.quotes import build_quote_line, quote_cart, quote_parcel


def test_2000_eur_at_1_1_is_2200_usd_and_the_quote_holds_the_rate():
    parcel = quote_parcel(build_quote_line(price_minor=2000), currency=Currency.USD)

    assert (parcel.subtotal_minor, parcel.fx_rate) == (2200, Decimal("1.1"))


def test_20_eur_at_160_is_3200_jpy():
    parcel = quote_parcel(build_quote_line(price_minor=2000), currency=Currency.JPY)

    assert parcel.subtotal_minor == 3200


def test_3200_jpy_is_20_eur():
    parcel = quote_parcel(build_quote_line(price_minor=3200, currency=Currency.JPY))

    assert parcel.subtotal_minor == 2000


def test_1015_at_1_1_rounds_half_up_to_1117():
    parcel = quote_parcel(build_quote_line(price_minor=1015), currency=Currency.USD)

    assert parcel.items[0].unit_price_minor == 1117


def test_unit_price_is_rounded_before_it_is_multiplied():
    parcel = quote_parcel(build_quote_line(price_minor=1015, quantity=10), currency=Currency.USD)

    assert parcel.subtotal_minor == 11170


def test_huf_amounts_are_whole_forints():
    parcel = quote_parcel(country="HU", currency=Currency.HUF)

    assert (parcel.subtotal_minor, parcel.shipping_minor, parcel.vat_minor) == (
        782700,
        587100,
        369800,
    )


def test_eu_buyer_pays_the_destination_rate_on_subtotal_and_shipping():
    parcel = quote_parcel(country="ES", postal_code="28001")

    assert (parcel.vat_country, parcel.vat_rate, parcel.vat_minor) == ("ES", 21, 735)


def test_canary_islands_buyer_pays_no_eu_vat():
    parcel = quote_parcel(country="ES", postal_code="35001")

    assert (parcel.vat_country, parcel.vat_minor, parcel.crosses_customs_border) == (None, 0, True)


def test_vat_is_rounded_once_per_parcel():
    # Rounding 19% of each line would give 19 + 19 + 95.
    parcel = quote_parcel(build_quote_line(price_minor=102), build_quote_line(price_minor=102))

    assert parcel.vat_minor == 134


def test_export_total_is_subtotal_shipping_and_duties():
    assert quote_parcel(country="US").total_minor == 2000 + 1500 + 200


@pytest.mark.parametrize(("shop_country", "country"), [("DE", "DE"), ("DE", "FR"), ("US", "US")])
def test_parcel_inside_one_customs_territory_has_no_duties(shop_country, country):
    parcel = quote_parcel(shop_country=shop_country, country=country)

    assert (parcel.crosses_customs_border, parcel.duties_minor) == (False, 0)


def test_cart_splits_by_tier_and_listing_currency():
    parcels = quote_cart(
        build_quote_line(),
        build_quote_line(tier=Tier.PREMIUM),
        build_quote_line(currency=Currency.USD),
        build_quote_line(),
    )

    assert [(parcel.tier, parcel.listing_currency, len(parcel.items)) for parcel in parcels] == [
        ("basic", "EUR", 2),
        ("premium", "EUR", 1),
        ("basic", "USD", 1),
    ]


@pytest.mark.parametrize(
    ("tier", "expected"), [(Tier.BASIC, ("US", 1500)), (Tier.PREMIUM, ("DE", 500))]
)
def test_origin_is_the_shop_for_basic_and_the_warehouse_for_premium(tier, expected):
    parcel = quote_parcel(build_quote_line(tier=tier), shop_country="US", country="DE")

    assert (parcel.ship_from_country, parcel.shipping_minor) == expected


@pytest.mark.parametrize(("quantity", "expected_minor"), [(10, 500), (11, 1000), (150, 1000)])
def test_shipping_depends_on_the_total_weight(quantity, expected_minor):
    parcel = quote_parcel(build_quote_line(weight_grams=200, quantity=quantity))

    assert parcel.shipping_minor == expected_minor


def test_parcel_over_the_weight_limit_is_refused_with_both_weights():
    with pytest.raises(NotShippableError, match=r"weigh 30\.2 kg, and the limit is 30 kg"):
        quote_parcel(build_quote_line(weight_grams=200, quantity=151))


def test_domestic_product_is_refused_across_a_customs_border():
    with pytest.raises(NotShippableError, match="Sunrise Tee doesn't ship to your address"):
        quote_parcel(build_quote_line(is_sold_internationally=False), country="CH")


def test_domestic_product_sells_throughout_its_customs_territory():
    parcel = quote_parcel(build_quote_line(is_sold_internationally=False), country="FR")

    assert parcel.total_minor == 4200


def test_discount_applies_to_items_before_vat():
    parcel = quote_parcel(discount_percent=25)

    assert (parcel.discount_minor, parcel.subtotal_minor) == (500, 1500)
    assert (parcel.shipping_minor, parcel.vat_minor) == (500, 380)


def test_duties_use_the_discounted_value():
    assert quote_parcel(country="US", discount_percent=25).duties_minor == 150


def test_basic_earnings_include_shipping_and_duties_in_the_listing_currency():
    parcel = quote_parcel(country="JP", currency=Currency.JPY)

    assert (parcel.revenue_minor, parcel.fee_minor, parcel.earnings_minor) == (2000, 0, 3700)


def test_premium_earnings_are_the_discounted_revenue_less_the_fee():
    parcel = quote_parcel(build_quote_line(tier=Tier.PREMIUM), country="US", discount_percent=25)

    assert (parcel.revenue_minor, parcel.fee_minor, parcel.earnings_minor) == (1500, 150, 1350)
