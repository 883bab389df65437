"""Sends payouts through PayPal and records their results."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.core.outbox import publish_event, subscribe_to
from fanfold.integrations.paypal.client import PayPalRefusalError
from fanfold.integrations.paypal.payouts import create_payout_batch, fetch_payout_batch
from fanfold.integrations.services import get_services
from fanfold.payments.events import PayPalPayoutCheckDue
from fanfold.payouts.events import PayPalPayoutRequested
from fanfold.payouts.models import Payout, PayoutStatus
from fanfold.payouts.service import lock_payout, mark_payout_failed, mark_payout_paid

REASON_BY_FAILURE_CODE = {
    "RECEIVER_UNREGISTERED": "No PayPal account uses this email address.",
    "RECEIVER_UNCONFIRMED": "This email address isn't confirmed in your PayPal account.",
    "RECEIVER_ACCOUNT_LOCKED": "Your PayPal account is locked or inactive.",
    "RECEIVER_COUNTRY_NOT_ALLOWED": "PayPal can't send payouts to your country.",
    "RECEIVING_LIMIT_EXCEEDED": "The amount is above your PayPal account's receiving limit.",
    "INSUFFICIENT_FUNDS": "There was a problem on our side, not with your account.",
    "RETURNED": "The money wasn't claimed in PayPal within 30 days.",
    "REFUNDED": "The money was sent back from your PayPal account.",
}
DEFAULT_FAILURE_REASON = "PayPal declined the payout."

logger = structlog.get_logger()


@subscribe_to(PayPalPayoutRequested)
def send_paypal_payout(session: Session, event: PayPalPayoutRequested) -> None:
    payout = lock_payout(session, event.payout_id)
    if payout.status is not PayoutStatus.PENDING or payout.paypal_batch_id is not None:
        return
    payout.paypal_attempt_count += 1
    session.commit()
    try:
        payout.paypal_batch_id = create_payout_batch(
            get_services().paypal,
            payout_id=payout.id,
            receiver_email=payout.destination.identifier,
            amount_minor=payout.amount_minor,
            currency=payout.currency,
        )
    except PayPalRefusalError as error:
        if payout.paypal_attempt_count > 1:
            # An earlier attempt may have sent the money, so the balance must not be restored.
            raise
        _fail_payout(session, payout, error.body.name)
    else:
        publish_event(session, PayPalPayoutCheckDue(payout_batch_id=payout.paypal_batch_id))


@run_periodically(timedelta(hours=1))
def schedule_paypal_payout_checks(session: Session) -> None:
    """Check every pending batch, in case its webhook was lost."""
    batch_ids = session.scalars(
        select(Payout.paypal_batch_id).where(Payout.status == PayoutStatus.PENDING)
    )
    for batch_id in filter(None, batch_ids):
        publish_event(session, PayPalPayoutCheckDue(payout_batch_id=batch_id))


@subscribe_to(PayPalPayoutCheckDue)
def check_paypal_payout(session: Session, event: PayPalPayoutCheckDue) -> None:
    """Fetch the batch's current state, because webhooks arrive in any order."""
    batch = fetch_payout_batch(get_services().paypal, event.payout_batch_id)
    payout_id = batch.batch_header.sender_batch_id
    payout = session.get(Payout, payout_id) if isinstance(payout_id, UUID) else None
    if payout is None:
        return
    # It is still None if the response to the payout's request was lost.
    payout.paypal_batch_id = event.payout_batch_id
    if batch.failure_code is not None:
        _fail_payout(session, payout, batch.failure_code)
    elif batch.is_paid:
        mark_payout_paid(session, payout.id)


def _fail_payout(session: Session, payout: Payout, failure_code: str) -> None:
    logger.warning("paypal_payout_failed", payout_number=payout.number, code=failure_code)
    reason = REASON_BY_FAILURE_CODE.get(failure_code, DEFAULT_FAILURE_REASON)
    mark_payout_failed(session, payout.id, reason)
