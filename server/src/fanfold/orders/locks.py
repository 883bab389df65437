"""Row locks on orders. A locked order has its items loaded."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session, selectinload

from fanfold.core.database import select_for_update
from fanfold.core.errors import NotFoundError
from fanfold.orders.models import Order


def lock_orders(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Order]:
    return session.scalars(
        select_for_update(Order)
        .where(*conditions)
        .order_by(Order.number)
        .options(selectinload(Order.items))
    ).all()


def lock_order(session: Session, order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    """Lock the order, or raise NotFoundError unless it meets `conditions`."""
    orders = lock_orders(session, Order.id == order_id, *conditions)
    if not orders:
        raise NotFoundError
    return orders[0]
