"""What a sale charged, or what a refund or a reversal gave back."""

from collections.abc import Sequence
from dataclasses import dataclass

from fanfold.orders.models import Order, OrderItem, OrderRefund


@dataclass(frozen=True)
class ItemCharge:
    item: OrderItem
    quantity: int
    net_minor: int

    @property
    def discount_minor(self) -> int:
        return self.item.unit_price_minor * self.quantity - self.net_minor


@dataclass(frozen=True)
class Charges:
    """Quantities and amounts are negative if they go back to the buyer."""

    items: list[ItemCharge]
    shipping_minor: int
    vat_minor: int
    duties_minor: int

    @property
    def net_minor(self) -> int:
        return sum(item.net_minor for item in self.items) + self.shipping_minor

    @property
    def total_minor(self) -> int:
        return self.net_minor + self.vat_minor + self.duties_minor


def calculate_sale_charges(order: Order) -> Charges:
    return Charges(
        items=[ItemCharge(item, item.quantity, item.subtotal_minor) for item in order.items],
        shipping_minor=order.shipping_minor,
        vat_minor=order.vat_minor,
        duties_minor=order.duties_minor,
    )


def calculate_refund_charges(order: Order, refund: OrderRefund) -> Charges:
    return Charges(
        items=[
            ItemCharge(item, -refund_item.quantity, -refund_item.subtotal_minor)
            for item in order.items
            for refund_item in refund.items
            if refund_item.order_item_id == item.id
        ],
        shipping_minor=-refund.shipping_minor,
        vat_minor=-refund.vat_minor,
        duties_minor=-refund.duties_minor,
    )


def calculate_reversal_charges(order: Order, refunds: Sequence[OrderRefund]) -> Charges:
    """Return the part of the order that `refunds` have not given back."""
    item_charges = [_calculate_item_reversal(item, refunds) for item in order.items]
    return Charges(
        items=[charge for charge in item_charges if charge.quantity != 0],
        shipping_minor=sum(refund.shipping_minor for refund in refunds) - order.shipping_minor,
        vat_minor=sum(refund.vat_minor for refund in refunds) - order.vat_minor,
        duties_minor=sum(refund.duties_minor for refund in refunds) - order.duties_minor,
    )


def _calculate_item_reversal(item: OrderItem, refunds: Sequence[OrderRefund]) -> ItemCharge:
    lines = [line for refund in refunds for line in refund.items if line.order_item_id == item.id]
    return ItemCharge(
        item,
        quantity=sum(line.quantity for line in lines) - item.quantity,
        net_minor=sum(line.subtotal_minor for line in lines) - item.subtotal_minor,
    )
