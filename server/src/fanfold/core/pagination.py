"""Keyset pagination, whose cost does not grow with the page index."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import BigInteger, Integer, Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from fanfold.core.errors import InvalidInputError
from fanfold.core.schemas import RequestSchema, Schema

T = TypeVar("T")
Ts = TypeVarTuple("Ts")

MAX_PAGE_SIZE = 100


class PageQuery(RequestSchema):
    cursor: Annotated[str, Field(max_length=500)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 24


class Page(Schema, Generic[T]):
    items: list[T]
    next_cursor: str | None


class Keyset:
    """A sort order over non-null columns whose values are unique together.

    The fetch methods return one page and the cursor of the next. Each result must have the
    columns as attributes of the same name.
    """

    def __init__(self, *columns: InstrumentedAttribute[object], is_descending: bool = True) -> None:
        self._columns = columns
        self._adapters = [_create_value_adapter(column) for column in columns]
        self._is_descending = is_descending

    def fetch_entities(
        self, session: Session, statement: Select[T], query: PageQuery
    ) -> tuple[Sequence[T], str | None]:
        return self._split_page(session.scalars(self._select_page(statement, query)).all(), query)

    def fetch_rows(
        self, session: Session, statement: Select[*Ts], query: PageQuery
    ) -> tuple[Sequence[Row[*Ts]], str | None]:
        return self._split_page(session.execute(self._select_page(statement, query)).all(), query)

    def _select_page(self, statement: Select[*Ts], query: PageQuery) -> Select[*Ts]:
        if query.cursor:
            key, last_key = tuple_(*self._columns), self._decode_cursor(query.cursor)
            statement = statement.where(key < last_key if self._is_descending else key > last_key)
        ordering = [column.desc() if self._is_descending else column for column in self._columns]
        # The extra row shows whether another page follows.
        return statement.order_by(*ordering).limit(query.limit + 1)

    def _split_page(self, results: Sequence[T], query: PageQuery) -> tuple[Sequence[T], str | None]:
        if len(results) <= query.limit:
            return results, None
        items = results[: query.limit]
        last_key = [getattr(items[-1], column.key) for column in self._columns]
        return items, urlsafe_b64encode(to_json(last_key)).decode()

    def _decode_cursor(self, cursor: str) -> tuple[object, ...]:
        try:
            pairs = zip(self._adapters, from_json(urlsafe_b64decode(cursor)), strict=True)
            return tuple(adapter.validate_python(value) for adapter, value in pairs)
        except (TypeError, ValueError) as error:
            raise InvalidInputError(field_errors={"cursor": "This cursor is invalid."}) from error


def _create_value_adapter(column: InstrumentedAttribute[object]) -> TypeAdapter[object]:
    """Return an adapter that accepts only values that PostgreSQL can compare with `column`."""
    if isinstance(column.type, Integer):
        limit = 2**63 if isinstance(column.type, BigInteger) else 2**31
        return TypeAdapter(Annotated[int, Field(ge=-limit, lt=limit)])
    if column.type.python_type is str:
        return TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")])
    return TypeAdapter(column.type.python_type)
