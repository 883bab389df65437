import pytest

from fanfold.core.money import Currency
from fanfold.pricing.catalog_prices import (
    CatalogPrice,
    calculate_catalog_price,
    calculate_minimum_shipping,
)
from tests.factories.quotes import build_pricing_config, build_quote_line


def calculate_shipping_from_germany(country, **product_overrides):
    product = build_quote_line(**product_overrides).product
    return calculate_minimum_shipping(
        build_pricing_config(), product, shop_country="DE", country=country, currency=Currency.EUR
    )


@pytest.mark.parametrize(
    ("country", "currency", "expected"),
    [
        ("DE", Currency.EUR, CatalogPrice(3808, includes_vat=True)),
        ("US", Currency.USD, CatalogPrice(3520, includes_vat=False)),
    ],
)
def test_catalog_price_includes_vat_only_in_the_eu(country, currency, expected):
    price = calculate_catalog_price(
        build_pricing_config(), 3200, Currency.EUR, country=country, currency=currency
    )

    assert price == expected


def test_minimum_shipping_includes_vat_in_the_eu():
    assert calculate_shipping_from_germany("FR") == CatalogPrice(1800, includes_vat=True)


def test_minimum_shipping_is_none_where_the_product_is_not_sold():
    assert calculate_shipping_from_germany("US", is_sold_internationally=False) is None


def test_minimum_shipping_is_none_over_the_weight_limit():
    assert calculate_shipping_from_germany("DE", weight_grams=30_001) is None
