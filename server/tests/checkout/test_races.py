from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

from sqlalchemy import func, select, update

from dev.fake_paypal.faults import Fault
from dev.fake_paypal.orders import Outcome
from fanfold.checkout.settlement import fail_payment, record_collection
from fanfold.checkout.tasks import expire_pending_payments, reconcile_unsettled_payments
from fanfold.core.clock import get_current_time
from fanfold.core.outbox import process_outbox
from fanfold.listings.editing import lock_shop_product
from fanfold.orders.models import Order, OrderItem
from fanfold.payments.models import Payment, PaymentStatus, Refund
from tests.factories.catalog import create_variant
from tests.factories.discounts import create_discount_code
from tests.factories.users import create_user
from tests.support.accounting import list_ledger_amounts
from tests.support.api_client import create_client
from tests.support.background import run_in_transaction, run_outbox
from tests.support.checkout import (
    build_line,
    build_order_body,
    complete_payment,
    confirm_payment,
    post_order,
    post_webhook,
    start_payment,
)
from tests.support.concurrency import run_concurrently, run_during_transaction


def create_clients(session, count):
    return [create_client(session, create_user(session).id) for _ in range(count)]


def post_orders_concurrently(session, clients, body, idempotency_key=None):
    requests = [partial(post_order, client, body, idempotency_key) for client in clients]
    return run_concurrently(session, requests)


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_20_buyers_for_5_units_give_5_orders(session, shop):
    variant = create_variant(session, shop, stock=5)
    clients = create_clients(session, 20)
    body = build_order_body(clients[0], build_line(variant))

    responses = post_orders_concurrently(session, clients, body)

    assert count_status_codes(responses) == {201: 5, 409: 15}
    assert (session.scalar(select(func.count(Order.id))), variant.stock) == (5, 0)


def test_carts_in_opposite_order_do_not_deadlock(session, shop):
    lines = [build_line(create_variant(session, shop)) for _ in range(2)]
    first_client, second_client = create_clients(session, 2)
    requests = [
        partial(post_order, first_client, build_order_body(first_client, *lines)),
        partial(post_order, second_client, build_order_body(second_client, *reversed(lines))),
    ]

    assert count_status_codes(run_concurrently(session, requests)) == {201: 2}


def test_buyers_who_swap_carts_do_not_deadlock(session, shop):
    first_line, second_line = [build_line(create_variant(session, shop)) for _ in range(2)]
    first_client, second_client = create_clients(session, 2)
    start_payment(first_client, first_line)
    start_payment(second_client, second_line)
    requests = [
        partial(post_order, first_client, build_order_body(first_client, second_line)),
        partial(post_order, second_client, build_order_body(second_client, first_line)),
    ]

    assert count_status_codes(run_concurrently(session, requests)) == {201: 2}


def test_buyers_who_swap_discount_codes_do_not_deadlock(session, shop):
    codes = [create_discount_code(session, shop, code=code).code for code in ("ONE", "TWO")]
    requests = []
    for earlier_code, new_code in (codes, reversed(codes)):
        [client] = create_clients(session, 1)
        line = build_line(create_variant(session, shop))
        start_payment(client, line, discountCode=earlier_code)
        body = build_order_body(client, line, discountCode=new_code)
        requests.append(partial(post_order, client, body))

    assert count_status_codes(run_concurrently(session, requests)) == {201: 2}


def test_concurrent_requests_with_one_idempotency_key_give_one_order(session, fan, variant):
    clients = [create_client(session, fan.id) for _ in range(4)]
    body = build_order_body(clients[0], build_line(variant))

    responses = post_orders_concurrently(session, clients, body, "key")

    assert len({response.json["paypalOrderId"] for response in responses}) == 1
    assert variant.stock == 9


def test_two_devices_cannot_exceed_the_purchase_limit(session, fan, fake_paypal, shop):
    variant = create_variant(session, shop, purchase_limit=1)
    clients = [create_client(session, fan.id) for _ in range(2)]
    body = build_order_body(clients[0], build_line(variant))

    for response in post_orders_concurrently(session, clients, body):
        if response.json["paypalOrderId"]:
            fake_paypal.orders.approve_order(response.json["paypalOrderId"])
        confirm_payment(clients[0], response.json)

    assert sorted(session.scalars(select(Order.status))) == ["failed", "paid"]


