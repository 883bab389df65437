"""Applies a discount code at checkout."""

from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.core.errors import InvalidInputError
from fanfold.discounts.models import DiscountCode, DiscountCodeStatus

MESSAGE_BY_UNUSABLE_STATUS = {
    DiscountCodeStatus.EXPIRED: "This code has expired.",
    DiscountCodeStatus.EXHAUSTED: "This code has been used up.",
}


class UnusableDiscountCodeError(InvalidInputError):
    code = "unusable_discount_code"

    def __init__(self, message: str) -> None:
        super().__init__(message, field_errors={"discountCode": message})


class UnknownDiscountCodeError(UnusableDiscountCodeError):
    def __init__(self) -> None:
        super().__init__("This shop has no such code. Check the spelling.")


def get_usable_discount_code(session: Session, shop_id: UUID, code: str) -> DiscountCode:
    """Return the shop's `code`, given in any case, or raise UnusableDiscountCodeError."""
    discount_code = session.scalar(
        select(DiscountCode)
        .where(DiscountCode.shop_id == shop_id, DiscountCode.code == code.strip().upper())
        .execution_options(populate_existing=True)
    )
    if discount_code is None:
        raise UnknownDiscountCodeError
    if message := MESSAGE_BY_UNUSABLE_STATUS.get(discount_code.status):
        raise UnusableDiscountCodeError(message)
    return discount_code


def claim_discount_use(session: Session, discount_code_id: UUID) -> None:
    """Count one payment's use of the code, or raise UnusableDiscountCodeError."""
    claimed_id = session.scalar(
        update(DiscountCode)
        .where(
            DiscountCode.id == discount_code_id,
            or_(DiscountCode.expires_at.is_(None), DiscountCode.expires_at > get_current_time()),
            DiscountCode.use_count.is_distinct_from(DiscountCode.max_use_count),
        )
        .values(use_count=DiscountCode.use_count + 1)
        .returning(DiscountCode.id)
    )
    if claimed_id is None:
        raise UnusableDiscountCodeError("This code is no longer available.")


def release_discount_use(session: Session, discount_code_id: UUID) -> None:
    """Undo `claim_discount_use`. The caller ensures that this runs once per failed payment."""
    session.execute(
        update(DiscountCode)
        .where(DiscountCode.id == discount_code_id)
        .values(use_count=DiscountCode.use_count - 1)
    )
