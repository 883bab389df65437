"""Runs checkouts during each fault, lets the system recover, and then checks the records."""

import sys
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import pytest
from sqlalchemy import exists, func, select, update

from dev.fake_paypal.faults import Fault
from dev.local_servers import find_free_port
from dev.mail_inbox import MailInbox
from fanfold.catalog.models import Variant
from fanfold.core.clock import get_current_time
from fanfold.core.database import get_engine
from fanfold.core.outbox import OutboxMessage
from fanfold.invoices.models import Invoice, InvoiceType
from fanfold.orders.models import Order, OrderItem, OrderStatus
from fanfold.payments.models import UNSETTLED_STATUSES, Payment, PaymentStatus
from tests.factories.catalog import create_variant
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.checkout import build_line, build_order_body
from tests.support.sockets import sign_in_user
from tests.support.waiting import wait_until
from tests.system.cluster import Cluster
from tests.system.faults import FaultyCluster
from tests.system.traffic import CONNECTION_ERROR, CheckoutTraffic, TrafficResult

BUYER_COUNT = 8
VARIANT_COUNT = 2
INITIAL_STOCK = 500
RECOVERY_TIMEOUT_SECONDS = 600


@dataclass(frozen=True)
class FaultRun:
    cluster: Cluster
    inbox: MailInbox
    result_by_fault: dict[str, TrafficResult]


@pytest.fixture(scope="module", autouse=True)
def fault_run(session, fake_paypal, tmp_path_factory, summary_lines):
    directory = tmp_path_factory.mktemp("faults")
    inbox = MailInbox(find_free_port())
    with Cluster(Path(sys.executable).parent, directory, inbox.port) as cluster:
        cluster.variables["RATE_LIMITS__ORDERS"] = "1000/hour"
        faults = FaultyCluster(cluster, get_engine(), inbox, fake_paypal)
        fake_paypal.webhooks.url = f"{faults.api_url}/webhooks/paypal"
        traffic = create_traffic(session, cluster, faults.api_url, fake_paypal)
        result_by_fault = {}
        for fault_name, result in run_faults(session, traffic, faults):
            result_by_fault[fault_name] = result
            # The next fault must hit its own jobs, not the backlog of this one.
            wait_until_no_row_matches(session, OutboxMessage.attempt_count == 0)
        wait_for_recovery(session)
        summary_lines.extend(describe_run(session, fake_paypal, inbox, result_by_fault))
        yield FaultRun(cluster, inbox, result_by_fault)


def create_traffic(session, cluster, api_url, fake_paypal):
    shop = create_shop(session)
    variants = [create_variant(session, shop, stock=INITIAL_STOCK) for _ in range(VARIANT_COUNT)]
    clients = [cluster.open_client(api_url) for _ in range(BUYER_COUNT)]
    for client in clients:
        tokens = sign_in_user(session, create_user(session).id)
        client.headers["Authorization"] = f"Bearer {tokens.access_token}"
    bodies = [build_order_body(clients[0], build_line(variant)) for variant in variants]
    return CheckoutTraffic(clients, fake_paypal, shop.slug, bodies)


def run_faults(session, traffic, faults):
    """Yield the name of each fault with the result of the checkouts during it."""
    yield "None", traffic.run_checkouts()
    yield "API worker killed", traffic.run_checkouts(*[faults.kill_api_worker] * 2)
    yield "Celery worker killed", traffic.run_checkouts(faults.restart_celery_worker)
    yield "Redis restarted empty", traffic.run_checkouts(faults.restart_redis)
    with faults.stop_redis():
        result = traffic.run_checkouts()
    yield "Redis down", result
    with faults.suspend_redis():
        result = traffic.run_checkouts()
    yield "Redis unresponsive", result
    yield "Connections dropped", traffic.run_checkouts(*[faults.drop_database_connections] * 4)
    with faults.stop_smtp():
        result = traffic.run_checkouts()
        wait_until_no_row_matches(session, OutboxMessage.attempt_count == 0)
    yield "SMTP down", result
    for fault in (Fault.HANG, Fault.SERVER_ERROR, Fault.LOST_RESPONSE):
        yield f"PayPal {fault}", traffic.run_checkouts(*faults.build_paypal_injections(fault))


