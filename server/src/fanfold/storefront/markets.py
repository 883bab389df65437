"""The country and currency for which prices are shown."""

from dataclasses import dataclass

from werkzeug.datastructures import LanguageAccept

from fanfold.core.countries import COUNTRY_NAMES, get_default_currency
from fanfold.core.money import Currency
from fanfold.settings import get_settings


@dataclass(frozen=True)
class Market:
    country: str
    currency: Currency

    @property
    def country_name(self) -> str:
        return COUNTRY_NAMES[self.country]


def resolve_market(country: str | None, currency: Currency | None = None) -> Market:
    country = country or get_settings().company.legal_address.country
    return Market(country, currency or get_default_currency(country))


def resolve_browser_market(languages: LanguageAccept) -> Market:
    """Use the first region in an Accept-Language header, such as CH in "de-CH"."""
    subtags = (subtag.upper() for tag in languages.values() for subtag in tag.split("-")[1:])
    return resolve_market(next((subtag for subtag in subtags if subtag in COUNTRY_NAMES), None))
