from datetime import UTC, datetime, timedelta
from functools import partial

from fanfold.analytics.sales import recount_order
from fanfold.core.database import create_session
from fanfold.core.live_updates import get_shop_room
from fanfold.core.money import Currency
from fanfold.orders.locks import lock_order
from fanfold.orders.refunds import refund_items
from fanfold.orders.settlement import reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.orders import (
    create_cancelled_order,
    create_delivered_order,
    create_paid_order,
    create_pending_order,
)
from tests.factories.shops import create_shop
from tests.support.background import run_outbox, run_task
from tests.support.concurrency import run_concurrently
from tests.support.live_updates import record_invalidations


def get_revenue_by_date(stats):
    return {day["date"]: day["revenueMinor"] for day in stats["dailySales"] if day["revenueMinor"]}


def get_sales_totals(stats):
    period = stats["currentPeriod"]
    return period["revenueMinor"], period["orderCount"], period["unitCount"]


def refund_one_unit(session, order):
    order = lock_order(session, order.id)
    refund_items(session, order, {order.items[0].id: 1})


def test_sale_counts_on_the_day_in_the_shops_time_zone(
    session, shop, variant, fetch_stats, time_machine
):
    shop.time_zone = "America/Chicago"
    time_machine.move_to(datetime(2027, 1, 1, 1, 50, tzinfo=UTC))

    create_paid_order(session, variant)

    assert get_revenue_by_date(fetch_stats()) == {"2026-12-31": 2000}


def test_revenue_is_shown_in_the_default_currency(session, shop, fetch_stats):
    for price_minor, currency in ((2000, Currency.EUR), (2200, Currency.USD)):
        variant = create_variant(session, shop, price_minor=price_minor, currency=currency)
        create_paid_order(session, variant)

    stats = fetch_stats()

    assert (stats["currency"], stats["currentPeriod"]["revenueMinor"]) == ("EUR", 4000)


def test_revenue_follows_a_changed_default_currency(session, shop, variant, fetch_stats):
    create_paid_order(session, variant)
    run_outbox(session)

    shop.default_currency = Currency.JPY

    assert fetch_stats()["currentPeriod"]["revenueMinor"] == 3200


def test_unpaid_order_does_not_count(session, variant, fetch_stats):
    create_pending_order(session, variant)

    assert get_sales_totals(fetch_stats()) == (0, 0, 0)


def test_sale_of_another_shop_does_not_count(session, fetch_stats):
    create_paid_order(session, create_variant(session, create_shop(session)))

    stats = fetch_stats()

    assert (get_sales_totals(stats), stats["countries"]) == ((0, 0, 0), [])


def test_refund_lowers_the_day_of_payment(session, variant, fetch_stats, time_machine):
    order = create_delivered_order(session, variant, quantity=3)
    run_outbox(session)
    time_machine.shift(timedelta(days=2))

    refund_one_unit(session, order)

    assert get_revenue_by_date(fetch_stats()) == {"2027-01-20": 4000}


def test_refund_lowers_the_same_day_after_a_time_zone_change(session, shop, variant, fetch_stats):
    order = create_delivered_order(session, variant, quantity=3)
    run_outbox(session)
    shop.time_zone = "Pacific/Auckland"

    refund_one_unit(session, order)

    assert get_revenue_by_date(fetch_stats()) == {"2027-01-20": 4000}


def test_cancelled_order_does_not_count(session, variant, fetch_stats):
    create_cancelled_order(session, variant)

    stats = fetch_stats()

    assert (get_sales_totals(stats), stats["topProducts"]) == ((0, 0, 0), [])


def test_reversal_removes_only_what_was_not_refunded(session, variant, fetch_stats):
    order = create_delivered_order(session, variant, quantity=3)
    refund_one_unit(session, order)
    run_outbox(session)

    reverse_orders(session, order.payment_id)

    assert get_sales_totals(fetch_stats()) == (0, 0, 0)


def test_concurrent_recounts_apply_a_refund_once(session, variant, fetch_stats):
    order = create_delivered_order(session, variant, quantity=3)
    run_outbox(session)
    refund_one_unit(session, order)
    recount = partial(recount_order, order_id=order.id)

    run_concurrently(session, [lambda: run_task(create_session(), recount)] * 3)

    assert get_sales_totals(fetch_stats()) == (4000, 1, 2)


def test_counting_a_sale_invalidates_the_statistics(session, shop, variant):
    create_paid_order(session, variant)

    with record_invalidations() as invalidations:
        run_outbox(session)

    assert (get_shop_room(shop.id), "stats") in invalidations
