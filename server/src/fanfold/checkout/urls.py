from typing import Literal
from uuid import UUID

from fanfold.settings import get_settings


def build_payment_page_url(payment_id: UUID, page: Literal["card", "return", "cancel"]) -> str:
    return f"{get_settings().public_url}/payments/{payment_id}/{page}"
