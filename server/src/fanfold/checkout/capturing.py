"""Reconciles a card or PayPal payment with PayPal, and captures it once it is approved.

The app's confirmation, webhooks and a periodic task all run this, possibly at the same time.
That is safe because a payment's status only moves forward, and because all of its capture
requests have one request id.
"""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import structlog
from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from fanfold.checkout import failure_reasons
from fanfold.checkout.settlement import (
    collect_locked_payment,
    expire_payment,
    fail_payment,
    lock_payment,
)
from fanfold.core.clock import get_current_time
from fanfold.integrations.paypal.amounts import Amount, build_amount
from fanfold.integrations.paypal.captures import Capture, fetch_capture
from fanfold.integrations.paypal.client import PayPalRefusalError
from fanfold.integrations.paypal.orders import PayPalOrder, capture_order, fetch_order
from fanfold.integrations.services import get_services
from fanfold.payments.models import UNSETTLED_STATUSES, Payment, PaymentStatus

RECONCILIATION_INTERVAL = timedelta(minutes=2)
# The time that PayPal gets to show a capture that started just before the payment expired.
CAPTURE_GRACE_PERIOD = timedelta(minutes=2)
# Refusals of a capture that are not declines.
RETRYABLE_ISSUES = ("ORDER_ALREADY_CAPTURED", "ORDER_COMPLETION_IN_PROGRESS", "ORDER_NOT_APPROVED")

CAPTURE_START = (
    update(Payment)
    .where(
        Payment.id == bindparam("payment_id"),
        Payment.status.in_(UNSETTLED_STATUSES),
        Payment.expires_at > bindparam("now"),
    )
    .values(status=PaymentStatus.CAPTURING)
    .returning(Payment)
    .execution_options(synchronize_session=False, populate_existing=True)
)

logger = structlog.get_logger()


def reconcile_payment(session: Session, payment: Payment) -> None:
    """Apply PayPal's state of the payment, or raise PayPalError, after which a retry is safe.

    Commits before each call to PayPal. The caller commits the result.
    """
    if payment.paypal_order_id is None or payment.collected_at is not None:
        return
    session.commit()
    client = get_services().paypal
    if payment.paypal_capture_id is not None:
        _apply_capture(session, payment.id, fetch_capture(client, payment.paypal_capture_id))
        return

    if _can_advance_payment(payment):
        _advance_payment(session, payment, fetch_order(client, payment.paypal_order_id))
    elif capture := _find_capture(payment.paypal_order_id):
        _apply_capture(session, payment.id, capture)
    else:
        fail_payment(session, payment.id, failure_reasons.EXPIRED)


def _can_advance_payment(payment: Payment) -> bool:
    if payment.status is PaymentStatus.CAPTURING:
        return get_current_time() < payment.expires_at + CAPTURE_GRACE_PERIOD
    return payment.status is PaymentStatus.PENDING


def _advance_payment(session: Session, payment: Payment, paypal_order: PayPalOrder) -> None:
    capture = paypal_order.capture
    if reason := _find_refusal_reason(payment, paypal_order):
        fail_payment(session, payment.id, reason)
    elif capture is None and paypal_order.is_approved and _start_capture(session, payment.id):
        capture = _request_capture(session, payment.id, paypal_order.id)

    if capture is None:
        expire_payment(session, payment.id, get_current_time())
    else:
        _apply_capture(session, payment.id, capture)


def _find_capture(paypal_order_id: str) -> Capture | None:
    try:
        return fetch_order(get_services().paypal, paypal_order_id).capture
    except PayPalRefusalError as error:
        # PayPal discards an order that is not captured within hours.
        if error.status_code == HTTPStatus.NOT_FOUND:
            return None
        raise


def _find_refusal_reason(payment: Payment, paypal_order: PayPalOrder) -> str | None:
    expected_amount = Amount.model_validate(build_amount(payment.total_minor, payment.currency))
    if paypal_order.amount != expected_amount:
        logger.error("paypal_amount_mismatch", payment_id=str(payment.id))
        return failure_reasons.DECLINED
    authentication = paypal_order.authentication_result
    if paypal_order.is_approved and authentication and authentication.has_failed:
        return failure_reasons.NOT_AUTHENTICATED
    return None


def _start_capture(session: Session, payment_id: UUID) -> bool:
    """Commit the intent to capture, unless the payment has expired or is settled."""
    payment = session.scalar(CAPTURE_START, {"payment_id": payment_id, "now": get_current_time()})
    session.commit()
    return payment is not None


def _request_capture(session: Session, payment_id: UUID, paypal_order_id: str) -> Capture | None:
    """Return the capture, or fail the payment if PayPal declined to create one."""
    client = get_services().paypal
    try:
        return capture_order(client, paypal_order_id, f"capture-{payment_id}").capture
    except PayPalRefusalError as error:
        logger.info("paypal_capture_refused", payment_id=str(payment_id), error=str(error))
        # The refusal may be caused by a concurrent request that succeeded.
        capture = _find_capture(paypal_order_id)
        if capture is None and error.issue not in RETRYABLE_ISSUES:
            fail_payment(session, payment_id, failure_reasons.describe_decline(error.issue))
        return capture


def _apply_capture(session: Session, payment_id: UUID, capture: Capture) -> None:
    payment = lock_payment(session, payment_id)
    payment.paypal_capture_id = capture.id
    if capture.is_collected:
        collect_locked_payment(session, payment)
    elif capture.is_declined:
        fail_payment(session, payment_id, failure_reasons.describe_decline(capture.processor_code))
