"""Authorizes changes to an order. Its shipper is the creator for Basic and staff for Premium."""

from typing import NoReturn
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.access import CurrentUser
from fanfold.auth.models import Role
from fanfold.catalog.models import Tier
from fanfold.core.errors import ForbiddenError, NotFoundError
from fanfold.orders.locks import lock_order
from fanfold.orders.models import CancellationSource, Order
from fanfold.orders.privacy import SALE_STATUSES
from fanfold.shops.models import Shop


def lock_order_as_shipper(session: Session, user: CurrentUser, order_id: UUID) -> Order:
    order = lock_order(session, order_id, Order.status.in_(SALE_STATUSES))
    if not _is_shipper(session, user, order):
        _deny_access(session, user, order)
    return order


def authorize_cancellation(session: Session, user: CurrentUser, order: Order) -> CancellationSource:
    """Return the capacity in which `user` cancels the order."""
    if order.status in SALE_STATUSES and _is_shipper(session, user, order):
        return CancellationSource.CREATOR if order.tier is Tier.BASIC else CancellationSource.STAFF
    if order.buyer_id != user.id:
        _deny_access(session, user, order)
    return CancellationSource.BUYER


def _is_shipper(session: Session, user: CurrentUser, order: Order) -> bool:
    if order.tier is Tier.PREMIUM:
        return Role.STAFF in user.roles
    return _is_shop_owner(session, user, order)


def _deny_access(session: Session, user: CurrentUser, order: Order) -> NoReturn:
    if order.status in SALE_STATUSES and _is_shop_owner(session, user, order):
        raise ForbiddenError("Fanfold handles Premium orders for you.")
    raise NotFoundError


def _is_shop_owner(session: Session, user: CurrentUser, order: Order) -> bool:
    return session.scalar(select(Shop.owner_id).where(Shop.id == order.shop_id)) == user.id
