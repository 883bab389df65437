from http import HTTPStatus
from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.core.api import api_route
from fanfold.discounts.management import add_discount_code, expire_discount_code
from fanfold.discounts.schemas import CreateDiscountCodeRequest, DiscountCodeDetails
from fanfold.shops.access import require_own_shop

blueprint = Blueprint("discounts", __name__)


@api_route(blueprint, "POST", "/discount-codes", status=HTTPStatus.CREATED)
def create_discount_code(session: Session, json: CreateDiscountCodeRequest) -> DiscountCodeDetails:
    """Create a percentage code for the caller's shop."""
    discount_code = add_discount_code(session, require_own_shop(session).id, json)
    return DiscountCodeDetails.model_validate(discount_code)


@api_route(blueprint, "POST", "/discount-codes/<uuid:discount_code_id>/end")
def end_discount_code(session: Session, discount_code_id: UUID) -> DiscountCodeDetails:
    """Make a code expire now."""
    discount_code = expire_discount_code(session, require_own_shop(session).id, discount_code_id)
    return DiscountCodeDetails.model_validate(discount_code)
