from datetime import timedelta

import pytest

from dev.fake_paypal.faults import Fault
from dev.fake_paypal.orders import Outcome
from dev.fake_paypal.pages import attach_card
from fanfold.catalog.models import Tier
from fanfold.core.clock import get_current_time
from tests.factories.catalog import create_variant
from tests.support.checkout import build_line, confirm_payment, start_payment


def test_confirm_pays_an_approved_order(fan_client, approved_payment):
    state = confirm_payment(fan_client, approved_payment)

    assert (state["status"], state["orders"][0]["status"]) == ("paid", "paid")


def test_confirming_any_order_pays_all_of_them(session, fan_client, fake_paypal, shop, variant):
    premium_variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)
    payment = start_payment(fan_client, build_line(variant), build_line(premium_variant))
    fake_paypal.orders.approve_order(payment["paypalOrderId"])

    state = fan_client.post(f"/orders/{payment['orders'][1]['id']}/confirm").json

    assert [order["status"] for order in state["orders"]] == ["paid", "paid"]


def test_confirm_before_approval_captures_nothing(fan_client, fake_paypal, payment):
    assert confirm_payment(fan_client, payment)["status"] == "pending"
    assert fake_paypal.get_calls("capture_order") == []


def test_repeated_confirm_captures_once(fan_client, fake_paypal, approved_payment):
    confirm_payment(fan_client, approved_payment)
    confirm_payment(fan_client, approved_payment)

    assert len(fake_paypal.get_calls("capture_order")) == 1


def test_decline_fails_the_order_with_the_reason(fan_client, fake_paypal, payment):
    fake_paypal.orders.approve_order(
        payment["paypalOrderId"], Outcome.DECLINED, decline_reason="TRANSACTION_REFUSED"
    )

    state = confirm_payment(fan_client, payment)

    assert state["orders"][0]["status"] == "failed"
    assert state["failureReason"] == "PayPal refused the payment. Try another way to pay."


def test_decline_releases_the_stock(fan_client, fake_paypal, variant, payment):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.DECLINED)

    confirm_payment(fan_client, payment)

    assert variant.stock == 10


def test_card_decline_with_http_201_is_a_decline(fan_client, fake_paypal, card_payment):
    attach_card(fake_paypal.orders, card_payment["paypalOrderId"], "4000000000009995")

    state = confirm_payment(fan_client, card_payment)

    assert fake_paypal.get_calls("capture_order")[0].status_code == 201
    assert state["failureReason"] == "The card has insufficient funds. Try another card."


def test_card_that_passed_3d_secure_pays(fan_client, fake_paypal, card_payment):
    attach_card(fake_paypal.orders, card_payment["paypalOrderId"], "4000000000003220", "passed")

    assert confirm_payment(fan_client, card_payment)["status"] == "paid"


def test_card_that_failed_3d_secure_is_not_captured(fan_client, fake_paypal, card_payment):
    attach_card(fake_paypal.orders, card_payment["paypalOrderId"], "4000000000003220", "failed")

    assert confirm_payment(fan_client, card_payment)["status"] == "failed"
    assert fake_paypal.get_calls("capture_order") == []


def test_order_with_another_amount_is_not_captured(fan_client, fake_paypal, approved_payment):
    paypal_order = fake_paypal.orders.get_order(approved_payment["paypalOrderId"])
    paypal_order.body["purchase_units"][0]["amount"]["value"] = "0.01"

    assert confirm_payment(fan_client, approved_payment)["status"] == "failed"
    assert fake_paypal.get_calls("capture_order") == []


def test_pending_capture_does_not_pay_the_order(fan_client, fake_paypal, payment):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.PENDING)

    state = confirm_payment(fan_client, payment)

    assert (state["status"], state["orders"][0]["status"]) == ("capturing", "pending_payment")


@pytest.mark.parametrize("fault", [Fault.SERVER_ERROR, Fault.LOST_RESPONSE])
def test_confirm_after_a_capture_fault_pays_once(fan_client, fake_paypal, approved_payment, fault):
    fake_paypal.faults.inject_fault("capture_order", fault)

    statuses = [confirm_payment(fan_client, approved_payment)["status"] for _ in range(2)]

    assert statuses == ["capturing", "paid"]
    assert len(fake_paypal.captures.capture_by_id) == 1


def test_confirm_gives_503_if_approval_cannot_be_read(fan_client, fake_paypal, approved_payment):
    fake_paypal.faults.inject_fault("show_order", Fault.SERVER_ERROR)

    assert fan_client.post(f"/orders/{approved_payment['orderId']}/confirm").status_code == 503


def test_no_capture_starts_after_expiry(fan_client, fake_paypal, approved_payment, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=30))

    assert confirm_payment(fan_client, approved_payment)["status"] == "failed"
    assert fake_paypal.get_calls("capture_order") == []


def test_abandon_releases_the_stock(fan_client, variant, payment):
    fan_client.post(f"/orders/{payment['orderId']}/abandon")

    assert variant.stock == 10


def test_abandoned_payment_is_not_captured(fan_client, fake_paypal, approved_payment):
    fan_client.post(f"/orders/{approved_payment['orderId']}/abandon")

    assert confirm_payment(fan_client, approved_payment)["status"] == "failed"
    assert fake_paypal.get_calls("capture_order") == []


def test_abandon_keeps_a_payment_whose_capture_started(fan_client, fake_paypal, approved_payment):
    fake_paypal.faults.inject_fault("capture_order", Fault.LOST_RESPONSE)
    confirm_payment(fan_client, approved_payment)

    response = fan_client.post(f"/orders/{approved_payment['orderId']}/abandon")

    assert response.json["status"] == "capturing"


@pytest.mark.parametrize(
    ("method", "action"), [("GET", "payment"), ("POST", "confirm"), ("POST", "abandon")]
)
def test_payment_of_another_user_is_404(creator_client, payment, method, action):
    response = creator_client.open(f"/orders/{payment['orderId']}/{action}", method=method)

    assert response.status_code == 404
