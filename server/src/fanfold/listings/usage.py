"""How orders and inbound shipments restrict what a creator may do with a product.

The constants are SQL expressions for queries on Product.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product, Variant
from fanfold.fulfillment.models import InboundShipmentLine
from fanfold.fulfillment.warehouse_stock import IS_PREMIUM, USES_WAREHOUSE
from fanfold.orders.models import SOLD_OR_RESERVED_STATUSES, Order, OrderItem, OrderStatus

UNSHIPPED_STATUSES = (OrderStatus.PENDING_PAYMENT, OrderStatus.PAID)


def _has_variant(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Variant.product_id == Product.id, condition)


def _has_order_item(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(
        OrderItem.product_id == Product.id,
        OrderItem.order_id == Order.id,
        # Redundant, but lets PostgreSQL start from the index on shop and status.
        Order.shop_id == Product.shop_id,
        *conditions,
    )


# The first value of an ordered range is one index lookup. For EXISTS, PostgreSQL expects an early
# match and plans a sequential scan, which reads the whole table for a product without orders.
HAS_ORDERS = Product.id.is_not_distinct_from(
    select(OrderItem.product_id)
    .where(OrderItem.product_id >= Product.id)
    .order_by(OrderItem.product_id)
    .limit(1)
    .scalar_subquery()
)
CAN_DELETE = ~(HAS_ORDERS | _has_variant(InboundShipmentLine.variant_id == Variant.id))
# A return can put warehouse stock on a product that has become Basic. Only Premium sells it.
CAN_CHANGE_TIER = ~(
    (IS_PREMIUM & _has_variant(USES_WAREHOUSE))
    | _has_order_item(Order.status.in_(UNSHIPPED_STATUSES))
)
# A fan who bought "No. 17 of 200" was promised that size.
CAN_CHANGE_EDITION_SIZE = Product.edition_size.is_(None) | ~_has_order_item(
    Order.status.in_(SOLD_OR_RESERVED_STATUSES), OrderItem.edition_size.is_not(None)
)


def evaluate_condition(session: Session, product_id: UUID, condition: ColumnElement[bool]) -> bool:
    return session.scalars(select(condition).where(Product.id == product_id)).one()


def count_sold_or_reserved_units(session: Session, product_id: UUID) -> int:
    unit_count = session.scalar(
        select(func.sum(OrderItem.quantity))
        .join(Order)
        .where(OrderItem.product_id == product_id, Order.status.in_(SOLD_OR_RESERVED_STATUSES))
    )
    return unit_count or 0
