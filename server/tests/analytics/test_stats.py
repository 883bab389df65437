from datetime import UTC, datetime, timedelta

import pytest

from fanfold.core.money import Currency
from fanfold.shops.models import TrafficSource
from tests.factories.catalog import create_variant
from tests.factories.messaging import create_message, create_thread
from tests.factories.orders import create_paid_order
from tests.support.background import run_outbox
from tests.support.database import record_queries


def record_views(client, shop, traffic_source, view_count):
    for index in range(view_count):
        body = {"visitorId": f"{traffic_source}-{index}", "ref": traffic_source}
        client.post(f"/shops/{shop.slug}/views", json=body)


@pytest.mark.parametrize(
    ("days", "expected_first_date"), [(7, "2027-01-14"), (30, "2026-12-22"), (90, "2026-10-23")]
)
def test_series_has_every_day_of_the_period(fetch_stats, days, expected_first_date):
    dates = [day["date"] for day in fetch_stats(days)["dailySales"]]

    assert (len(dates), dates[0], dates[-1]) == (days, expected_first_date, "2027-01-20")


@pytest.mark.parametrize("days", ["0", "8", "-7", "week"])
def test_other_periods_are_refused(creator_client, days):
    response = creator_client.get(f"/stats?days={days}")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["days"])


def test_previous_period_ends_the_day_before_the_current_one(
    session, shop, variant, guest_client, fetch_stats, time_machine
):
    create_paid_order(session, variant, quantity=2)
    record_views(guest_client, shop, "direct", 4)
    create_message(session, create_thread(session, shop))

    time_machine.shift(timedelta(days=7))

    assert fetch_stats(7)["previousPeriod"] == {
        "firstDate": "2027-01-14",
        "lastDate": "2027-01-20",
        "revenueMinor": 4000,
        "orderCount": 1,
        "unitCount": 2,
        "viewCount": 4,
        "conversionRate": 0.25,
        "messageCount": 1,
    }


def test_conversion_is_null_without_views(session, variant, fetch_stats):
    create_paid_order(session, variant)

    assert fetch_stats()["currentPeriod"]["conversionRate"] is None


def test_only_received_messages_count(session, shop, fetch_stats):
    thread = create_thread(session, shop)
    create_message(session, thread)
    create_message(session, thread)
    create_message(session, thread, sender_id=shop.owner_id)

    assert fetch_stats()["currentPeriod"]["messageCount"] == 2


def test_products_are_ranked_by_converted_revenue(session, shop, fetch_stats):
    mug = create_variant(session, shop, title="Mug", price_minor=3200, currency=Currency.JPY)
    create_paid_order(session, mug)
    create_paid_order(session, create_variant(session, shop, title="Cap", price_minor=2500))

    products = fetch_stats()["topProducts"]

    assert [(item["title"], item["revenueMinor"]) for item in products] == [
        ("Cap", 2500),
        ("Mug", 2000),
    ]


def test_countries_are_ranked_by_revenue(session, variant, fetch_stats):
    for country in ("DE", "JP", "JP"):
        create_paid_order(session, variant, ship_to_country=country)

    assert fetch_stats()["countries"] == [
        {"country": "JP", "countryName": "Japan", "orderCount": 2, "revenueMinor": 4000},
        {"country": "DE", "countryName": "Germany", "orderCount": 1, "revenueMinor": 2000},
    ]


def test_traffic_sources_have_views_orders_and_revenue(
    session, shop, variant, guest_client, fetch_stats
):
    record_views(guest_client, shop, "instagram", 3)
    record_views(guest_client, shop, "tiktok", 2)
    create_paid_order(session, variant, traffic_source=TrafficSource.TIKTOK)

    assert fetch_stats()["trafficSources"] == [
        {"trafficSource": "tiktok", "viewCount": 2, "orderCount": 1, "revenueMinor": 2000},
        {"trafficSource": "instagram", "viewCount": 3, "orderCount": 0, "revenueMinor": 0},
    ]


def test_segments_cover_exactly_the_period_on_every_weekday(
    session, variant, fetch_stats, time_machine
):
    order_counts = []
    for day in range(1, 15):
        time_machine.move_to(datetime(2027, 2, day, 12, tzinfo=UTC))
        create_paid_order(session, variant)
        order_counts.append(fetch_stats(7)["countries"][0]["orderCount"])

    assert order_counts == [1, 2, 3, 4, 5, 6, 7, 7, 7, 7, 7, 7, 7, 7]


@pytest.fixture
def stats_statements(session, shop, creator_client):
    """The SQL of one request for the statistics of a shop with three orders."""
    for _ in range(3):
        create_paid_order(session, create_variant(session, shop, stock=2))
    run_outbox(session)
    with record_queries() as statements:
        creator_client.get("/stats?days=90")
    return statements


def test_stats_use_a_constant_number_of_queries(stats_statements):
    assert len(stats_statements) == 8


def test_stats_do_not_read_the_orders_table(stats_statements):
    assert [statement for statement in stats_statements if "orders" in statement] == []
