"""Creates and ends a shop's discount codes."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.core.database import fetch_one
from fanfold.core.errors import ConflictError
from fanfold.discounts.models import DiscountCode
from fanfold.discounts.schemas import CreateDiscountCodeRequest


class DuplicateDiscountCodeError(ConflictError):
    code = "duplicate_discount_code"
    message = "You already have a code with this name."

    def __init__(self) -> None:
        super().__init__(field_errors={"code": self.message})


def add_discount_code(
    session: Session, shop_id: UUID, request: CreateDiscountCodeRequest
) -> DiscountCode:
    discount_code = session.scalar(
        insert(DiscountCode)
        .values(shop_id=shop_id, **request.model_dump(by_alias=False))
        .on_conflict_do_nothing()
        .returning(DiscountCode)
    )
    if discount_code is None:
        raise DuplicateDiscountCodeError
    return discount_code


def expire_discount_code(session: Session, shop_id: UUID, discount_code_id: UUID) -> DiscountCode:
    """Refuse further uses. A payment that has already claimed a use keeps its discount."""
    discount_code = fetch_one(
        session, select(DiscountCode).filter_by(id=discount_code_id, shop_id=shop_id)
    )
    if discount_code.can_end:
        discount_code.expires_at = get_current_time()
    return discount_code
