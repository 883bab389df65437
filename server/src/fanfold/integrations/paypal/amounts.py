from decimal import Decimal

from pydantic import BaseModel

from fanfold.core.money import Currency, to_major_units


class Amount(BaseModel):
    currency_code: str
    value: Decimal


def format_amount_value(amount_minor: int, currency: Currency) -> str:
    """Return "12.34", or a whole number for a currency in which PayPal refuses decimals."""
    if amount_minor % currency.increment_minor:
        raise ValueError(
            f"amount_minor must be a multiple of {currency.increment_minor} "
            f"for {currency}, got {amount_minor}"
        )
    decimal_count = currency.exponent if currency.increment_minor == 1 else 0
    return f"{to_major_units(amount_minor, currency):.{decimal_count}f}"


def build_amount(amount_minor: int, currency: Currency) -> dict[str, str]:
    return {"currency_code": currency, "value": format_amount_value(amount_minor, currency)}
