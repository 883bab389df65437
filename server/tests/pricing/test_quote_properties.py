"""Invariants of arbitrary carts, priced with the bundled tables."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from fanfold.catalog.models import Tier
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.money import Currency
from fanfold.integrations.rates.table_provider import TableRateProvider
from fanfold.pricing.tariff_presets import TARIFF_CODE_BY_PRESET_LABEL
from tests.factories.quotes import build_quote_line, quote_cart
from tests.fakes.rate_provider import FakeRateProvider


class FixedExchangeRateProvider(TableRateProvider):
    def find_exchange_rates(self, day):
        return FakeRateProvider().find_exchange_rates(day)


RATES = FixedExchangeRateProvider()

currencies = st.sampled_from(Currency)
countries = st.sampled_from(["DE", "FI", "HU", "GB", "JP", "US"]) | st.sampled_from(
    list(COUNTRY_NAMES)
)
quote_lines = st.builds(
    build_quote_line,
    quantity=st.integers(1, 10),
    price_minor=st.integers(1, 10_000_000),
    currency=currencies,
    weight_grams=st.integers(1, 750),
    tier=st.sampled_from(Tier),
    tariff_code=st.sampled_from(list(TARIFF_CODE_BY_PRESET_LABEL.values())),
    origin_country=countries,
)
carts = st.lists(quote_lines, min_size=1, max_size=4)
quote_options = st.fixed_dictionaries(
    {
        "rates": st.just(RATES),
        "shop_country": countries,
        "country": countries,
        "discount_percent": st.integers(0, 100),
    }
)
deterministic = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)


def get_buyer_amounts(parcel):
    return [
        parcel.subtotal_minor,
        parcel.shipping_minor,
        parcel.vat_minor,
        parcel.duties_minor,
        *(item.unit_price_minor for item in parcel.items),
        *(item.discount_minor for item in parcel.items),
    ]


@deterministic
@given(carts, quote_options, currencies)
def test_items_less_discount_plus_charges_equal_the_total(lines, options, currency):
    for parcel in quote_cart(*lines, currency=currency, **options):
        items_minor = sum(item.unit_price_minor * item.line.quantity for item in parcel.items)
        charges_minor = parcel.shipping_minor + parcel.vat_minor + parcel.duties_minor

        assert items_minor - parcel.discount_minor + charges_minor == parcel.total_minor


@deterministic
@given(carts, quote_options, currencies)
def test_no_amount_is_negative(lines, options, currency):
    for parcel in quote_cart(*lines, currency=currency, **options):
        assert min(*get_buyer_amounts(parcel), parcel.revenue_minor, parcel.earnings_minor) >= 0


@deterministic
@given(carts, quote_options)
def test_every_huf_amount_is_a_whole_number_of_forints(lines, options):
    for parcel in quote_cart(*lines, currency=Currency.HUF, **options):
        assert {amount_minor % 100 for amount_minor in get_buyer_amounts(parcel)} == {0}


@deterministic
@given(carts, quote_options, currencies)
def test_earnings_do_not_depend_on_the_buyer_currency(lines, options, currency):
    parcels = quote_cart(*lines, currency=currency, **options)
    euro_parcels = quote_cart(*lines, currency=Currency.EUR, **options)

    assert [parcel.earnings_minor for parcel in parcels] == [
        parcel.earnings_minor for parcel in euro_parcels
    ]


@deterministic
@given(carts, quote_options, currencies)
def test_total_does_not_depend_on_the_line_order(lines, options, currency):
    parcels = quote_cart(*lines, currency=currency, **options)
    reversed_parcels = quote_cart(*reversed(lines), currency=currency, **options)

    assert sum(parcel.total_minor for parcel in parcels) == sum(
        parcel.total_minor for parcel in reversed_parcels
    )
