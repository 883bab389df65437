from datetime import UTC, datetime, timedelta
from functools import partial

from sqlalchemy import select

from fanfold.analytics.models import ShopVisit
from fanfold.analytics.tasks import delete_expired_visits
from fanfold.settings import RateLimitSettings
from tests.factories.shops import create_shop
from tests.support.background import run_task
from tests.support.concurrency import run_concurrently


def record_view(client, slug, visitor_id="phone"):
    return client.post(f"/shops/{slug}/views", json={"visitorId": visitor_id})


def test_each_visitor_counts_once_a_day(shop, guest_client, fetch_stats):
    for visitor_id in ("first", "second", "first"):
        record_view(guest_client, shop.slug, visitor_id)

    assert fetch_stats()["currentPeriod"]["viewCount"] == 2


def test_visitor_counts_again_after_the_shops_midnight(
    shop, guest_client, fetch_stats, time_machine
):
    record_view(guest_client, shop.slug)

    time_machine.move_to(datetime(2027, 1, 20, 23, 5, tzinfo=UTC))
    record_view(guest_client, shop.slug)

    assert fetch_stats()["currentPeriod"]["viewCount"] == 2


def test_visitor_counts_for_each_shop(session, shop, guest_client, fetch_stats):
    record_view(guest_client, create_shop(session).slug)
    record_view(guest_client, shop.slug)

    assert fetch_stats()["currentPeriod"]["viewCount"] == 1


def test_guest_who_signs_in_counts_once(shop, guest_client, fan_client, fetch_stats):
    record_view(guest_client, shop.slug)
    record_view(fan_client, shop.slug)

    assert fetch_stats()["currentPeriod"]["viewCount"] == 1


def test_account_on_two_devices_counts_once(shop, fan_client, fetch_stats):
    record_view(fan_client, shop.slug, "phone")
    record_view(fan_client, shop.slug, "tablet")

    assert fetch_stats()["currentPeriod"]["viewCount"] == 1


def test_owner_does_not_count(shop, creator_client, fetch_stats):
    assert record_view(creator_client, shop.slug).status_code == 204

    assert fetch_stats()["currentPeriod"]["viewCount"] == 0


def test_concurrent_views_count_each_visitor_once(session, shop, guest_client, fetch_stats):
    visitor_ids = ["first", "second", "third"] * 2

    responses = run_concurrently(
        session, [partial(record_view, guest_client, shop.slug, item) for item in visitor_ids]
    )

    assert {response.status_code for response in responses} == {204}
    assert fetch_stats()["currentPeriod"]["viewCount"] == 3


def test_unknown_ref_counts_as_direct(shop, guest_client, fetch_stats):
    guest_client.post(f"/shops/{shop.slug}/views", json={"visitorId": "phone", "ref": "poster"})

    assert [source["trafficSource"] for source in fetch_stats()["trafficSources"]] == ["direct"]


def test_view_of_an_unknown_shop_is_not_found(guest_client):
    assert record_view(guest_client, "no-such-shop").status_code == 404


def test_views_are_rate_limited(shop, guest_client, override_settings):
    override_settings(rate_limits=RateLimitSettings(views="1/hour"))

    responses = [record_view(guest_client, shop.slug) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 429]


def test_visits_are_deleted_after_two_days(session, shop, guest_client, time_machine):
    record_view(guest_client, shop.slug)
    time_machine.shift(timedelta(days=3))
    record_view(guest_client, shop.slug)

    run_task(session, delete_expired_visits)

    assert [visit.created_at.day for visit in session.scalars(select(ShopVisit))] == [23]
