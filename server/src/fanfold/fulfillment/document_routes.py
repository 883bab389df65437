from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from flask import Blueprint, Response
from pydantic import Field
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, joinedload, selectinload, undefer

from fanfold.auth.access import require_role
from fanfold.auth.models import Role
from fanfold.catalog.models import Tier
from fanfold.core.api import api_route
from fanfold.core.database import fetch_one
from fanfold.core.errors import NotFoundError
from fanfold.core.schemas import RequestSchema
from fanfold.fulfillment.shipping_documents import (
    AddressUnavailableError,
    ShippingDocumentType,
    build_shipping_documents,
)
from fanfold.integrations.pdf.renderer import render_pdf
from fanfold.integrations.pdf.responses import build_pdf_response
from fanfold.integrations.pdf.sections import Notice, Section
from fanfold.orders.models import ACTIVE_STATUSES, Order, OrderItem, OrderStatus
from fanfold.orders.privacy import can_creator_see_address
from fanfold.shops.access import require_own_shop

# Bounds the time and memory of a request, since Typst lays out the whole file at once.
MAX_ORDERS_PER_FILE = 100
ORDER_STATEMENT = select(Order).options(
    undefer(Order.shipping_address),
    joinedload(Order.shop),
    selectinload(Order.items).joinedload(OrderItem.edition_numbers),
)

blueprint = Blueprint("shipping_documents", __name__)


class ShippingDocumentQuery(RequestSchema):
    type: Annotated[
        ShippingDocumentType | None, Field(description="Omit it for all of a parcel's documents.")
    ] = None


@api_route(blueprint, "GET", "/me/shop/orders/<uuid:order_id>/documents")
def download_order_documents(
    session: Session, order_id: UUID, query: ShippingDocumentQuery
) -> Response:
    """Return a PDF of a Basic order's documents, while its creator may see the address."""
    shop = require_own_shop(session)
    order = fetch_one(
        session, ORDER_STATEMENT.where(Order.id == order_id, Order.shop_id == shop.id)
    )
    if not can_creator_see_address(order):
        raise AddressUnavailableError
    return _render_order(order, query)


@api_route(blueprint, "GET", "/me/shop/orders/documents")
def download_open_order_documents(session: Session, query: ShippingDocumentQuery) -> Response:
    """Return one PDF of the documents of the shop's open Basic orders, oldest first."""
    shop = require_own_shop(session)
    return _render_open_orders(session, query, Order.shop_id == shop.id, Order.tier == Tier.BASIC)


@api_route(blueprint, "GET", "/staff/orders/<uuid:order_id>/documents")
def download_staff_order_documents(
    session: Session, order_id: UUID, query: ShippingDocumentQuery
) -> Response:
    """Return a PDF of a Premium order's documents."""
    require_role(session, Role.STAFF)
    statement = ORDER_STATEMENT.where(
        Order.id == order_id, Order.tier == Tier.PREMIUM, Order.status.in_(ACTIVE_STATUSES)
    )
    return _render_order(fetch_one(session, statement), query)


@api_route(blueprint, "GET", "/staff/orders/documents")
def download_staff_open_order_documents(session: Session, query: ShippingDocumentQuery) -> Response:
    """Return one PDF of the documents of all open Premium orders, oldest first."""
    require_role(session, Role.STAFF)
    return _render_open_orders(session, query, Order.tier == Tier.PREMIUM)


def _render_order(order: Order, query: ShippingDocumentQuery) -> Response:
    documents = _build_documents([order], query)
    if not documents:
        raise NotFoundError("This parcel doesn't need a customs declaration.")
    content = render_pdf(f"Order #{order.number}", documents)
    return build_pdf_response(content, f"order-{order.number}.pdf")


def _render_open_orders(
    session: Session, query: ShippingDocumentQuery, *conditions: ColumnElement[bool]
) -> Response:
    statement = ORDER_STATEMENT.where(Order.status == OrderStatus.PAID, *conditions)
    if query.type is ShippingDocumentType.CUSTOMS_DECLARATION:
        statement = statement.where(Order.crosses_customs_border)
    orders = session.scalars(statement.order_by(Order.number).limit(MAX_ORDERS_PER_FILE + 1)).all()
    if not orders:
        raise NotFoundError("No open order needs these documents.")

    documents = _build_documents(orders[:MAX_ORDERS_PER_FILE], query)
    if len(orders) > MAX_ORDERS_PER_FILE:
        documents.insert(0, _build_limit_notice())
    return build_pdf_response(render_pdf("Open orders", documents), "open-orders.pdf")


def _build_documents(orders: Sequence[Order], query: ShippingDocumentQuery) -> list[Section]:
    types = [query.type] if query.type else list(ShippingDocumentType)
    return [document for order in orders for document in build_shipping_documents(order, types)]


def _build_limit_notice() -> Notice:
    return Notice(
        heading="More orders are waiting",
        text=f"This file holds the {MAX_ORDERS_PER_FILE} oldest open orders. "
        "Mark them as shipped, then print again for the next ones.",
    )
