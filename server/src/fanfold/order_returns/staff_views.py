"""Returns as warehouse staff see them."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.core.pagination import Keyset
from fanfold.order_returns.models import IS_RETURN_REQUESTED, OrderReturn, OrderReturnStatus
from fanfold.order_returns.queries import load_return, select_returns
from fanfold.order_returns.schemas import (
    StaffOrderReturn,
    StaffOrderReturnPage,
    StaffOrderReturnSummary,
    StaffReturnFilter,
    StaffReturnQuery,
)
from fanfold.orders.refunds import calculate_refund
from fanfold.orders.search import build_number_filter
from fanfold.orders.views import build_formatted_address, build_item_previews

IS_AWAITING_FORWARDING = OrderReturn.is_awaiting_forwarding.expression
OLDEST_FIRST = Keyset(OrderReturn.created_at, OrderReturn.id, is_descending=False)
NEWEST_FIRST = Keyset(OrderReturn.created_at, OrderReturn.id)
CONDITION_AND_KEYSET_BY_FILTER = {
    StaffReturnFilter.REQUESTED: (IS_RETURN_REQUESTED, OLDEST_FIRST),
    StaffReturnFilter.AWAITING_FORWARDING: (IS_AWAITING_FORWARDING, OLDEST_FIRST),
    StaffReturnFilter.REFUNDED: (OrderReturn.status == OrderReturnStatus.REFUNDED, NEWEST_FIRST),
    StaffReturnFilter.REJECTED: (OrderReturn.status == OrderReturnStatus.REJECTED, NEWEST_FIRST),
}


def fetch_staff_returns(session: Session, query: StaffReturnQuery) -> StaffOrderReturnPage:
    condition, keyset = CONDITION_AND_KEYSET_BY_FILTER[query.status]
    statement = select_returns(build_number_filter(query.search) if query.search else condition)
    returns, next_cursor = keyset.fetch_entities(session, statement, query)
    requested_count, awaiting_forwarding_count = session.execute(
        select(
            func.count().filter(IS_RETURN_REQUESTED), func.count().filter(IS_AWAITING_FORWARDING)
        ).where(IS_RETURN_REQUESTED | IS_AWAITING_FORWARDING)
    ).one()
    return StaffOrderReturnPage(
        items=[_build_summary(order_return) for order_return in returns],
        next_cursor=next_cursor,
        requested_count=requested_count,
        awaiting_forwarding_count=awaiting_forwarding_count,
    )


def fetch_staff_return(session: Session, return_id: UUID) -> StaffOrderReturn:
    order_return = load_return(session, return_id)
    order = order_return.order
    is_open = order_return.status is OrderReturnStatus.REQUESTED
    can_refund = is_open and order.reversed_at is None
    refund = order_return.order_refund
    if can_refund:
        refund = calculate_refund(session, order, order_return.quantity_by_item_id)
    forwarding_address = None
    if order_return.is_awaiting_forwarding:
        forwarding_address = build_formatted_address(order.shop.return_address)
    return StaffOrderReturn(
        **dict(_build_summary(order_return)),
        currency=order.currency,
        refund_minor=refund.total_minor if refund else None,
        rejection_reason=order_return.rejection_reason,
        is_payment_reversed=order.reversed_at is not None,
        forwarding_address=forwarding_address,
        forwarding_tracking=order_return.forwarding_tracking,
        resolved_at=order_return.resolved_at,
        can_refund=can_refund,
        can_reject=is_open,
    )


def _build_summary(order_return: OrderReturn) -> StaffOrderReturnSummary:
    order = order_return.order
    return StaffOrderReturnSummary(
        id=order_return.id,
        order_number=order.number,
        shop_name=order.shop.display_name,
        tier=order.tier,
        status=order_return.status,
        is_awaiting_forwarding=order_return.is_awaiting_forwarding,
        items=build_item_previews(order, order_return.quantity_by_item_id),
        created_at=order_return.created_at,
    )
