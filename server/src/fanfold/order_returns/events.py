from datetime import datetime
from uuid import UUID

from fanfold.core.outbox import Event


class WithdrawalReceived(Event):
    """The buyer withdrew from units of an order, before or after it shipped."""

    order_id: UUID
    quantity_by_item_id: dict[UUID, int]
    received_at: datetime


class OrderReturnRequested(Event):
    order_return_id: UUID


class OrderReturnRejected(Event):
    order_return_id: UUID


class OrderReturnForwarded(Event):
    order_return_id: UUID
