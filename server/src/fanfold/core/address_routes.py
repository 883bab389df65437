import re
from dataclasses import asdict

from flask import Blueprint

from fanfold.core.address_rules import AddressRules, get_address_rules
from fanfold.core.api import api_route
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.errors import NotFoundError
from fanfold.core.schemas import Schema

blueprint = Blueprint("addresses", __name__)


class AddressField(Schema):
    label: str
    is_required: bool


class RegionChoice(Schema):
    # The value of `Address.region`.
    code: str
    name: str


class RegionField(AddressField):
    # Empty if the region is free text.
    choices: list[RegionChoice]


class PostalCodeField(AddressField):
    example: str
    # True if a number pad is enough. The server inserts any separator.
    is_numeric: bool


class AddressFormat(Schema):
    """The fields besides name and street. A field that the country does not use is null."""

    city: AddressField | None
    region: RegionField | None
    postal_code: PostalCodeField | None


@api_route(blueprint, "GET", "/countries/<country>/address-format", authentication="none")
def get_address_format(country: str) -> AddressFormat:
    """Return the fields of a country's address form."""
    if country.upper() not in COUNTRY_NAMES:
        raise NotFoundError
    rules = get_address_rules(country.upper())
    return AddressFormat(
        city=AddressField.model_validate(rules.city) if rules.city else None,
        region=_build_region_field(rules),
        postal_code=_build_postal_code_field(rules),
    )


def _build_region_field(rules: AddressRules) -> RegionField | None:
    if rules.region is None:
        return None
    choices = [RegionChoice(code=region.code, name=region.latin_name) for region in rules.regions]
    return RegionField(**asdict(rules.region), choices=choices)


def _build_postal_code_field(rules: AddressRules) -> PostalCodeField | None:
    if rules.postal_code is None:
        return None
    examples = rules.postal_code_examples
    return PostalCodeField(
        **asdict(rules.postal_code),
        example=examples[0],
        is_numeric=all(re.fullmatch(r"[\d -]+", example) for example in examples),
    )
