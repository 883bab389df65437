from datetime import timedelta

from fanfold.catalog.models import ProductStatus, Tier, Variant
from fanfold.core.clock import get_current_time
from tests.factories.catalog import create_product, create_variant
from tests.factories.messaging import create_message, create_thread
from tests.factories.orders import create_paid_order, create_pending_order, create_shipped_order
from tests.factories.shops import create_shop
from tests.support.background import run_outbox
from tests.support.database import record_queries


def test_new_shop_has_an_open_checklist(session, creator_client):
    create_paid_order(session, create_variant(session, create_shop(session)))
    run_outbox(session)

    dashboard = creator_client.get("/dashboard").json

    assert dashboard["hasProducts"] is False
    assert dashboard["checklist"] == {
        "hasPublishedProduct": False,
        "hasSharedLink": False,
        "hasSale": False,
    }


def test_draft_does_not_complete_the_product_step(session, shop, creator_client):
    create_product(session, shop, status=ProductStatus.DRAFT)

    dashboard = creator_client.get("/dashboard").json

    assert dashboard["hasProducts"] is True
    assert dashboard["checklist"]["hasPublishedProduct"] is False


def test_first_sale_completes_the_product_and_sale_steps(session, variant, creator_client):
    create_paid_order(session, variant)
    run_outbox(session)

    checklist = creator_client.get("/dashboard").json["checklist"]

    assert checklist == {"hasPublishedProduct": True, "hasSharedLink": False, "hasSale": True}


def test_sharing_the_link_can_be_recorded_repeatedly(creator_client):
    creator_client.post("/dashboard/link-shared")

    assert creator_client.post("/dashboard/link-shared").status_code == 204
    assert creator_client.get("/dashboard").json["checklist"]["hasSharedLink"] is True


def test_revenue_tiles_cover_today_and_30_days(session, variant, creator_client, time_machine):
    create_paid_order(session, variant, quantity=4)
    time_machine.shift(timedelta(days=1))
    create_paid_order(session, variant, quantity=2)
    time_machine.shift(timedelta(days=29))
    create_paid_order(session, variant, quantity=1)
    run_outbox(session)

    dashboard = creator_client.get("/dashboard").json

    assert (dashboard["revenueTodayMinor"], dashboard["periodRevenueMinor"]) == (2000, 6000)


def test_open_orders_are_paid_and_not_shipped(session, variant, creator_client):
    create_pending_order(session, variant)
    create_paid_order(session, variant)
    create_shipped_order(session, variant)
    create_paid_order(session, create_variant(session, create_shop(session)))

    assert creator_client.get("/dashboard").json["openOrderCount"] == 1


def test_unread_tile_counts_messages_from_fans(session, shop, creator_client):
    create_message(session, create_thread(session, shop))

    assert creator_client.get("/dashboard").json["unreadMessageCount"] == 1


def test_low_stock_lists_published_variants_with_at_most_3_units(session, shop, creator_client):
    create_variant(session, shop, title="Three left", stock=3)
    create_variant(session, shop, title="Four left", stock=4)
    create_variant(session, shop, title="Draft", stock=0, status=ProductStatus.DRAFT)
    create_variant(session, shop, title="Premium", tier=Tier.PREMIUM, fulfillment_stock=1)
    create_variant(session, create_shop(session), title="Other shop", stock=0)

    items = creator_client.get("/dashboard").json["lowStock"]["items"]

    assert [(item["title"], item["stock"]) for item in items] == [("Premium", 1), ("Three left", 3)]


def test_low_stock_count_includes_variants_past_the_listed_ones(session, shop, creator_client):
    variants = [Variant(label=str(index), position=index, stock=1) for index in range(12)]
    create_product(session, shop, variants=variants)

    low_stock = creator_client.get("/dashboard").json["lowStock"]

    assert (low_stock["totalCount"], len(low_stock["items"])) == (12, 10)


def test_suspended_shop_sees_the_reason(shop, creator_client):
    shop.suspended_at = get_current_time()
    shop.suspension_reason = "Counterfeit goods"

    assert creator_client.get("/dashboard").json["suspension"]["reason"] == "Counterfeit goods"


def test_dashboard_uses_a_constant_number_of_queries(session, shop, creator_client):
    for _ in range(3):
        create_paid_order(session, create_variant(session, shop, stock=2))
    run_outbox(session)

    with record_queries() as statements:
        creator_client.get("/dashboard")

    assert len(statements) == 5
