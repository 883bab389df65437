"""The input of each template. Amounts, dates and weights are already formatted as text."""

from typing import Annotated, Literal

from barcode import Code39
from pydantic import BaseModel, PlainSerializer

from fanfold.core.addresses import Address, format_address_lines


def _encode_barcode(text: str) -> dict[str, str]:
    """Return `text` and its Code 39 modules, in which "1" is a bar and "0" is a space."""
    # Not Code128: python-barcode 0.16 drops a leading "99" from it, so 9901 would scan as 01.
    return {"text": text, "modules": Code39(text, add_checksum=False).build()[0]}


Barcode = Annotated[str, PlainSerializer(_encode_barcode)]
PrintedAddress = Annotated[Address, PlainSerializer(format_address_lines)]
# (label, value) pairs.
LabeledValues = list[tuple[str, str]]


class AddressLabel(BaseModel):
    """A 4 x 6 inch label without postage."""

    template: Literal["address_label"] = "address_label"
    heading: str
    sender: PrintedAddress
    recipient: PrintedAddress
    barcode: Barcode
    details: LabeledValues = []


class PackingSlipLine(BaseModel):
    quantity: int
    title: str
    details: LabeledValues


class PackingSlip(BaseModel):
    """Has the size of AddressLabel, so that one printer prints both."""

    template: Literal["packing_slip"] = "packing_slip"
    heading: str
    details: LabeledValues
    lines: list[PackingSlipLine]
    footer: str


class CustomsLine(BaseModel):
    description: str
    quantity: int
    net_weight: str
    value: str
    tariff_code: str
    origin_country: str


class CustomsDeclaration(BaseModel):
    """The postal form CN23, on A5 landscape."""

    template: Literal["customs_declaration"] = "customs_declaration"
    sender: PrintedAddress
    recipient: PrintedAddress
    barcode: Barcode
    sender_reference: str
    lines: list[CustomsLine]
    total_weight: str
    total_value: str
    postal_charges: str
    comments: str


class InvoiceLine(BaseModel):
    description: str
    quantity: int
    unit_price: str
    discount: str | None
    net_amount: str


class InvoiceSheet(BaseModel):
    """An invoice or a credit note, on A4."""

    template: Literal["invoice_sheet"] = "invoice_sheet"
    heading: str
    subheading: str
    number: str
    seller_lines: list[str]
    buyer_lines: list[str]
    details: LabeledValues
    lines: list[InvoiceLine]
    subtotals: LabeledValues
    total_label: str
    total: str
    notes: list[str]
    footer: str


class Notice(BaseModel):
    """A message to the person who prints the file, on a page of AddressLabel's size."""

    template: Literal["notice"] = "notice"
    heading: str
    text: str


Section = AddressLabel | PackingSlip | CustomsDeclaration | InvoiceSheet | Notice
