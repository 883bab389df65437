from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.core.money import format_money
from fanfold.core.outbox import Event, publish_event
from fanfold.payments.events import PaymentNeedsReview
from fanfold.payments.models import Payment, Refund, RefundStatus


class RefundRequested(Event):
    refund_id: UUID


def request_refund(session: Session, payment_id: UUID, amount_minor: int) -> Refund:
    """Record that the buyer is owed `amount_minor`. The money moves after the commit."""
    refund = Refund(payment_id=payment_id, amount_minor=amount_minor)
    session.add(refund)
    session.flush()
    # A returned item can have been free, and neither PayPal nor a bank accepts an amount of 0.
    if amount_minor == 0:
        refund.status = RefundStatus.COMPLETED
    else:
        publish_event(session, RefundRequested(refund_id=refund.id))
    return refund


def fail_refund(session: Session, refund: Refund, reason: str) -> None:
    """Mark a locked refund as failed, and tell the operator."""
    refund.status = RefundStatus.FAILED
    refund.failure_reason = reason
    payment = session.get_one(Payment, refund.payment_id)
    description = (
        f"A refund of {format_money(refund.amount_minor, payment.currency)} failed with {reason}, "
        f"so the buyer is still owed it. Fix the cause and run: fanfold refunds retry {refund.id}"
    )
    publish_event(session, PaymentNeedsReview(payment_id=payment.id, description=description))
