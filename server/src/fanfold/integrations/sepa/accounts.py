"""Validation and display of bank account details."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field
from schwifty import IBAN
from schwifty.exceptions import SchwiftyException
from text_unidecode import unidecode

from fanfold.core.schemas import SINGLE_LINE, collapse_whitespace

MAX_NAME_LENGTH = 70
# SEPA countries outside the EEA require the holder's postal address, which is not collected.
EEA_COUNTRIES = {
    "AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU", "IE",
    "IS", "IT", "LI", "LT", "LU", "LV", "MT", "NL", "NO", "PL", "PT", "RO", "SE", "SI", "SK",
}  # fmt: skip


def parse_iban(text: str) -> str:
    characters = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text)).upper()
    try:
        iban = IBAN(characters.removeprefix("IBAN"))
    except SchwiftyException as error:
        raise ValueError("This IBAN isn't valid. Check it for typos.") from error
    if iban.country_code not in EEA_COUNTRIES:
        raise ValueError("Use an account in the EU, Iceland, Liechtenstein or Norway.")
    return iban.compact


def check_holder_name(name: str) -> str:
    if not re.search(r"[A-Za-z]", convert_to_sepa_text(name)):
        raise ValueError("Enter the name as your bank has it.")
    return name


def convert_to_sepa_text(text: str) -> str:
    """Transliterate `text` to the character set that every SEPA bank accepts."""
    ascii_text = unidecode(text).replace("&", "+")
    return collapse_whitespace(re.sub(r"[^a-zA-Z0-9/?:().,'+-]", " ", ascii_text))


def mask_iban(iban: str) -> str:
    return f"{iban[:2]}•• •••• {iban[-4:]}"


Iban = Annotated[str, Field(max_length=80), AfterValidator(parse_iban)]
AccountHolderName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_NAME_LENGTH),
    SINGLE_LINE,
    AfterValidator(check_holder_name),
]
