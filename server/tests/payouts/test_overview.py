from datetime import UTC, datetime

import pytest

from fanfold.core.money import Currency
from tests.factories.catalog import create_variant
from tests.factories.orders import create_delivered_order, create_paid_order
from tests.factories.payouts import (
    build_bank_destination,
    build_paypal_destination,
    create_cleared_order,
    set_payout_account,
)
from tests.support.database import record_queries


def fetch_balances(client):
    return client.get("/payouts/overview").json["balances"]


def test_overview_of_new_shop_has_zero_balance_in_default_currency(creator_client):
    [balance] = fetch_balances(creator_client)

    assert (balance["currency"], balance["availableMinor"]) == ("EUR", 0)
    assert balance["refusal"] == "no_available_balance"


def test_overview_lists_pending_earnings_with_clearing_dates(
    session, shop, creator_client, time_machine
):
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False)
    variant = create_variant(session, shop)
    create_delivered_order(session, variant)
    create_paid_order(session, variant, quantity=2)

    [balance] = fetch_balances(creator_client)

    assert (balance["availableMinor"], balance["pendingMinor"]) == (0, 7000)
    assert balance["pendingAmounts"] == [
        {"status": "in_return_window", "amountMinor": 2500, "clearsAt": "2027-03-15T12:00:00Z"},
        {"status": "awaiting_delivery", "amountMinor": 4500, "clearsAt": None},
    ]


def test_overview_lists_default_currency_first(session, shop, creator_client):
    create_cleared_order(session, shop, currency=Currency.AUD)
    create_cleared_order(session, shop, currency=Currency.EUR)

    assert [balance["currency"] for balance in fetch_balances(creator_client)] == ["EUR", "AUD"]


def test_overview_allows_only_euro_payout_to_bank_account(session, shop, creator_client):
    set_payout_account(session, shop)
    create_cleared_order(session, shop, currency=Currency.EUR)
    create_cleared_order(session, shop, currency=Currency.USD)

    euro_balance, dollar_balance = fetch_balances(creator_client)

    assert euro_balance["canRequestPayout"] is True
    assert dollar_balance["canRequestPayout"] is False
    assert dollar_balance["refusalMessage"].startswith("Bank payouts work in euros only.")


def test_overview_rounds_payable_huf_down_to_whole_forints(session, shop, creator_client):
    create_cleared_order(session, shop, currency=Currency.HUF, price_minor=100_050)

    [balance] = fetch_balances(creator_client)

    assert (balance["availableMinor"], balance["payableMinor"]) == (100_550, 100_500)


def test_overview_requires_account_for_available_balance(session, shop, creator_client):
    create_cleared_order(session, shop)

    assert fetch_balances(creator_client)[0]["refusal"] == "payout_account_required"


@pytest.mark.parametrize(
    ("destination", "expected_account"),
    [
        (build_bank_destination(), {"method": "bank", "maskedIdentifier": "NL•• •••• 4300"}),
        (build_paypal_destination(), {"method": "paypal", "maskedIdentifier": "m•••@example.com"}),
    ],
)
def test_overview_masks_account(session, shop, creator_client, destination, expected_account):
    set_payout_account(session, shop, destination)

    assert creator_client.get("/payouts/overview").json["account"] == expected_account


def test_overview_offers_only_paypal_without_sepa_settings(creator_client, override_settings):
    override_settings(sepa=None)

    assert creator_client.get("/payouts/overview").json["availableMethods"] == ["paypal"]


def test_overview_runs_four_queries(session, shop, creator_client):
    for currency in (Currency.EUR, Currency.USD, Currency.JPY):
        create_cleared_order(session, shop, currency=currency)

    with record_queries() as queries:
        creator_client.get("/payouts/overview")

    assert len(queries) == 4
