from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import Session

from fanfold.core.money import format_money
from fanfold.core.outbox import publish_event
from fanfold.payments.events import PaymentNeedsReview, RefundRequested
from fanfold.payments.models import Payment, PaymentReversal, Refund, RefundStatus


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
    """Fail a locked refund and notify the operator, unless a reversal has paid the buyer."""
    if is_payment_reversed(session, refund.payment_id):
        refund.status = RefundStatus.COMPLETED
        return
    refund.status = RefundStatus.FAILED
    refund.failure_reason = reason
    payment = session.get_one(Payment, refund.payment_id)
    description = (
        f"A refund of {format_money(refund.amount_minor, payment.currency)} failed with {reason}, "
        f"so the buyer is still owed it. Fix the cause and run: fanfold refunds retry {refund.id}"
    )
    publish_event(session, PaymentNeedsReview(payment_id=payment.id, description=description))


def complete_reversed_refunds(
    session: Session, payment_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """A reversal gives the buyer the rest of the payment, including what these refunds owed."""
    session.execute(
        update(Refund)
        .where(Refund.payment_id == payment_id, *conditions)
        .values(status=RefundStatus.COMPLETED)
    )


def is_payment_reversed(session: Session, payment_id: UUID) -> bool:
    return session.get(PaymentReversal, payment_id) is not None
