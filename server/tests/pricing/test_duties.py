"""Unless a test says otherwise, the goods cost EUR 20 and shipping costs EUR 15."""

import pytest

from fanfold.integrations.rates.duty_table import ImportRules
from tests.factories.quotes import build_quote_line, quote_parcel
from tests.fakes.rate_provider import FakeRateProvider

SURCHARGES = [
    {"countries": ["PT"], "minimum_percent": 15},
    {"countries": ["CN"], "additional_percent": 20},
]


def calculate_duties(*lines, country="GB", discount_percent=0, **rules):
    rates = FakeRateProvider()
    defaults = {"default_duty_percent": 10, "tax_percent": 0, "is_shipping_dutiable": False}
    rates.import_rules = ImportRules(**defaults | rules)
    parcel = quote_parcel(
        *lines, rates=rates, shop_country="US", country=country, discount_percent=discount_percent
    )
    return parcel.duties_minor


def test_duty_uses_the_longest_matching_tariff_prefix():
    line = build_quote_line(tariff_code="6109100010")

    assert calculate_duties(line, duty_percent_by_tariff_prefix={"61": 5, "610910": 12}) == 240


def test_duty_includes_dutiable_shipping():
    assert calculate_duties(is_shipping_dutiable=True) == 350


def test_free_goods_have_no_duty():
    assert calculate_duties(discount_percent=100, is_shipping_dutiable=True) == 0


def test_import_tax_applies_to_goods_shipping_and_duty():
    assert calculate_duties(tax_percent=20) == 200 + 740


def test_import_tax_omits_shipping_that_is_not_taxable():
    assert calculate_duties(tax_percent=20, is_shipping_taxable=False) == 200 + 440


def test_import_tax_is_not_added_where_eu_vat_is_charged():
    assert calculate_duties(country="DE", tax_percent=20) == 200


@pytest.mark.parametrize(("price_minor", "expected_minor"), [(10_000, 0), (10_001, 1000)])
def test_duty_relief_ends_above_its_limit_in_the_destination_currency(price_minor, expected_minor):
    line = build_quote_line(price_minor=price_minor)

    assert calculate_duties(line, currency="JPY", duty_relief_limit=16_000) == expected_minor


def test_duty_relief_leaves_the_import_tax():
    assert calculate_duties(tax_percent=20, duty_relief_limit=135) == 700


def test_tax_relief_leaves_the_duty():
    assert calculate_duties(tax_percent=20, tax_relief_limit=60) == 200


def test_excluded_tariff_code_gets_no_relief():
    assert calculate_duties(duty_relief_limit=135, relief_excluded_tariff_prefixes=["61"]) == 200


def test_flat_duty_is_charged_once_per_tariff_code():
    lines = [build_quote_line(tariff_code=code) for code in ("610910", "610910", "691200")]

    assert calculate_duties(*lines, duty_relief_limit=150, flat_duty_per_tariff_code=3) == 600


def test_handling_fee_is_added_to_the_duty():
    assert calculate_duties(handling_fee_per_tariff_code=2) == 400


@pytest.mark.parametrize(
    ("origin_country", "expected_minor"), [("PT", 300), ("CN", 600), ("TR", 200)]
)
def test_surcharge_depends_on_the_country_of_origin(origin_country, expected_minor):
    line = build_quote_line(origin_country=origin_country)

    assert calculate_duties(line, origin_surcharges=SURCHARGES) == expected_minor


def test_exempt_tariff_code_has_no_surcharge():
    rules = {"origin_surcharges": SURCHARGES, "surcharge_exempt_tariff_prefixes": ["61"]}

    assert calculate_duties(**rules) == 200
