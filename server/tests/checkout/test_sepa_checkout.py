from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from fanfold.checkout.tasks import expire_pending_payments
from fanfold.payments.models import SepaMandate
from fanfold.settings import get_settings
from tests.factories.catalog import create_variant
from tests.support.background import run_task
from tests.support.checkout import (
    SEPA_MANDATE,
    build_line,
    fetch_payment,
    fetch_quote,
    request_order,
    start_payment,
)


def fetch_sepa_option(client, line, **fields):
    options = fetch_quote(client, line, **fields)["paymentMethods"]
    return next((option for option in options if option["method"] == "sepa"), None)


def test_sepa_payment_is_pending_without_paypal(fake_paypal, sepa_payment):
    assert (sepa_payment["status"], sepa_payment["approvalUrl"]) == ("pending", None)
    assert fake_paypal.get_calls("create_order") == []


def test_debit_is_due_after_two_business_days(sepa_payment):
    assert sepa_payment["sepaDebit"]["collectionDate"] == "2027-03-31"


@pytest.mark.parametrize(
    ("now", "expected_status", "expected_stock"),
    [("2027-04-05T23:59+02:00", "pending", 9), ("2027-04-06T00:00+02:00", "failed", 10)],
)
def test_order_of_25_march_times_out_at_the_end_of_5_april_in_berlin(
    session, fan_client, variant, sepa_payment, time_machine, now, expected_status, expected_stock
):
    time_machine.move_to(datetime.fromisoformat(now))

    run_task(session, expire_pending_payments)

    assert fetch_payment(fan_client, sepa_payment)["status"] == expected_status
    assert variant.stock == expected_stock


def test_new_checkout_keeps_a_sepa_payment(fan_client, variant, sepa_payment):
    start_payment(fan_client, build_line(variant))

    assert fetch_payment(fan_client, sepa_payment)["status"] == "pending"


@pytest.mark.parametrize(("minutes", "expected_mandate_count"), [(59, 1), (61, 2)])
def test_identical_checkout_with_a_new_key_adds_no_debit_for_an_hour(
    session, fan_client, variant, sepa_payment, time_machine, minutes, expected_mandate_count
):
    time_machine.shift(timedelta(minutes=minutes))

    start_payment(fan_client, build_line(variant), paymentMethod="sepa")

    assert len(session.scalars(select(SepaMandate)).all()) == expected_mandate_count


def test_sepa_payment_cannot_be_abandoned(fan_client, sepa_payment):
    response = fan_client.post(f"/orders/{sepa_payment['orderId']}/abandon")

    assert response.json["status"] == "pending"


@pytest.mark.parametrize(
    "iban", ["de89 3704 0044 0532 0130 00", " DE89\u00a03704\u00a00044-0532-0130-00\n"]
)
def test_iban_is_accepted_as_people_type_it(session, fan_client, variant, iban):
    mandate = SEPA_MANDATE | {"iban": iban}

    start_payment(fan_client, build_line(variant), paymentMethod="sepa", sepaMandate=mandate)

    assert session.scalar(select(SepaMandate.bank_account)).iban == "DE89370400440532013000"


@pytest.mark.parametrize(
    ("mandate", "expected_field"),
    [
        (SEPA_MANDATE | {"iban": "DE89370400440532013001"}, "sepaMandate.iban"),
        (SEPA_MANDATE | {"isAccepted": False}, "sepaMandate.isAccepted"),
        (None, "sepaMandate"),
    ],
)
def test_invalid_mandate_names_the_field(fan_client, variant, mandate, expected_field):
    response = request_order(
        fan_client, build_line(variant), paymentMethod="sepa", sepaMandate=mandate
    )

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_mandate_stores_the_quoted_text(session, fan_client, variant, sepa_payment):
    quoted_text = fetch_sepa_option(fan_client, build_line(variant))["mandateText"]

    assert session.scalar(select(SepaMandate.accepted_text)) == quoted_text
    assert "Creditor ID: DE98ZZZ09999999999" in quoted_text


def test_mandate_uses_the_banks_wording(fan_client, variant, override_settings):
    override_settings(sepa=get_settings().sepa.model_copy(update={"mandate_text": "Bank {text}"}))

    assert "\nBank {text}\n" in fetch_sepa_option(fan_client, build_line(variant))["mandateText"]


@pytest.mark.parametrize(
    ("product_fields", "currency", "expected_reason"),
    [
        ({}, "USD", "SEPA works in euros only"),
        ({"purchase_limit": 2}, "EUR", "SEPA isn't available for limited items"),
        ({"edition_size": 10}, "EUR", "SEPA isn't available for limited items"),
        # With shipping and VAT, these two cost EUR 500.00 and EUR 500.01.
        ({"price_minor": 41_517}, "EUR", None),
        ({"price_minor": 41_518}, "EUR", "SEPA works for orders up to €500.00"),
    ],
)
def test_quote_says_why_sepa_is_unavailable(
    session, guest_client, shop, product_fields, currency, expected_reason
):
    line = build_line(create_variant(session, shop, **product_fields))

    option = fetch_sepa_option(guest_client, line, currency=currency)

    assert option["unavailableReason"] == expected_reason


def test_fourth_pending_debit_is_refused(fan_client, variant):
    for quantity in (1, 2, 3):
        start_payment(fan_client, build_line(variant, quantity), paymentMethod="sepa")

    response = request_order(fan_client, build_line(variant, 4), paymentMethod="sepa")

    assert response.json["message"] == "You already have 3 direct debits in progress"


def test_sepa_is_not_offered_without_creditor_settings(fan_client, variant, override_settings):
    override_settings(sepa=None)

    assert fetch_sepa_option(fan_client, build_line(variant)) is None
    assert request_order(fan_client, build_line(variant), paymentMethod="sepa").status_code == 422
