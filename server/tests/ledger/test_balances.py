from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError

from fanfold.core.money import Currency
from fanfold.ledger.balances import Balance, ClearingStatus, PendingAmount, get_balances
from fanfold.ledger.models import LedgerEntry, LedgerEntryType
from fanfold.ledger.service import add_ledger_entry
from fanfold.orders.settlement import reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_delivered_order, create_paid_order
from tests.factories.shops import create_shop
from tests.support.database import record_queries

DELIVERED_AT = datetime(2027, 3, 1, 12, tzinfo=UTC)


@pytest.fixture
def variant(session, shop, time_machine):
    time_machine.move_to(DELIVERED_AT, tick=False)
    return create_variant(session, shop, price_minor=2000)


def test_earnings_are_pending_without_a_date_until_delivery(session, shop, variant):
    create_paid_order(session, variant)

    expected_amount = PendingAmount(ClearingStatus.AWAITING_DELIVERY, 2500, None)
    assert get_balances(session, shop.id) == [Balance(Currency.EUR, 0, 2500, [expected_amount])]


def test_earnings_are_pending_until_the_return_window_closes(session, shop, variant, time_machine):
    create_delivered_order(session, variant)

    time_machine.shift(timedelta(days=14, seconds=-1))

    assert get_balances(session, shop.id)[0].pending_amounts == [
        PendingAmount(ClearingStatus.IN_RETURN_WINDOW, 2500, datetime(2027, 3, 15, 12, tzinfo=UTC))
    ]


def test_earnings_are_available_14_days_after_delivery(session, shop, variant, time_machine):
    create_delivered_order(session, variant)

    time_machine.shift(timedelta(days=14))

    assert get_balances(session, shop.id) == [Balance(Currency.EUR, 2500, 0, [])]


def test_pending_amounts_are_grouped_by_date_in_the_shop_time_zone(
    session, shop, variant, time_machine
):
    # 23:00 UTC is already the next day in Berlin.
    for hour in (12, 22, 23):
        time_machine.move_to(DELIVERED_AT.replace(hour=hour), tick=False)
        create_delivered_order(session, variant)

    (balance,) = get_balances(session, shop.id)

    assert [amount.amount_minor for amount in balance.pending_amounts] == [5000, 2500]


def test_each_listing_currency_has_its_own_balance(session, shop, variant):
    create_paid_order(session, variant)
    create_paid_order(
        session, create_variant(session, shop, currency=Currency.JPY, price_minor=900)
    )

    balances = get_balances(session, shop.id)

    assert [(item.currency, item.pending_minor) for item in balances] == [
        ("EUR", 2500),
        ("JPY", 1400),
    ]


def test_balances_exclude_other_shops(session, variant):
    create_paid_order(session, variant)

    assert get_balances(session, create_shop(session).id) == []


def test_refunding_the_only_sale_leaves_nothing_payable(session, shop, variant):
    create_cancelled_order(session, variant)

    assert get_balances(session, shop.id) == [Balance(Currency.EUR, 0, 0, [])]


def test_reversal_after_a_payout_makes_the_balance_negative(session, shop, variant, time_machine):
    order = create_delivered_order(session, variant)
    time_machine.shift(timedelta(days=14))
    add_ledger_entry(
        session,
        shop_id=shop.id,
        entry_type=LedgerEntryType.PAYOUT,
        source_id=uuid4(),
        currency=Currency.EUR,
        amount_minor=-2500,
    )

    reverse_orders(session, order.payment_id)

    assert get_balances(session, shop.id) == [Balance(Currency.EUR, -2500, 0, [])]


def test_get_balances_runs_one_query(session, variant):
    shop_id = create_paid_order(session, variant).shop_id

    with record_queries() as statements:
        get_balances(session, shop_id)

    assert len(statements) == 1


def test_database_refuses_to_update_a_ledger_entry(session, variant):
    create_paid_order(session, variant)

    with pytest.raises(DBAPIError, match="append-only"):
        session.execute(update(LedgerEntry).values(amount_minor=1))