def test_concurrent_checkouts_cannot_exceed_the_sepa_limit(session, fan, shop):
    requests = []
    for _ in range(5):
        client = create_client(session, fan.id)
        line = build_line(create_variant(session, shop))
        body = build_order_body(client, line, paymentMethod="sepa")
        requests.append(partial(post_order, client, body))

    assert count_status_codes(run_concurrently(session, requests)) == {201: 3, 422: 2}


def test_last_discount_use_goes_to_one_of_two_buyers(session, variant, single_use_code):
    clients = create_clients(session, 2)
    body = build_order_body(clients[0], build_line(variant), discountCode="DROP10")

    assert count_status_codes(post_orders_concurrently(session, clients, body)) == {201: 1, 422: 1}
    assert variant.stock == 9


def test_confirm_and_webhook_together_capture_once(
    session, fan_client, fake_paypal, approved_payment
):
    post_webhook(fan_client, fake_paypal.webhooks.get_latest_webhook("CHECKOUT.ORDER.APPROVED"))
    confirm = partial(confirm_payment, fan_client, approved_payment)

    run_concurrently(session, [confirm, partial(run_in_transaction, process_outbox)])

    run_outbox(session)
    assert len(fake_paypal.captures.capture_by_id) == 1
    assert len({call.request_id for call in fake_paypal.get_calls("capture_order")}) == 1
    assert list_ledger_amounts(session) == [2500]


def test_slow_capture_blocks_no_other_buyer(
    fan_client, staff_client, fake_paypal, variant, payment
):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.SLOW)
    with ThreadPoolExecutor() as executor:
        slow_confirmation = executor.submit(confirm_payment, fan_client, payment)
        fake_paypal.faults.wait_until_hanging()

        other_payment = complete_payment(staff_client, fake_paypal, build_line(variant))

        assert (other_payment["status"], slow_confirmation.done()) == ("paid", False)
        fake_paypal.faults.resume_requests()


def test_payment_abandoned_during_confirm_is_not_captured(
    fan_client, fake_paypal, approved_payment
):
    fake_paypal.faults.inject_fault("show_order", Fault.HANG)
    with ThreadPoolExecutor() as executor:
        confirmation = executor.submit(confirm_payment, fan_client, approved_payment)
        fake_paypal.faults.wait_until_hanging()

        fan_client.post(f"/orders/{approved_payment['orderId']}/abandon")
        fake_paypal.faults.resume_requests()

    assert confirmation.result()["status"] == "failed"
    assert fake_paypal.get_calls("capture_order") == []


def test_new_checkout_keeps_a_payment_whose_capture_is_starting(
    session, fan_client, variant, payment
):
    body = build_order_body(fan_client, build_line(variant))
    session.execute(update(Payment).values(status=PaymentStatus.CAPTURING))

    run_during_transaction(session, partial(post_order, fan_client, body))

    assert sorted(session.scalars(select(Payment.status))) == ["capturing", "pending"]


def test_checkout_that_waits_for_an_edit_gets_the_new_edition_size(
    session, fan_client, shop, variant
):
    body = build_order_body(fan_client, build_line(variant))
    lock_shop_product(session, shop, variant.product_id).edition_size = 10

    run_during_transaction(session, partial(post_order, fan_client, body))

    assert session.scalar(select(OrderItem.edition_size)) == 10


def test_concurrent_reconciliation_tasks_call_paypal_once(
    session, fake_paypal, payment, time_machine
):
    time_machine.move_to(get_current_time() + timedelta(minutes=2))

    run_concurrently(session, [partial(run_in_transaction, reconcile_unsettled_payments)] * 3)

    assert len(fake_paypal.get_calls("show_order")) == 1


def test_concurrent_abandons_release_the_stock_once(session, fan_client, variant, payment):
    abandon = partial(fan_client.post, f"/orders/{payment['orderId']}/abandon")

    responses = run_concurrently(session, [abandon, abandon])

    assert (count_status_codes(responses), variant.stock) == ({200: 2}, 10)


def test_concurrent_expiry_tasks_release_the_stock_once(session, variant, payment, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=30))

    run_concurrently(session, [partial(run_in_transaction, expire_pending_payments)] * 2)

    assert variant.stock == 10


def test_concurrent_reports_of_a_late_collection_refund_once(session, payment):
    payment_id = session.scalar(select(Payment.id))
    fail_payment(session, payment_id, "Timed out")

    run_concurrently(session, [partial(run_in_transaction, record_collection, payment_id)] * 2)

    assert session.scalars(select(Refund.amount_minor)).all() == [2975]