def wait_for_recovery(session):
    """Move leases, retries and timeouts to now, and wait for the workers to act on them."""
    now = get_current_time()
    is_unsettled = Payment.status.in_(UNSETTLED_STATUSES)
    for statement in (
        update(OutboxMessage).values(due_at=now),
        update(Payment).where(is_unsettled).values(reconcile_at=now),
        update(Payment).filter_by(status=PaymentStatus.PENDING).values(expires_at=now),
    ):
        session.execute(statement)
        session.commit()
    wait_until_no_row_matches(session, is_unsettled)
    wait_until_no_row_matches(session, OutboxMessage.id.is_not(None))


def wait_until_no_row_matches(session, condition):
    statement = select(~exists().where(condition))
    wait_until(lambda: session.scalar(statement), RECOVERY_TIMEOUT_SECONDS, interval_seconds=0.2)


def describe_run(session, fake_paypal, inbox, result_by_fault):
    lines = [
        f"{name}: {len(result.request_outcomes)} requests, {dict(Counter(result.request_outcomes))}"
        for name, result in result_by_fault.items()
    ]
    return [
        *lines,
        f"Orders: {dict(Counter(map(str, session.scalars(select(Order.status)))))}",
        f"Documents: {dict(Counter(map(str, session.scalars(select(Invoice.type)))))}",
        f"Captures: {len(fake_paypal.captures.capture_by_id)}",
        f"Refunds: {len(fake_paypal.captures.refund_by_id)}",
        f"Emails: {len(inbox.emails)}",
    ]


def test_stock_is_conserved(session):
    sold_quantity = (
        select(func.sum(OrderItem.quantity))
        .join(Order)
        .where(OrderItem.variant_id == Variant.id, Order.status == OrderStatus.PAID)
        .scalar_subquery()
    )

    assert session.scalars(select(Variant.stock + sold_quantity)).all() == [500, 500]


def test_every_capture_has_one_paid_order_or_one_refund(session, fake_paypal):
    paid_capture_ids = session.scalars(
        select(Payment.paypal_capture_id).join(Order).where(Order.status == OrderStatus.PAID)
    )
    refunded_capture_ids = [
        refund["links"][0]["href"].rpartition("/")[2]
        for refund in fake_paypal.captures.refund_by_id.values()
    ]

    assert sorted([*paid_capture_ids, *refunded_capture_ids]) == sorted(
        fake_paypal.captures.capture_by_id
    )


def test_every_paid_order_has_one_invoice(session):
    invoiced_ids = session.scalars(select(Invoice.order_id).filter_by(type=InvoiceType.INVOICE))
    paid_ids = session.scalars(select(Order.id).where(Order.paid_at.is_not(None)))

    assert sorted(invoiced_ids) == sorted(paid_ids)


def test_every_invoice_is_emailed(session, fault_run):
    attachment_names = {
        attachment.get_filename()
        for email in fault_run.inbox.emails
        for attachment in email.message.iter_attachments()
    }

    assert attachment_names == {invoice.file_name for invoice in session.scalars(select(Invoice))}


def test_ledger_has_no_differences(fault_run):
    assert fault_run.cluster.run_command("fanfold ledger verify").stdout == "No differences.\n"


def test_every_confirmed_payment_is_paid(fault_run):
    results = fault_run.result_by_fault.values()

    statuses = Counter(status for result in results for status in result.payment_statuses)

    assert statuses == {"paid": 319}


def test_every_failed_request_is_safe_to_repeat(fault_run):
    results = fault_run.result_by_fault.values()

    outcomes = {outcome for result in results for outcome in result.request_outcomes}

    # Retrying a cancellation whose response was lost returns 409.
    assert outcomes <= {200, 201, 204, 409, 503, CONNECTION_ERROR}


@pytest.mark.parametrize(
    "fault_name", ["Redis down", "Redis unresponsive", "Redis restarted empty", "SMTP down"]
)
def test_browsing_and_checkout_are_unaffected(fault_run, fault_name):
    assert set(fault_run.result_by_fault[fault_name].request_outcomes) == {200, 201, 204}
