from uuid import UUID

from fanfold.core.outbox import Event


class PayPalPayoutRequested(Event):
    payout_id: UUID


class PayoutPaid(Event):
    payout_id: UUID


class PayoutFailed(Event):
    payout_id: UUID


class PayoutAccountChanged(Event):
    shop_id: UUID
    masked_identifier: str
