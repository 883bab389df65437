"""Compares the counters with a recount from orders."""

import random
from collections import Counter
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from fanfold.analytics.models import DailyStat, SegmentStat
from fanfold.catalog.models import Product
from fanfold.core.money import Currency
from fanfold.orders.locks import lock_order
from fanfold.orders.models import Order, OrderRefundItem
from fanfold.orders.refunds import refund_items
from fanfold.orders.settlement import reverse_orders
from fanfold.shops.models import TrafficSource
from tests.factories.catalog import create_variant
from tests.factories.orders import build_order_item, create_paid_order
from tests.support.background import run_outbox

STEP_COUNT = 40
TIME_ZONE = "America/Chicago"
COUNTER_NAMES = ("revenue_minor", "order_count", "unit_count")


@pytest.fixture
def paid_orders(session, shop, time_machine):
    """The orders of a seeded history of sales, refunds and reversals, handled at random times."""
    generator = random.Random(1)
    shop.time_zone = TIME_ZONE
    variant_groups = [
        [create_variant(session, shop, currency=currency, stock=1000) for _ in range(2)]
        for currency in (Currency.EUR, Currency.JPY)
    ]
    order_ids = []
    for _ in range(STEP_COUNT):
        time_machine.shift(timedelta(hours=generator.randint(0, 16)))
        variants = generator.choice(variant_groups)
        order_ids.append(create_random_order(session, generator, variants).id)
        if generator.random() < 0.5:
            refund_or_reverse_order(
                session, generator, lock_order(session, generator.choice(order_ids))
            )
        if generator.random() < 0.5:
            run_outbox(session)
    run_outbox(session)
    return session.scalars(select(Order).options(selectinload(Order.items))).all()


def create_random_order(session, generator, variants):
    items = [
        build_order_item(
            session.get_one(Product, variant.product_id), variant, generator.randint(1, 3)
        )
        for variant in generator.choices(variants, k=generator.randint(1, 3))
    ]
    return create_paid_order(
        session,
        variants[0],
        quantity=sum(item.quantity for item in items),
        items=items,
        ship_to_country=generator.choice(["DE", "FR"]),
        traffic_source=generator.choice([TrafficSource.DIRECT, TrafficSource.TIKTOK]),
    )


def refund_or_reverse_order(session, generator, order):
    item = generator.choice(order.items)
    _, unit_count = calculate_net_sales(session, order, item)
    if generator.random() < 0.3:
        reverse_orders(session, order.payment_id)
    elif unit_count:
        refund_items(session, order, {item.id: generator.randint(1, unit_count)})


def calculate_net_sales(session, order, item):
    if order.reversed_at:
        return 0, 0
    refunds = session.scalars(select(OrderRefundItem).filter_by(order_item_id=item.id)).all()
    return (
        item.revenue_minor - sum(refund.revenue_minor for refund in refunds),
        item.quantity - sum(refund.quantity for refund in refunds),
    )


def recount_orders(session, orders, get_keys):
    totals = Counter()
    for order in orders:
        day = order.paid_at.astimezone(ZoneInfo(TIME_ZONE)).date()
        order_totals = Counter()
        for item in order.items:
            revenue_minor, unit_count = calculate_net_sales(session, order, item)
            for key in get_keys(day, order, item):
                order_totals[key, "revenue_minor"] += revenue_minor
                order_totals[key, "unit_count"] += unit_count
                order_totals[key, "order_count"] = min(order_totals[key, "unit_count"], 1)
        totals.update(order_totals)
    return totals


def read_counters(session, model, key_names):
    return Counter(
        {
            (tuple(getattr(stat, name) for name in key_names), counter): getattr(stat, counter)
            for stat in session.scalars(select(model))
            for counter in COUNTER_NAMES
        }
    )


def get_daily_keys(day, order, _item):
    return [(day, order.listing_currency)]


def get_segment_keys(day, order, item):
    monday = day - timedelta(days=day.weekday())
    return [
        (granularity, first_day, segment, order.listing_currency)
        for granularity, first_day in (("day", day), ("week", monday))
        for segment in (str(item.product_id), order.ship_to_country, order.traffic_source)
    ]


def test_counters_equal_a_recount_from_orders(session, paid_orders):
    daily_counters = read_counters(session, DailyStat, ["day", "currency"])
    segment_counters = read_counters(
        session, SegmentStat, ["granularity", "day", "segment", "currency"]
    )

    assert len(paid_orders) == 40
    assert daily_counters == recount_orders(session, paid_orders, get_daily_keys)
    assert segment_counters == recount_orders(session, paid_orders, get_segment_keys)
