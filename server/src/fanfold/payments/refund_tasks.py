"""Sends the refunds of card and PayPal payments. Bank files carry those of SEPA payments."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.core.database import select_for_update
from fanfold.core.money import Currency
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.paypal.amounts import build_amount
from fanfold.integrations.paypal.captures import fetch_refund, refund_capture
from fanfold.integrations.paypal.client import PayPalError, PayPalRefusalError
from fanfold.integrations.services import get_services
from fanfold.payments.events import RefundRequested
from fanfold.payments.models import Payment, Refund, RefundStatus
from fanfold.payments.refunds import fail_refund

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
    if refund.paypal_refund_id is not None:
        paypal_refund = fetch_refund(get_services().paypal, refund.paypal_refund_id)
        _record_outcome(session, refund, paypal_refund.status, paypal_refund.id)
    elif refund.status is RefundStatus.PENDING and payment.paypal_capture_id is not None:
        _send_refund(session, refund, payment.paypal_capture_id, payment.currency)


def _send_refund(session: Session, refund: Refund, capture_id: str, currency: Currency) -> None:
    body = {"amount": build_amount(refund.amount_minor, currency), "custom_id": str(refund.id)}
    request_id = f"refund-{refund.id}-{refund.retry_count}"
    try:
        paypal_refund = refund_capture(get_services().paypal, capture_id, body, request_id)
    except PayPalRefusalError as error:
        _record_outcome(session, refund, error.issue, paypal_refund_id=None)
    else:
        _record_outcome(session, refund, paypal_refund.status, paypal_refund.id)


def _record_outcome(
    session: Session, refund: Refund, outcome: str, paypal_refund_id: str | None
) -> None:
    """Apply PayPal's refund status or issue, unless this attempt has already failed."""
    locked_refund = session.scalar(
        select_for_update(Refund).where(
            Refund.id == refund.id,
            Refund.retry_count == refund.retry_count,
            Refund.status != RefundStatus.FAILED,
        )
    )
    if locked_refund is None:
        return
    locked_refund.paypal_refund_id = paypal_refund_id
    # A capture that is fully refunded has already given the buyer this money.
    if outcome in ("COMPLETED", "CAPTURE_FULLY_REFUNDED"):
        locked_refund.status = RefundStatus.COMPLETED
    elif outcome != "PENDING":
        fail_refund(session, locked_refund, outcome)
