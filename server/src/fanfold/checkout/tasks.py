"""Ends every payment that the buyer and PayPal's webhooks leave unsettled."""

from datetime import timedelta

import structlog
from sqlalchemy.orm import Session

from fanfold.checkout.capturing import RECONCILIATION_INTERVAL, reconcile_payment
from fanfold.checkout.settlement import expire_payment
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.integrations.paypal.client import PayPalError
from fanfold.payments.models import UNSETTLED_STATUSES, Payment, PaymentStatus

logger = structlog.get_logger()


@run_periodically(timedelta(seconds=30))
def expire_pending_payments(session: Session) -> None:
    now = get_current_time()
    # One transaction each, because the stock of several payments is not locked in id order.
    while payment := session.scalar(
        select_for_update(Payment, skip_locked=True)
        .where(Payment.status == PaymentStatus.PENDING, Payment.expires_at <= now)
        .order_by(Payment.expires_at)
        .limit(1)
    ):
        expire_payment(session, payment.id, now)
        session.commit()


@run_periodically(timedelta(seconds=30))
def reconcile_unsettled_payments(session: Session) -> None:
    """Find the approvals and capture results that neither the app nor a webhook reported."""
    started_at = get_current_time()
    while payment := session.scalar(
        select_for_update(Payment, skip_locked=True)
        .where(Payment.status.in_(UNSETTLED_STATUSES), Payment.reconcile_at <= started_at)
        .order_by(Payment.reconcile_at)
        .limit(1)
    ):
        payment.reconcile_at = get_current_time() + RECONCILIATION_INTERVAL
        try:
            reconcile_payment(session, payment)
        except PayPalError as error:
            logger.warning("paypal_request_failed", payment_id=str(payment.id), error=str(error))
        session.commit()
