"""What a creator may see of an order."""

from fanfold.catalog.models import Tier
from fanfold.core.clock import get_current_time
from fanfold.orders.models import Order, OrderStatus

ADDRESS_ACCESS_DAYS = 60
# The statuses of orders that were paid. Creators and staff see no other orders.
SALE_STATUSES = (
    OrderStatus.PAID,
    OrderStatus.SHIPPED,
    OrderStatus.DELIVERED,
    OrderStatus.CANCELLED,
)


def can_creator_see_address(order: Order) -> bool:
    """Return whether the shop's owner may see the buyer's address and the tracking number now."""
    if order.tier is not Tier.BASIC:
        return False
    if order.delivered_at is not None:
        return (get_current_time() - order.delivered_at).days <= ADDRESS_ACCESS_DAYS
    return order.status in (OrderStatus.PAID, OrderStatus.SHIPPED)
