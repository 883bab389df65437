"""Currencies and arithmetic on amounts, which are integers in minor units."""

from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from babel.numbers import format_currency


class Currency(StrEnum):
    """The currencies that both the ECB's reference rates and PayPal support."""

    AUD = "AUD"
    CAD = "CAD"
    CHF = "CHF"
    CZK = "CZK"
    DKK = "DKK"
    EUR = "EUR"
    GBP = "GBP"
    HKD = "HKD"
    HUF = "HUF"
    ILS = "ILS"
    JPY = "JPY"
    MXN = "MXN"
    NOK = "NOK"
    NZD = "NZD"
    PHP = "PHP"
    PLN = "PLN"
    SEK = "SEK"
    SGD = "SGD"
    THB = "THB"
    USD = "USD"

    @property
    def exponent(self) -> int:
        """The number of decimal digits in the minor unit, according to ISO 4217."""
        return 0 if self is Currency.JPY else 2

    @property
    def increment_minor(self) -> int:
        """The smallest chargeable step. PayPal accepts only whole forints."""
        return 100 if self is Currency.HUF else 1


def round_amount(amount_minor: Decimal, currency: Currency) -> int:
    """Round half up to a chargeable number of minor units."""
    increment_count = (amount_minor / currency.increment_minor).to_integral_value(ROUND_HALF_UP)
    return int(increment_count) * currency.increment_minor


def convert_amount(amount_minor: int, source: Currency, target: Currency, fx_rate: Decimal) -> int:
    """Convert at `fx_rate`, which is major units of `target` per major unit of `source`."""
    return round_amount((amount_minor * fx_rate).scaleb(target.exponent - source.exponent), target)


def calculate_percentage(amount_minor: int, percent: Decimal | int, currency: Currency) -> int:
    return round_amount(Decimal(amount_minor) * percent / 100, currency)


def to_major_units(amount_minor: int, currency: Currency) -> Decimal:
    return Decimal(amount_minor).scaleb(-currency.exponent)


def to_minor_units(amount: Decimal, currency: Currency) -> Decimal:
    """Convert from major units without rounding."""
    return amount.scaleb(currency.exponent)


def format_money(amount_minor: int, currency: Currency) -> str:
    return format_currency(to_major_units(amount_minor, currency), currency, locale="en")
