from datetime import UTC, datetime

import pytest

from tests.factories.discounts import create_discount_code
from tests.support.checkout import build_line, start_payment


@pytest.fixture
def payment(fan_client, variant):
    """The state of an unapproved PayPal payment for one unit."""
    return start_payment(fan_client, build_line(variant))


@pytest.fixture
def approved_payment(payment, fake_paypal):
    fake_paypal.orders.approve_order(payment["paypalOrderId"])
    return payment


@pytest.fixture
def card_payment(fan_client, variant):
    return start_payment(fan_client, build_line(variant), paymentMethod="card")


@pytest.fixture
def sepa_payment(fan_client, variant, time_machine):
    """A direct debit signed on the Thursday before Easter 2027."""
    time_machine.move_to(datetime(2027, 3, 25, 12, tzinfo=UTC))
    return start_payment(fan_client, build_line(variant), paymentMethod="sepa")


@pytest.fixture
def single_use_code(session, shop):
    return create_discount_code(session, shop, code="DROP10", percent=10, max_use_count=1)
