"""An order's returns as its buyer and its creator see them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from fanfold.core.database import fetch_one
from fanfold.order_returns.models import OrderReturn, OrderReturnStatus
from fanfold.order_returns.queries import load_order_returns
from fanfold.order_returns.schemas import (
    CreatorOrderReturn,
    CreatorOrderReturnList,
    FanOrderReturn,
    FanReturnOverview,
)
from fanfold.order_returns.withdrawal import count_returnable_units, find_refusal_reason
from fanfold.orders.models import Order, OrderStatus
from fanfold.orders.privacy import build_sale_filter
from fanfold.orders.views import build_formatted_address, build_item_previews
from fanfold.settings import get_settings


def fetch_return_overview(session: Session, buyer_id: UUID, order_id: UUID) -> FanReturnOverview:
    order = fetch_one(
        session,
        select(Order)
        .where(Order.id == order_id, Order.buyer_id == buyer_id)
        .options(selectinload(Order.items)),
    )
    returns = load_order_returns(session, order.id)
    returnable_items = []
    if find_refusal_reason(order) is None:
        returnable_items = build_item_previews(order, count_returnable_units(order, returns))
    return FanReturnOverview(
        returns=[_build_fan_return(order_return) for order_return in returns],
        can_withdraw=bool(returnable_items),
        is_cancellation=order.status is OrderStatus.PAID,
        returnable_items=returnable_items,
        return_deadline=order.return_deadline,
        warehouse_address=build_formatted_address(get_settings().company.warehouse_address),
    )


def fetch_creator_returns(
    session: Session, shop_id: UUID, order_id: UUID
) -> CreatorOrderReturnList:
    sale_id = fetch_one(
        session, select(Order.id).where(Order.id == order_id, build_sale_filter(shop_id))
    )
    returns = load_order_returns(session, sale_id)
    return CreatorOrderReturnList(items=[_build_creator_return(item) for item in returns])


def _build_fan_return(order_return: OrderReturn) -> FanOrderReturn:
    refund = order_return.order_refund
    return FanOrderReturn(
        id=order_return.id,
        status=order_return.status,
        items=build_item_previews(order_return.order, order_return.quantity_by_item_id),
        currency=order_return.order.currency,
        refund_minor=refund.total_minor if refund else None,
        rejection_reason=order_return.rejection_reason,
        created_at=order_return.created_at,
        resolved_at=order_return.resolved_at,
        can_print_label=order_return.status is OrderReturnStatus.REQUESTED,
    )


def _build_creator_return(order_return: OrderReturn) -> CreatorOrderReturn:
    return CreatorOrderReturn(
        id=order_return.id,
        status=order_return.status,
        items=build_item_previews(order_return.order, order_return.quantity_by_item_id),
        is_awaiting_forwarding=order_return.is_awaiting_forwarding,
        forwarding_tracking=order_return.forwarding_tracking,
        created_at=order_return.created_at,
        resolved_at=order_return.resolved_at,
    )
