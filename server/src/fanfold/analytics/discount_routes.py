"""Lists a shop's discount codes with the revenue of their orders."""

from collections import Counter
from uuid import UUID

from flask import Blueprint
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.core.api import api_route
from fanfold.core.money import Currency, convert_amount
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.discounts.models import DiscountCode
from fanfold.discounts.schemas import DiscountCodeDetails
from fanfold.integrations.services import get_services
from fanfold.orders.models import Order, OrderRefund
from fanfold.shops.access import require_own_shop

NEWEST_FIRST = Keyset(DiscountCode.created_at, DiscountCode.id)

blueprint = Blueprint("discount_list", __name__)


class DiscountCodeWithRevenue(DiscountCodeDetails):
    # Items sold, less discounts and refunds, in the shop's default currency at the current rate.
    revenue_minor: int
    currency: Currency


@api_route(blueprint, "GET", "/discount-codes")
def list_discount_codes(session: Session, query: PageQuery) -> Page[DiscountCodeWithRevenue]:
    """List the caller's codes with their uses and revenue, newest first."""
    shop = require_own_shop(session)
    codes, next_cursor = NEWEST_FIRST.fetch_entities(
        session, select(DiscountCode).where(DiscountCode.shop_id == shop.id), query
    )
    revenue_by_code_id = _sum_revenue(session, [code.id for code in codes], shop.default_currency)
    items = [
        DiscountCodeWithRevenue(
            **dict(DiscountCodeDetails.model_validate(code)),
            revenue_minor=revenue_by_code_id[code.id],
            currency=shop.default_currency,
        )
        for code in codes
    ]
    return Page[DiscountCodeWithRevenue](items=items, next_cursor=next_cursor)


def _sum_revenue(
    session: Session, code_ids: list[UUID], currency: Currency
) -> Counter[UUID | None]:
    refunded_minor = (
        select(func.coalesce(func.sum(OrderRefund.revenue_minor), 0))
        .where(OrderRefund.order_id == Order.id)
        .scalar_subquery()
    )
    rows = session.execute(
        select(
            Order.discount_code_id,
            Order.listing_currency,
            func.sum(Order.revenue_minor - refunded_minor),
        )
        .where(
            Order.discount_code_id.in_(code_ids),
            Order.paid_at.is_not(None),
            Order.reversed_at.is_(None),
        )
        .group_by(Order.discount_code_id, Order.listing_currency)
    )
    revenue_by_code_id: Counter[UUID | None] = Counter()
    for code_id, listing_currency, revenue_minor in rows:
        fx_rate = get_services().rate_provider.get_exchange_rate(listing_currency, currency)
        revenue_by_code_id[code_id] += convert_amount(
            revenue_minor, listing_currency, currency, fx_rate
        )
    return revenue_by_code_id
