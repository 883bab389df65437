"""Row locks on orders. A locked order has its items loaded."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.orm import Session, joinedload

from fanfold.core.database import select_for_update
from fanfold.core.errors import NotFoundError
from fanfold.orders.models import Order

LOCKED_ORDERS = select_for_update(Order).order_by(Order.number).options(joinedload(Order.items))
LOCKED_PAYMENT_ORDERS = LOCKED_ORDERS.where(Order.payment_id == bindparam("payment_id"))


def lock_orders(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Order]:
    return session.scalars(LOCKED_ORDERS.where(*conditions)).unique().all()


def lock_payment_orders(session: Session, payment_id: UUID) -> Sequence[Order]:
    return session.scalars(LOCKED_PAYMENT_ORDERS, {"payment_id": payment_id}).unique().all()


def lock_order(session: Session, order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    """Lock the order, or raise NotFoundError unless it meets `conditions`."""
    orders = lock_orders(session, Order.id == order_id, *conditions)
    if not orders:
        raise NotFoundError
    return orders[0]
