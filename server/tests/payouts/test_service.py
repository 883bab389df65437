from functools import partial

import pytest

from fanfold.checkout.settlement import reverse_payment
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.core.money import Currency
from fanfold.payouts.service import mark_payout_failed, mark_payout_paid
from tests.factories.catalog import create_variant
from tests.factories.orders import create_cancelled_order, create_delivered_order
from tests.factories.payouts import (
    build_paypal_destination,
    create_cleared_order,
    create_pending_payout,
    set_payout_account,
)
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries
from tests.support.payouts import get_available_minor, read_payout_emails


@pytest.fixture
def payable_order(session, shop):
    set_payout_account(session, shop)
    return create_cleared_order(session, shop)


def request_payout(client, currency="EUR"):
    return client.post("/payouts", json={"currency": currency})


def test_request_payout_debits_available_balance(session, shop, creator_client, payable_order):
    response = request_payout(creator_client)

    assert response.status_code == 201
    assert (response.json["status"], response.json["amountMinor"]) == ("pending", 2500)
    assert get_available_minor(session, shop) == 0


def test_request_payout_excludes_pending_earnings(session, shop, creator_client, payable_order):
    create_delivered_order(session, create_variant(session, shop))

    assert request_payout(creator_client).json["amountMinor"] == 2500


def test_concurrent_payout_requests_pay_once(session, shop, creator_client, payable_order):
    responses = run_concurrently(session, [partial(request_payout, creator_client)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert get_available_minor(session, shop) == 0


def test_request_payout_requires_account(session, shop, creator_client):
    create_cleared_order(session, shop)

    assert request_payout(creator_client).json["code"] == "payout_account_required"


def test_refund_of_only_sale_leaves_nothing_payable(session, shop, creator_client):
    set_payout_account(session, shop)
    create_cancelled_order(session, create_variant(session, shop))

    assert request_payout(creator_client).json["code"] == "no_available_balance"


def test_reversal_after_payout_blocks_next_payout(session, creator_client, payable_order):
    request_payout(creator_client)

    reverse_payment(session, payable_order.payment_id, "Chargeback")

    assert request_payout(creator_client).json["code"] == "negative_balance"


def test_negative_balance_blocks_other_currencies(session, shop, creator_client, payable_order):
    request_payout(creator_client)
    reverse_payment(session, payable_order.payment_id, "Chargeback")
    set_payout_account(session, shop, build_paypal_destination())
    create_cleared_order(session, shop, currency=Currency.USD)

    assert request_payout(creator_client, "USD").json["code"] == "negative_balance"


def test_new_earnings_repay_negative_balance_first(session, shop, creator_client, payable_order):
    request_payout(creator_client)
    reverse_payment(session, payable_order.payment_id, "Chargeback")
    create_cleared_order(session, shop, price_minor=3000)

    assert request_payout(creator_client).json["amountMinor"] == 1000


def test_suspended_shop_cannot_request_payout(shop, creator_client, payable_order):
    shop.suspended_at = get_current_time()

    assert request_payout(creator_client).json["code"] == "shop_suspended"


def test_bank_payout_requires_sepa_settings(creator_client, payable_order, override_settings):
    override_settings(sepa=None)

    assert request_payout(creator_client).json["code"] == "payout_method_unavailable"


def test_huf_payout_rounds_down_to_whole_forints(session, shop, creator_client):
    set_payout_account(session, shop, build_paypal_destination())
    create_cleared_order(session, shop, currency=Currency.HUF, price_minor=100_050)

    assert request_payout(creator_client, "HUF").json["amountMinor"] == 100_500


def test_repeated_failure_restores_balance_once(session, shop):
    payout = create_pending_payout(session, shop)

    mark_payout_failed(session, payout.id, "The bank account is closed.")
    mark_payout_failed(session, payout.id, "The bank account is closed.")

    assert get_available_minor(session, shop) == 2500


def test_failed_payout_emails_reason(session, shop, inbox):
    payout = create_pending_payout(session, shop)

    mark_payout_failed(session, payout.id, "The bank account is closed.")

    [email] = read_payout_emails(session, inbox, shop)
    assert email.subject == "Your payout of €25.00 failed"
    assert "The bank account is closed." in email.text


def test_failed_payout_cannot_become_paid(session, shop):
    payout = create_pending_payout(session, shop)
    mark_payout_failed(session, payout.id, "The bank account is closed.")

    mark_payout_paid(session, payout.id)

    assert payout.status == "failed"


def test_concurrent_paid_results_send_one_email(session, shop, inbox):
    payout_id = create_pending_payout(session, shop).id

    def record_result():
        with create_session() as thread_session, thread_session.begin():
            mark_payout_paid(thread_session, payout_id)

    run_concurrently(session, [record_result] * 2)

    subjects = [email.subject for email in read_payout_emails(session, inbox, shop)]
    assert subjects == ["Your payout of €25.00 was sent"]


def test_list_payouts_returns_own_payouts_newest_first(session, shop, creator_client):
    first_payout = create_pending_payout(session, shop)
    create_pending_payout(session, create_shop(session))
    second_payout = create_pending_payout(session, shop)

    items = creator_client.get("/payouts").json["items"]

    assert [item["number"] for item in items] == [second_payout.number, first_payout.number]


def test_list_payouts_runs_three_queries(session, shop, creator_client):
    for _ in range(3):
        create_pending_payout(session, shop)

    with record_queries() as queries:
        creator_client.get("/payouts")

    assert len(queries) == 3
