"""Outbox events to which other packages subscribe."""

from uuid import UUID

from fanfold.core.outbox import Event
from fanfold.orders.models import CancellationSource


class OrderPaid(Event):
    order_id: UUID


class OrderShipped(Event):
    order_id: UUID


class TrackingCorrected(Event):
    order_id: UUID


class OrderCancelled(Event):
    """Accompanies the OrderRefunded or OrderReversed event that accounts for the money."""

    order_id: UUID
    source: CancellationSource


class OrderRefunded(Event):
    order_refund_id: UUID


class OrderReversed(Event):
    """A payment reversal took back what was not yet refunded. No refund follows it."""

    order_id: UUID
