"""Keeps the sales counters equal to the orders."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fanfold.analytics.models import (
    CountedOrderItem,
    DailyStat,
    Dimension,
    Granularity,
    SegmentStat,
)
from fanfold.analytics.periods import get_shop_day, get_week_start
from fanfold.core.counters import increment_counters
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.orders.locks import lock_order
from fanfold.orders.models import Order, OrderItem, OrderRefundItem
from fanfold.shops.models import Shop


@dataclass(frozen=True)
class ItemSales:
    revenue_minor: int = 0
    unit_count: int = 0


@dataclass(frozen=True)
class ItemChange:
    product_id: UUID
    counted: ItemSales
    current: ItemSales


def recount_order(session: Session, order_id: UUID) -> None:
    """Add the difference between a paid order's net sales and what is already counted of it.

    The result does not depend on how often, or in which order, the order's events are handled.
    """
    order = lock_order(session, order_id)
    counted_by_item_id = _fetch_counted_items(session, order) or _add_counted_items(session, order)
    current_by_item_id = _fetch_net_sales(session, order)
    changes = [
        _update_counted_item(item, counted_by_item_id[item.id], current_by_item_id[item.id])
        for item in order.items
    ]
    day = counted_by_item_id[order.items[0].id].day
    _increment_sales_counters(session, order, day, changes)
    invalidate_resources(session, [get_shop_room(order.shop_id)], ["stats"])


def _fetch_counted_items(session: Session, order: Order) -> dict[UUID, CountedOrderItem]:
    statement = select(CountedOrderItem).join(OrderItem).where(OrderItem.order_id == order.id)
    return {item.order_item_id: item for item in session.scalars(statement)}


def _add_counted_items(session: Session, order: Order) -> dict[UUID, CountedOrderItem]:
    if order.paid_at is None:
        raise ValueError(f"order {order.id} must be paid, got status {order.status}")
    day = get_shop_day(session.get_one(Shop, order.shop_id), order.paid_at)
    counted_by_item_id = {
        item.id: CountedOrderItem(order_item_id=item.id, day=day, revenue_minor=0, unit_count=0)
        for item in order.items
    }
    session.add_all(counted_by_item_id.values())
    return counted_by_item_id


def _fetch_net_sales(session: Session, order: Order) -> dict[UUID, ItemSales]:
    if order.reversed_at is not None:
        return {item.id: ItemSales() for item in order.items}
    rows = session.execute(
        select(
            OrderItem.id,
            OrderItem.revenue_minor - func.coalesce(func.sum(OrderRefundItem.revenue_minor), 0),
            OrderItem.quantity - func.coalesce(func.sum(OrderRefundItem.quantity), 0),
        )
        .outerjoin_from(OrderItem, OrderRefundItem)
        .where(OrderItem.order_id == order.id)
        .group_by(OrderItem.id)
    )
    return {
        item_id: ItemSales(int(revenue_minor), unit_count)
        for item_id, revenue_minor, unit_count in rows
    }


def _update_counted_item(
    item: OrderItem, counted_item: CountedOrderItem, current: ItemSales
) -> ItemChange:
    counted = ItemSales(counted_item.revenue_minor, counted_item.unit_count)
    counted_item.revenue_minor = current.revenue_minor
    counted_item.unit_count = current.unit_count
    return ItemChange(item.product_id, counted, current)


def _increment_sales_counters(
    session: Session, order: Order, day: date, changes: list[ItemChange]
) -> None:
    shared_key = {"shop_id": order.shop_id, "currency": order.listing_currency}
    daily_row = {**shared_key, "day": day, **_calculate_increments(changes)}
    increment_counters(session, DailyStat, [daily_row])

    first_day_by_granularity = {Granularity.DAY: day, Granularity.WEEK: get_week_start(day)}
    segment_rows = [
        {
            **shared_key,
            "granularity": granularity,
            "day": first_day,
            "dimension": dimension,
            "segment": segment,
            **_calculate_increments(segment_changes),
        }
        for (dimension, segment), segment_changes in _group_by_segment(order, changes).items()
        for granularity, first_day in first_day_by_granularity.items()
    ]
    increment_counters(session, SegmentStat, segment_rows)


def _group_by_segment(
    order: Order, changes: list[ItemChange]
) -> dict[tuple[Dimension, str], list[ItemChange]]:
    changes_by_segment = {
        (Dimension.COUNTRY, order.ship_to_country): changes,
        (Dimension.TRAFFIC_SOURCE, order.traffic_source.value): changes,
    }
    for change in changes:
        product_segment = (Dimension.PRODUCT, str(change.product_id))
        changes_by_segment.setdefault(product_segment, []).append(change)
    return changes_by_segment


def _calculate_increments(changes: list[ItemChange]) -> dict[str, int]:
    counted = _sum_items([change.counted for change in changes])
    current = _sum_items([change.current for change in changes])
    return {name: current[name] - counted[name] for name in current}


def _sum_items(items: list[ItemSales]) -> dict[str, int]:
    """Return the values of SalesCounters for items of one order."""
    unit_count = sum(item.unit_count for item in items)
    return {
        "revenue_minor": sum(item.revenue_minor for item in items),
        "order_count": 1 if unit_count else 0,
        "unit_count": unit_count,
    }
