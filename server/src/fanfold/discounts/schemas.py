import re
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from fanfold.core.clock import get_current_time
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.discounts.models import DiscountCodeStatus

MAX_VALIDITY_YEARS = 5


class CreateDiscountCodeRequest(RequestSchema):
    code: Annotated[str, Field(min_length=3, max_length=24)]
    percent: Annotated[int, Field(ge=1, le=100)]
    expires_at: AwareDatetime | None = None
    max_use_count: Annotated[int, Field(ge=1, le=1_000_000)] | None = None

    @field_validator("code")
    @classmethod
    def normalize_code(cls, code: str) -> str:
        if not re.fullmatch("[A-Za-z0-9-]+", code):
            raise ValueError("Use only the letters A to Z, numbers and hyphens.")
        return code.upper()

    @field_validator("expires_at")
    @classmethod
    def check_expiry_range(cls, expires_at: datetime | None) -> datetime | None:
        now = get_current_time()
        if expires_at and not now < expires_at <= now + timedelta(days=366 * MAX_VALIDITY_YEARS):
            raise ValueError(f"Choose a time in the next {MAX_VALIDITY_YEARS} years.")
        return expires_at


class DiscountCodeDetails(Schema):
    id: UUID
    code: str
    percent: int
    status: DiscountCodeStatus
    expires_at: datetime | None
    max_use_count: int | None
    # Counts payments that are pending or paid.
    use_count: int
    can_end: bool
    created_at: datetime
