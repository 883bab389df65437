"""Pins the database work of a checkout, which bounds how many a process serves."""

from unittest.mock import Mock

from sqlalchemy import event

from fanfold.core.database import get_engine
from tests.support.checkout import build_line, build_order_body, confirm_payment, post_order
from tests.support.database import record_queries


def test_creating_an_order_takes_11_statements(fan_client, variant):
    body = build_order_body(fan_client, build_line(variant))

    with record_queries() as statements:
        post_order(fan_client, body)

    assert len(statements) == 11


def test_confirming_an_order_takes_12_statements(fan_client, approved_payment):
    with record_queries() as statements:
        confirm_payment(fan_client, approved_payment)

    assert len(statements) == 12


def test_checkout_takes_5_commits(fan_client, fake_paypal, variant):
    body = build_order_body(fan_client, build_line(variant))
    record_commit = Mock()
    event.listen(get_engine(), "commit", record_commit)

    payment = post_order(fan_client, body).json
    fake_paypal.orders.approve_order(payment["paypalOrderId"])
    confirm_payment(fan_client, payment)

    event.remove(get_engine(), "commit", record_commit)
    assert record_commit.call_count == 5
