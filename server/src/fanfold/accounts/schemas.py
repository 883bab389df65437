from enum import StrEnum, auto

from fanfold.core.schemas import Schema


class DeletionBlockerCode(StrEnum):
    OPEN_PURCHASE = auto()
    PENDING_REFUND = auto()
    OPEN_SALE = auto()
    OPEN_RETURN = auto()
    BALANCE = auto()
    NEGATIVE_BALANCE = auto()
    PENDING_PAYOUT = auto()
    WAREHOUSE_STOCK = auto()


class DeletionBlocker(Schema):
    code: DeletionBlockerCode
    message: str


class DeletionBlockerList(Schema):
    items: list[DeletionBlocker]
