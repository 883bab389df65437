"""Builds the OpenAPI document from which the app's types and reference data are generated."""

import json

from babel.numbers import get_currency_name

from fanfold.core.api import specification
from fanfold.core.countries import COUNTRY_NAMES, get_default_currency
from fanfold.core.money import Currency


def render_openapi_document() -> str:
    reference_data = {
        "countries": {
            country: {"name": name, "currency": get_default_currency(country)}
            for country, name in COUNTRY_NAMES.items()
        },
        "currencies": {
            currency: {
                "name": get_currency_name(currency, locale="en"),
                "exponent": currency.exponent,
                "incrementMinor": currency.increment_minor,
            }
            for currency in Currency
        },
    }
    document = {**specification.spec, "x-reference-data": reference_data}
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"
