from uuid import UUID

from fanfold.core.outbox import Event


class ModerationEvent(Event):
    shop_id: UUID


class ProductTakenDown(ModerationEvent):
    title: str
    reason: str


class ProductRestored(ModerationEvent):
    title: str


class ShopSuspended(ModerationEvent):
    reason: str


class ShopReinstated(ModerationEvent):
    pass
