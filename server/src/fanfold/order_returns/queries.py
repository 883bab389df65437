"""Loads returns with their items, refund, order and shop."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, contains_eager, joinedload, selectinload

from fanfold.core.database import fetch_one
from fanfold.order_returns.models import OrderReturn
from fanfold.orders.locks import lock_order
from fanfold.orders.models import Order


def select_returns(*conditions: ColumnElement[bool]) -> Select[OrderReturn]:
    """`conditions` may refer to OrderReturn and Order."""
    return (
        select(OrderReturn)
        .join(OrderReturn.order)
        .where(*conditions)
        .options(
            selectinload(OrderReturn.items),
            joinedload(OrderReturn.order_refund),
            contains_eager(OrderReturn.order).options(
                joinedload(Order.shop), selectinload(Order.items)
            ),
        )
    )


def load_return(session: Session, return_id: UUID, *conditions: ColumnElement[bool]) -> OrderReturn:
    return fetch_one(session, select_returns(OrderReturn.id == return_id, *conditions))


def load_order_returns(session: Session, order_id: UUID) -> Sequence[OrderReturn]:
    return session.scalars(
        select_returns(OrderReturn.order_id == order_id).order_by(OrderReturn.created_at)
    ).all()


def lock_return(session: Session, return_id: UUID) -> OrderReturn:
    """Lock the return's order, and then read the return."""
    order_id = fetch_one(session, select(OrderReturn.order_id).where(OrderReturn.id == return_id))
    lock_order(session, order_id)
    return load_return(session, return_id)
