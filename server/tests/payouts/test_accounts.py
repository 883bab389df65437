import pytest
from sqlalchemy import text

from fanfold.payouts.accounts import find_payout_destination
from tests.factories.payouts import CREATOR_IBAN, set_payout_account
from tests.support.email_codes import read_emailed_code
from tests.support.payouts import get_owner_email, read_payout_emails

BANK_BODY = {"bankAccount": {"holderName": "Maya Lindner", "iban": "de89 3704 0044 0532 0130 00"}}
PAYPAL_BODY = {"paypalEmail": " Maya@Example.com "}


@pytest.fixture
def code(session, shop, creator_client, inbox):
    creator_client.post("/payouts/account/code", json=PAYPAL_BODY)
    return read_emailed_code(session, inbox, get_owner_email(session, shop))


def save_account(client, body, code):
    return client.put("/payouts/account", json=body | {"code": code})


@pytest.mark.parametrize(
    ("body", "expected_identifier"),
    [(BANK_BODY, "DE89370400440532013000"), (PAYPAL_BODY, "maya@example.com")],
)
def test_save_account_stores_normalized_identifier(
    session, shop, creator_client, code, body, expected_identifier
):
    save_account(creator_client, body, code)

    assert find_payout_destination(session, shop.id).identifier == expected_identifier


def test_save_account_replaces_existing_account(session, shop, creator_client, code):
    set_payout_account(session, shop)

    save_account(creator_client, PAYPAL_BODY, code)

    assert find_payout_destination(session, shop.id).method == "paypal"


def test_save_account_encrypts_iban(session, creator_client, code):
    save_account(creator_client, BANK_BODY, code)

    assert b"0532013000" not in session.scalar(text("SELECT destination FROM payout_accounts"))


def test_save_account_emails_owner(session, shop, creator_client, code, inbox):
    save_account(creator_client, BANK_BODY, code)

    [email] = read_payout_emails(session, inbox, shop)
    assert "Your payouts now go to DE•• •••• 3000." in email.text


def test_save_account_with_wrong_code_keeps_existing_account(session, shop, creator_client, code):
    set_payout_account(session, shop)
    wrong_code = "000000" if code != "000000" else "111111"

    response = save_account(creator_client, PAYPAL_BODY, wrong_code)

    assert response.json["code"] == "invalid_code"
    assert find_payout_destination(session, shop.id).identifier == CREATOR_IBAN


def test_save_account_rejects_used_code(creator_client, code):
    save_account(creator_client, PAYPAL_BODY, code)

    assert save_account(creator_client, BANK_BODY, code).json["code"] == "invalid_code"


def test_save_account_rejects_sign_in_code(session, shop, creator_client, inbox):
    owner_email = get_owner_email(session, shop)
    creator_client.post("/auth/login", json={"email": owner_email})
    sign_in_code = read_emailed_code(session, inbox, owner_email)

    assert save_account(creator_client, BANK_BODY, sign_in_code).json["code"] == "invalid_code"


def test_send_code_flags_invalid_iban(creator_client):
    body = {"bankAccount": {"holderName": "Maya", "iban": "DE88 3704 0044 0532 0130 00"}}

    response = creator_client.post("/payouts/account/code", json=body)

    assert response.json["fieldErrors"] == {
        "bankAccount.iban": "This IBAN isn't valid. Check it for typos."
    }


@pytest.mark.parametrize("body", [{}, BANK_BODY | PAYPAL_BODY])
def test_send_code_requires_exactly_one_method(creator_client, body):
    response = creator_client.post("/payouts/account/code", json=body)

    assert response.json["message"] == "Enter either a bank account or a PayPal address."


def test_save_account_rejects_bank_without_sepa_settings(creator_client, code, override_settings):
    override_settings(sepa=None)

    response = save_account(creator_client, BANK_BODY, code)

    assert response.json["message"] == "Bank payouts aren't available. Use PayPal instead."
