"""The documents of an order's parcel. Each names the platform company as the sender."""

from collections.abc import Collection
from decimal import Decimal
from enum import StrEnum, auto

from fanfold.core.addresses import Address
from fanfold.core.company_calendar import format_document_date, get_company_date
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.errors import NotFoundError
from fanfold.core.money import Currency, to_major_units
from fanfold.integrations.pdf.sections import (
    AddressLabel,
    CustomsDeclaration,
    CustomsLine,
    LabeledValues,
    PackingSlip,
    PackingSlipLine,
    Section,
)
from fanfold.orders.models import Order, OrderItem
from fanfold.pricing.tariff_presets import TARIFF_CODE_BY_PRESET_LABEL
from fanfold.settings import get_settings

HS_CODE_LENGTH = 6
GOODS_TYPE_BY_HS_CODE = {code: label for label, code in TARIFF_CODE_BY_PRESET_LABEL.items()}


class ShippingDocumentType(StrEnum):
    LABEL = auto()
    PACKING_SLIP = auto()
    CUSTOMS_DECLARATION = auto()


class AddressUnavailableError(NotFoundError):
    code = "address_unavailable"
    message = "This order has no shipping documents, because its address isn't available."


def build_shipping_documents(
    order: Order, document_types: Collection[ShippingDocumentType]
) -> list[Section]:
    """Return those of `document_types` that the parcel needs."""
    address = order.shipping_address
    if address is None:
        raise AddressUnavailableError
    documents: list[Section] = []
    if ShippingDocumentType.LABEL in document_types:
        documents.append(_build_label(order, address))
    if ShippingDocumentType.PACKING_SLIP in document_types:
        documents.append(_build_packing_slip(order, address))
    if ShippingDocumentType.CUSTOMS_DECLARATION in document_types and order.crosses_customs_border:
        documents.append(_build_customs_declaration(order, address))
    return documents


def _build_label(order: Order, address: Address) -> AddressLabel:
    details = [("Items", _format_unit_count(order)), ("Net weight", _format_net_weight(order))]
    if order.crosses_customs_border:
        details.append(("Customs", "CN23 attached"))
    return AddressLabel(
        heading=f"Order #{order.number}",
        sender=get_settings().company.warehouse_address,
        recipient=address,
        barcode=str(order.number),
        details=details,
    )


def _build_packing_slip(order: Order, address: Address) -> PackingSlip:
    company = get_settings().company
    return PackingSlip(
        heading=f"Order #{order.number}",
        details=[
            ("For", address.name),
            ("Shop", order.shop.display_name),
            ("Ordered", format_document_date(get_company_date(order.created_at))),
            ("Items", _format_unit_count(order)),
        ],
        lines=[_build_packing_slip_line(item) for item in order.items],
        footer=(
            f"Sold and sent by {company.legal_address.name}. For your invoice or a return, open "
            f"My Orders in the Fanfold app, or write to {company.support_email}."
        ),
    )


def _build_packing_slip_line(item: OrderItem) -> PackingSlipLine:
    details: LabeledValues = []
    if item.edition_numbers:
        numbers = ", ".join(str(edition.number) for edition in item.edition_numbers)
        details.append(("Edition", f"No. {numbers} of {item.edition_size}"))
    if item.personalization_text:
        details.append(("Personalization", item.personalization_text))
    return PackingSlipLine(quantity=item.quantity, title=item.display_name, details=details)


def _build_customs_declaration(order: Order, address: Address) -> CustomsDeclaration:
    company = get_settings().company
    return CustomsDeclaration(
        sender=company.warehouse_address,
        recipient=address,
        barcode=str(order.number),
        sender_reference=f"VAT ID {company.vat_id}",
        lines=[_build_customs_line(item, order.currency) for item in order.items],
        total_weight=_format_net_weight(order),
        total_value=_format_customs_value(order.subtotal_minor, order.currency),
        postal_charges=_format_customs_value(order.shipping_minor, order.currency),
        comments=f"Order #{order.number}. Delivered duty paid (DDP).",
    )


def _build_customs_line(item: OrderItem, currency: Currency) -> CustomsLine:
    return CustomsLine(
        description=_describe_goods(item),
        quantity=item.quantity,
        net_weight=_format_weight(item.weight_grams * item.quantity),
        value=_format_customs_value(item.subtotal_minor, currency),
        tariff_code=item.tariff_code or "",
        origin_country=COUNTRY_NAMES[item.origin_country] if item.origin_country else "",
    )


def _describe_goods(item: OrderItem) -> str:
    # A title such as "First Light" does not tell a customs officer what the item is.
    goods_type = GOODS_TYPE_BY_HS_CODE.get((item.tariff_code or "")[:HS_CODE_LENGTH])
    return f"{goods_type}: {item.display_name}" if goods_type else item.display_name


def _format_customs_value(amount_minor: int, currency: Currency) -> str:
    # The ISO code, because a symbol such as "$" is ambiguous abroad.
    return f"{currency} {to_major_units(amount_minor, currency)}"


def _format_unit_count(order: Order) -> str:
    return str(sum(item.quantity for item in order.items))


def _format_net_weight(order: Order) -> str:
    return _format_weight(sum(item.weight_grams * item.quantity for item in order.items))


def _format_weight(weight_grams: int) -> str:
    return f"{Decimal(weight_grams).scaleb(-3)} kg"
