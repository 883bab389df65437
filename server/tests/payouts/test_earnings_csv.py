import csv
import io
from datetime import UTC, datetime

import pytest

from fanfold.core.money import Currency
from fanfold.payouts import earnings_csv
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_paid_order, create_pending_order
from tests.factories.shops import create_shop


def fetch_rows(client):
    content = client.get("/earnings/export").data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content)))


def test_csv_has_earnings_and_no_address(session, shop, creator_client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC))
    variant = create_variant(session, shop, title='Tee "Früh", 朝')
    order = create_paid_order(session, variant, quantity=2, personalization_text="For Sam")

    assert fetch_rows(creator_client) == [
        {
            "Order": str(order.number),
            "Date paid": "2027-03-01",
            "Status": "Paid",
            "Tier": "Basic",
            "Country": "Germany",
            "Items": 'Tee "Früh", 朝 (M) x 2',
            "Units": "2",
            "Currency": "EUR",
            "Item sales": "40.00",
            "Fee": "0.00",
            "Shipping and duties": "5.00",
            "Refunds and reversals": "0.00",
            "Earnings": "45.00",
        }
    ]


def test_csv_dates_use_shop_time_zone(session, shop, creator_client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 23, 30, tzinfo=UTC))
    create_paid_order(session, create_variant(session, shop))

    assert fetch_rows(creator_client)[0]["Date paid"] == "2027-03-02"


@pytest.mark.parametrize(
    ("title", "expected_cell"),
    [
        ("=1+1", "'=1+1 (M) x 1"),
        ("+49 Tee", "'+49 Tee (M) x 1"),
        ("-40 Hoodie", "'-40 Hoodie (M) x 1"),
        ("@maya", "'@maya (M) x 1"),
        ("Tee;=1+1", "Tee;'=1+1 (M) x 1"),
    ],
)
def test_csv_keeps_formula_title_as_text(session, shop, creator_client, title, expected_cell):
    create_paid_order(session, create_variant(session, shop, title=title))

    assert fetch_rows(creator_client)[0]["Items"] == expected_cell


def test_csv_subtracts_refund_from_earnings(session, shop, creator_client):
    create_cancelled_order(session, create_variant(session, shop))

    [row] = fetch_rows(creator_client)

    assert (row["Refunds and reversals"], row["Earnings"]) == ("-25.00", "0.00")


def test_csv_writes_jpy_without_decimals(session, shop, creator_client):
    create_paid_order(session, create_variant(session, shop, currency=Currency.JPY))

    assert fetch_rows(creator_client)[0]["Earnings"] == "2500"


def test_csv_excludes_unpaid_orders(session, shop, creator_client):
    create_pending_order(session, create_variant(session, shop))

    assert fetch_rows(creator_client) == []


def test_csv_excludes_other_shops(session, creator_client):
    create_paid_order(session, create_variant(session, create_shop(session)))

    assert fetch_rows(creator_client) == []


def test_csv_lists_each_order_once_across_batches(session, shop, creator_client, monkeypatch):
    monkeypatch.setattr(earnings_csv, "BATCH_SIZE", 2)
    variant = create_variant(session, shop)
    for quantity in (1, 2, 3):
        create_paid_order(session, variant, quantity=quantity)

    assert [row["Units"] for row in fetch_rows(creator_client)] == ["1", "2", "3"]


def test_csv_is_streamed(creator_client):
    assert "Content-Length" not in creator_client.get("/earnings/export").headers
