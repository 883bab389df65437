"""Validates, normalizes and formats postal addresses."""

import re
import unicodedata
from collections.abc import Iterator
from typing import Annotated

from pydantic import Field

from fanfold.core.address_rules import AddressRules, get_address_rules, is_latin_text
from fanfold.core.countries import COUNTRY_NAMES, CountryCode
from fanfold.core.errors import InvalidInputError
from fanfold.core.schemas import SINGLE_LINE, RequestSchema, collapse_whitespace

RequiredLine = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
OptionalLine = Annotated[str, Field(max_length=100), SINGLE_LINE]


class Address(RequestSchema):
    """A postal address. A part that the country does not use is an empty string."""

    name: RequiredLine
    line1: RequiredLine
    line2: OptionalLine
    city: OptionalLine
    region: OptionalLine
    postal_code: OptionalLine
    country: CountryCode


def normalize_address(address: Address, field_path: str) -> Address:
    """Apply the country's rules, or raise InvalidInputError for fields under `field_path`.

    This is not a validator of Address, because a stored address must load after rules change.
    """
    rules = get_address_rules(address.country)
    region = rules.find_region(address.region)
    region_code = region.code if region else address.region
    normalized = address.model_copy(
        update={
            "city": address.city if rules.city else "",
            "region": region_code if rules.region else "",
            "postal_code": normalize_postal_code(address.country, address.postal_code),
        }
    )
    errors = _find_invalid_fields(rules, normalized) | _find_missing_fields(rules, normalized)
    if errors:
        raise InvalidInputError(
            field_errors={f"{field_path}.{name}": message for name, message in errors.items()}
        )
    return normalized


def normalize_postal_code(country: str, text: str) -> str:
    """Return `text` in the country's notation, or unchanged if it is not a postal code there."""
    rules = get_address_rules(country)
    if rules.postal_code is None or not text:
        return ""
    for candidate in _generate_postal_code_candidates(country, rules, text):
        if _is_postal_code(rules, candidate):
            return candidate
    return text


def format_address_lines(address: Address) -> list[str]:
    """Return the lines in the order that the destination's postal service expects."""
    rules = get_address_rules(address.country)
    is_latin = is_latin_text(address.line1)
    region = rules.find_region(address.region)
    # Spanish mail names the province, although the library identifies it by a code.
    needs_region_name = address.country == "ES" or (is_latin and not is_latin_text(address.region))
    text_by_field_code = {
        "n": "\n",
        "N": address.name,
        "A": "\n".join(filter(None, [address.line1, address.line2])),
        "C": address.city,
        "S": region.latin_name if region and needs_region_name else address.region,
        "Z": address.postal_code,
    }

    def get_field_text(placeholder: re.Match[str]) -> str:
        text = text_by_field_code.get(placeholder[1], "")
        return text.upper() if placeholder[1] in rules.uppercase_field_codes else text

    template = rules.latin_template if is_latin else rules.local_template
    if not address.postal_code:
        template = template.replace(f"{address.country}-%Z", "")
    lines = re.sub("%(.)", get_field_text, template).splitlines()
    # An empty field leaves its separator behind.
    trimmed_lines = (collapse_whitespace(line).strip(" ,-/") for line in lines)
    return [*filter(None, trimmed_lines), COUNTRY_NAMES[address.country].upper()]


def _find_missing_fields(rules: AddressRules, address: Address) -> dict[str, str]:
    fields = [
        ("city", rules.city, address.city),
        ("region", rules.region, address.region),
        ("postalCode", rules.postal_code, address.postal_code),
    ]
    return {
        name: f"{field.label} is required."
        for name, field, value in fields
        if field and field.is_required and not value
    }


def _find_invalid_fields(rules: AddressRules, address: Address) -> dict[str, str]:
    errors = {}
    region = rules.find_region(address.region)
    if address.region and rules.regions and region is None:
        errors["region"] = "Choose one from the list."
    if not address.postal_code:
        return errors
    if not _is_postal_code(rules, address.postal_code):
        example = rules.postal_code_examples[0]
        errors["postalCode"] = f"Enter a code like {example}." if example else "Check this code."
    elif region and not re.match(region.postal_code_prefix_pattern, address.postal_code):
        errors["postalCode"] = f"This code isn't in {region.latin_name}."
    return errors


def _is_postal_code(rules: AddressRules, text: str) -> bool:
    return re.fullmatch(rules.postal_code_pattern, text, re.ASCII) is not None


def _generate_postal_code_candidates(country: str, rules: AddressRules, text: str) -> Iterator[str]:
    """Yield `text` with each possible country prefix and separator, the usual notation first."""
    # Some keyboards type full-width or Arabic-Indic digits.
    compact_code = "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text).upper()
        if unicodedata.category(character) in ("Lu", "Nd")
    )
    unprefixed_code = re.sub(r"^[A-Z]{1,2}(?=\d+$)", "", compact_code)
    default_separators = re.findall("[ -]", "".join(rules.postal_code_examples))[:1]
    default_prefix = country if rules.postal_code_examples[0].startswith(country) else ""
    for code in (compact_code, unprefixed_code, default_prefix + compact_code):
        for separator in (*default_separators, "", "-", " "):
            for index in range(1, len(code)):
                yield code[:index] + separator + code[index:]
