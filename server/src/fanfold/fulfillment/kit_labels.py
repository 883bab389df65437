"""A kit's labels. Neither names the shop, so a carrier cannot link it to the creator."""

from fanfold.core.addresses import Address
from fanfold.fulfillment.models import InboundShipment
from fanfold.integrations.pdf.sections import AddressLabel
from fanfold.settings import get_settings


def build_kit_address_label(shipment: InboundShipment, creator_address: Address) -> AddressLabel:
    return AddressLabel(
        heading=f"Kit #{shipment.number}",
        sender=get_settings().company.warehouse_address,
        recipient=creator_address,
        barcode=_format_barcode(shipment),
        details=[("Contents", "Packaging materials")],
    )


def build_kit_return_label(shipment: InboundShipment) -> AddressLabel:
    company = get_settings().company
    return AddressLabel(
        heading=f"Kit #{shipment.number} return",
        sender=company.legal_address,
        recipient=company.warehouse_address,
        barcode=_format_barcode(shipment),
        details=[("Deliver to", "Goods receiving")],
    )


def _format_barcode(shipment: InboundShipment) -> str:
    return f"KIT-{shipment.number}"
