from datetime import date
from decimal import Decimal
from typing import Protocol

from fanfold.core.money import Currency
from fanfold.integrations.rates.duty_table import ImportRules
from fanfold.integrations.rates.exchange_table import ExchangeRateTable
from fanfold.integrations.rates.shipping_table import ShippingRate
from fanfold.integrations.rates.vat_table import TaxArea


class RateProvider(Protocol):
    def get_exchange_rate(self, source: Currency, target: Currency) -> Decimal:
        """Return the current major units of `target` per major unit of `source`."""

    def find_exchange_rates(self, day: date) -> ExchangeRateTable | None:
        """Return the latest rates of `day` or earlier, or None if all known rates are later."""

    def get_tax_area(self, country: str, postal_code: str = "") -> TaxArea:
        """Return the area of a normalized `postal_code`, or the country's main area."""

    def get_import_rules(self, customs_territory: str) -> ImportRules:
        """Return the charges on a parcel that enters `customs_territory`."""

    def get_shipping_rate(self, origin_country: str, destination_country: str) -> ShippingRate:
        """Return the parcel prices between two countries."""
