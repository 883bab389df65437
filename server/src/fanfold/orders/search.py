"""Finds orders by their number, as people type or scan it."""

from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, false

from fanfold.core.pagination import PageQuery
from fanfold.orders.models import Order

# The most digits that always fit PostgreSQL's bigint.
MAX_NUMBER_LENGTH = 18


class OrderSearchQuery(PageQuery):
    # An order number, such as "1047" or "Order #1047". It overrides the list's other filters.
    search: Annotated[str, Field(max_length=100)] = ""


def build_number_filter(search: str) -> ColumnElement[bool]:
    digits = "".join(character for character in search if character.isdecimal())
    if not digits or len(digits) > MAX_NUMBER_LENGTH:
        return false()
    return Order.number == int(digits)
