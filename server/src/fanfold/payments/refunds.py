from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.core.outbox import Event, publish_event
from fanfold.payments.models import Refund, RefundStatus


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
