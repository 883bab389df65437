"""Outbox events about payments."""

from uuid import UUID

from fanfold.core.outbox import Event


class PaymentSucceeded(Event):
    payment_id: UUID


class PaymentFailed(Event):
    """Not published for a payment that the buyer abandoned or replaced."""

    payment_id: UUID
    reason: str


class PaymentCollectedLate(Event):
    """Money arrived for a failed payment, and its refund is requested."""

    payment_id: UUID


class RefundRequested(Event):
    refund_id: UUID


class PaymentNeedsReview(Event):
    """A failed refund or a partial reversal needs an action of the operator."""

    payment_id: UUID
    description: str


class SepaMandateSigned(Event):
    payment_id: UUID
    creditor_id: str


class PayPalPayoutCheckDue(Event):
    """The status of a payout batch or of its item may have changed."""

    payout_batch_id: str
