from datetime import date
from decimal import Decimal

from fanfold.core.money import Currency
from fanfold.integrations.rates.duty_table import ImportRules
from fanfold.integrations.rates.exchange_table import ExchangeRateTable
from fanfold.integrations.rates.shipping_table import ShippingRate
from fanfold.integrations.rates.vat_table import PostalRegion, VatTable

CANARY_ISLANDS = PostalRegion(
    name="Canary Islands", postal_code_prefixes=("35", "38"), vat_percent=None
)
VAT_TABLE = VatTable(
    effective_date=date.min,
    source="fake",
    percent_by_member_state={
        "AT": 20,
        "DE": 19,
        "ES": 21,
        "FI": Decimal("25.5"),
        "FR": 20,
        "HU": 27,
        "IT": 22,
        "NL": 21,
        "PL": 23,
        "PT": 23,
    },
    parent_by_country={},
    regions_by_member_state={"ES": [CANARY_ISLANDS]},
)


class FakeRateProvider:
    """Round figures that stay the same when the bundled tables change. A test may assign them."""

    def __init__(self):
        self.units_per_euro = dict.fromkeys(Currency, Decimal(2)) | {
            Currency.EUR: Decimal(1),
            Currency.USD: Decimal("1.1"),
            Currency.JPY: Decimal(160),
            Currency.HUF: Decimal("391.37"),
        }
        self.domestic_rate = ShippingRate(price_by_max_weight_grams={2000: 5, 30_000: 10})
        self.international_rate = ShippingRate(price_by_max_weight_grams={2000: 15, 30_000: 30})
        self.import_rules = ImportRules(
            default_duty_percent=10, is_shipping_dutiable=False, tax_percent=0
        )

    def get_exchange_rate(self, source, target):
        return self.find_exchange_rates(date.max).get_rate(source, target)

    def find_exchange_rates(self, day):
        return ExchangeRateTable(
            effective_date=day, source="fake", units_per_euro=self.units_per_euro
        )

    def get_tax_area(self, country, postal_code=""):
        return VAT_TABLE.get_tax_area(country, postal_code)

    def get_import_rules(self, customs_territory):
        return self.import_rules

    def get_shipping_rate(self, origin_country, destination_country):
        is_domestic = origin_country == destination_country
        return self.domestic_rate if is_domestic else self.international_rate
