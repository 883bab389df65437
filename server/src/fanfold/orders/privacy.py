"""What a creator may see of an order."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement

from fanfold.catalog.models import Tier
from fanfold.core.clock import get_current_time
from fanfold.orders.models import ACTIVE_STATUSES, Order, OrderStatus

ADDRESS_ACCESS_DAYS = 60
# The statuses of orders that were paid. Creators and staff see no other orders.
SALE_STATUSES = (*ACTIVE_STATUSES, OrderStatus.CANCELLED)


def build_sale_filter(shop_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Return the condition for the orders that the shop's owner may see."""
    return (Order.shop_id == shop_id) & Order.status.in_(SALE_STATUSES)


def can_creator_see_address(order: Order) -> bool:
    """Return whether the shop's owner may see the buyer's address and the tracking number now."""
    if order.tier is not Tier.BASIC:
        return False
    if order.delivered_at is not None:
        return (get_current_time() - order.delivered_at).days <= ADDRESS_ACCESS_DAYS
    return order.status in (OrderStatus.PAID, OrderStatus.SHIPPED)
