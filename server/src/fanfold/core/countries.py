from typing import Annotated

from babel import Locale
from babel.numbers import get_territory_currencies
from pycountry import countries
from pydantic import AfterValidator, Field

from fanfold.core.money import Currency

COUNTRY_NAMES: dict[str, str] = {
    code: Locale("en").territories[code] for code in sorted(item.alpha_2 for item in countries)
}


def parse_country_code(text: str) -> str:
    country = text.upper()
    if country not in COUNTRY_NAMES:
        raise ValueError("Choose a country from the list.")
    return country


CountryCode = Annotated[str, Field(min_length=2, max_length=2), AfterValidator(parse_country_code)]


def get_default_currency(country: str) -> Currency:
    """Return the country's own currency if it is supported, and otherwise USD."""
    supported_codes = [
        code for code in get_territory_currencies(country) if code in Currency.__members__
    ]
    return Currency(supported_codes[0]) if supported_codes else Currency.USD
