import pytest

from fanfold.catalog.models import Tier
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_paid_order
from tests.factories.payouts import create_pending_payout
from tests.factories.shops import create_shop
from tests.support.database import record_queries


def fetch_entries(client):
    return client.get("/earnings").json["items"]


@pytest.mark.parametrize(
    ("tier", "fee_minor", "shipping_minor", "earnings_minor"),
    [(Tier.BASIC, 0, 500, 2500), (Tier.PREMIUM, 200, 0, 1800)],
)
def test_statement_explains_earnings_of_sale(
    session, shop, creator_client, tier, fee_minor, shipping_minor, earnings_minor
):
    variant = create_variant(session, shop, tier=tier, fulfillment_stock=1)
    order = create_paid_order(session, variant)

    [entry] = fetch_entries(creator_client)

    assert entry["amountMinor"] == earnings_minor
    assert entry["order"] == {
        "id": str(order.id),
        "number": order.number,
        "firstItemTitle": "Sunrise Tee",
        "revenueMinor": 2000,
        "feeMinor": fee_minor,
        "shippingAndDutiesMinor": shipping_minor,
        "refundedMinor": 0,
        "netMinor": earnings_minor,
    }


def test_statement_subtracts_refund_from_order(session, shop, creator_client):
    create_cancelled_order(session, create_variant(session, shop))

    order = fetch_entries(creator_client)[0]["order"]

    assert (order["refundedMinor"], order["netMinor"]) == (2500, 0)


def test_statement_lists_every_balance_change_newest_first(session, shop, creator_client):
    create_pending_payout(session, shop)
    create_cancelled_order(session, create_variant(session, shop, price_minor=1000))
    create_paid_order(session, create_variant(session, shop, price_minor=3000))

    entries = fetch_entries(creator_client)

    assert [(item["type"], item["amountMinor"], item["clearingStatus"]) for item in entries] == [
        ("sale", 3500, "awaiting_delivery"),
        ("refund", -1500, "cleared"),
        ("sale", 1500, "cleared"),
        ("payout", -2500, "cleared"),
        ("sale", 2500, "cleared"),
    ]


def test_statement_cursor_continues_after_last_entry(session, shop, creator_client):
    create_pending_payout(session, shop)
    cursor = creator_client.get("/earnings?limit=1").json["nextCursor"]

    response = creator_client.get("/earnings", query_string={"cursor": cursor})

    assert [entry["type"] for entry in response.json["items"]] == ["sale"]


def test_statement_excludes_other_shops(session, creator_client):
    create_pending_payout(session, create_shop(session))

    assert fetch_entries(creator_client) == []


def test_statement_runs_three_queries(session, shop, creator_client):
    for _ in range(3):
        create_cancelled_order(session, create_variant(session, shop))

    with record_queries() as queries:
        fetch_entries(creator_client)

    assert len(queries) == 3
