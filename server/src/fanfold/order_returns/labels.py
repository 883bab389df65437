"""Labels for a return's two parcels. Neither shows both the buyer and the creator."""

from fanfold.integrations.pdf.sections import AddressLabel
from fanfold.order_returns.models import OrderReturn
from fanfold.order_returns.processing import require_awaiting_forwarding, require_open_return
from fanfold.settings import get_settings


def build_return_label(order_return: OrderReturn) -> AddressLabel:
    require_open_return(order_return)
    company = get_settings().company
    return AddressLabel(
        heading="Return",
        sender=company.legal_address,
        recipient=company.warehouse_address,
        barcode=str(order_return.order.number),
        details=_build_details(order_return),
    )


def build_forwarding_label(order_return: OrderReturn) -> AddressLabel:
    require_awaiting_forwarding(order_return)
    return AddressLabel(
        heading="Returned items",
        sender=get_settings().company.warehouse_address,
        recipient=order_return.order.shop.return_address,
        barcode=str(order_return.order.number),
        details=_build_details(order_return),
    )


def _build_details(order_return: OrderReturn) -> list[tuple[str, str]]:
    unit_count = sum(item.quantity for item in order_return.items)
    return [("Order", f"#{order_return.order.number}"), ("Items", str(unit_count))]
