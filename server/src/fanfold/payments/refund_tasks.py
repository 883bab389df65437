"""Sends the refunds of card and PayPal payments. Bank files carry those of SEPA payments."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.core.database import select_for_update
from fanfold.core.money import format_money
from fanfold.core.outbox import publish_event, subscribe_to
from fanfold.integrations.paypal.amounts import build_amount
from fanfold.integrations.paypal.captures import PayPalRefund, fetch_refund, refund_capture
from fanfold.integrations.paypal.client import PayPalError, PayPalRefusalError
from fanfold.integrations.services import get_services
from fanfold.payments.events import PaymentNeedsReview
from fanfold.payments.models import Payment, Refund, RefundStatus
from fanfold.payments.refunds import RefundRequested

logger = structlog.get_logger()


@subscribe_to(RefundRequested)
def send_paypal_refund(session: Session, event: RefundRequested) -> None:
    reconcile_refund(session, event.refund_id)


@run_periodically(timedelta(hours=1))
def reconcile_pending_refunds(session: Session) -> None:
    """Find the results that no webhook reported."""
    refund_ids = session.scalars(
        select(Refund.id)
        .join(Payment)
        .where(Refund.status == RefundStatus.PENDING, Payment.paypal_capture_id.is_not(None))
    ).all()
    for refund_id in refund_ids:
        try:
            reconcile_refund(session, refund_id)
        except PayPalError as error:
            logger.warning("paypal_request_failed", refund_id=str(refund_id), error=str(error))
        session.commit()


def reconcile_refund(session: Session, refund_id: UUID) -> None:
    """Send the refund unless PayPal has it, and record its status. Commits before the call."""
    refund = session.get_one(Refund, refund_id)
    payment = session.get_one(Payment, refund.payment_id)
    session.commit()
    retry_count = refund.retry_count
    client = get_services().paypal
    if refund.paypal_refund_id is not None:
        _record_result(
            session, refund_id, retry_count, fetch_refund(client, refund.paypal_refund_id)
        )
    elif refund.status is RefundStatus.PENDING and payment.paypal_capture_id is not None:
        body = {
            "amount": build_amount(refund.amount_minor, payment.currency),
            "custom_id": str(refund_id),
        }
        request_id = f"refund-{refund_id}-{retry_count}"
        result: PayPalRefund | PayPalRefusalError
        try:
            result = refund_capture(client, payment.paypal_capture_id, body, request_id)
        except PayPalRefusalError as error:
            result = error
        _record_result(session, refund_id, retry_count, result)


def _record_result(
    session: Session, refund_id: UUID, retry_count: int, result: PayPalRefund | PayPalRefusalError
) -> None:
    """Ignore the result of an attempt that has already failed. A completed one can fail later."""
    refund = session.scalar(
        select_for_update(Refund).where(
            Refund.id == refund_id,
            Refund.retry_count == retry_count,
            Refund.status != RefundStatus.FAILED,
        )
    )
    if refund is None:
        return
    if isinstance(result, PayPalRefund):
        refund.paypal_refund_id = result.id
    outcome = result.status if isinstance(result, PayPalRefund) else result.issue
    # A capture that is fully refunded has already given the buyer this money.
    if outcome in ("COMPLETED", "CAPTURE_FULLY_REFUNDED"):
        refund.status = RefundStatus.COMPLETED
    elif outcome != "PENDING":
        _fail_refund(session, refund, outcome)


def _fail_refund(session: Session, refund: Refund, reason: str) -> None:
    refund.status = RefundStatus.FAILED
    refund.failure_reason = reason
    payment = session.get_one(Payment, refund.payment_id)
    description = (
        f"A refund of {format_money(refund.amount_minor, payment.currency)} failed with {reason}, "
        f"so the buyer is still owed it. Fix the cause and run: fanfold refunds retry {refund.id}"
    )
    publish_event(session, PaymentNeedsReview(payment_id=payment.id, description=description))
