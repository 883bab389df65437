import pytest

from dev.fake_bank import CLOSED_ACCOUNT_IBAN, NO_RESPONSE_IBAN, render_statement
from fanfold.integrations.sepa.accounts import parse_iban
from tests.factories.banking import BUYER_IBAN, create_sepa_order
from tests.factories.payouts import build_bank_destination, create_pending_payout
from tests.support.accounting import settle_bank_instructions


@pytest.mark.parametrize(
    ("iban", "expected_status"),
    [(BUYER_IBAN, "paid"), (CLOSED_ACCOUNT_IBAN, "failed"), (NO_RESPONSE_IBAN, "pending_payment")],
)
def test_iban_selects_result_of_debit(session, shop, tmp_path, iban, expected_status):
    order = create_sepa_order(session, shop, iban=parse_iban(iban))

    settle_bank_instructions(session, tmp_path)

    assert order.status == expected_status


@pytest.mark.parametrize(
    ("iban", "expected_status"), [(BUYER_IBAN, "paid"), (CLOSED_ACCOUNT_IBAN, "failed")]
)
def test_iban_selects_result_of_payout(session, shop, tmp_path, iban, expected_status):
    payout = create_pending_payout(session, shop, build_bank_destination(iban))

    settle_bank_instructions(session, tmp_path)

    assert payout.status == expected_status


def test_statement_matches_iso_schema(collection, find_schema_errors):
    statement = render_statement(BUYER_IBAN, [collection, collection.build_return("AC04")])

    assert find_schema_errors(statement, "camt.054.001.08") == []
