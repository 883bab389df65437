"""Keyset pagination, whose cost does not grow with the page index."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from typing import Annotated, Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import BigInteger, Integer, Row, Select, bindparam, tuple_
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
        self._ordering = [column.desc() if is_descending else column for column in columns]
        self._adapter_by_parameter = {
            f"cursor_{column.key}": _create_value_adapter(column) for column in columns
        }
        key = tuple_(*columns)
        last_key = tuple_(
            *(bindparam(f"cursor_{column.key}", type_=column.type) for column in columns)
        )
        self._is_after_cursor = key < last_key if is_descending else key > last_key

    def fetch_entities(
        self, session: Session, statement: Select[T], query: PageQuery
    ) -> tuple[Sequence[T], str | None]:
        statement = self.select_page(statement, has_cursor=bool(query.cursor))
        entities = session.scalars(statement, self.build_parameters(query))
        return self.split_page(entities.all(), query)

    def fetch_rows(
        self, session: Session, statement: Select[*Ts], query: PageQuery
    ) -> tuple[Sequence[Row[*Ts]], str | None]:
        statement = self.select_page(statement, has_cursor=bool(query.cursor))
        rows = session.execute(statement, self.build_parameters(query))
        return self.split_page(rows.all(), query)

    def select_page(self, statement: Select[*Ts], *, has_cursor: bool) -> Select[*Ts]:
        """Return a statement that takes the result of `build_parameters`."""
        if has_cursor:
            statement = statement.where(self._is_after_cursor)
        return statement.order_by(*self._ordering).limit(bindparam("row_limit", type_=Integer))

    def build_parameters(self, query: PageQuery) -> dict[str, object]:
        last_key = self._decode_cursor(query.cursor) if query.cursor else {}
        # The extra row shows whether another page follows.
        return {**last_key, "row_limit": query.limit + 1}

    def split_page(self, results: Sequence[T], query: PageQuery) -> tuple[Sequence[T], str | None]:
        if len(results) <= query.limit:
            return results, None
        items = results[: query.limit]
        last_key = [getattr(items[-1], column.key) for column in self._columns]
        return items, urlsafe_b64encode(to_json(last_key)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            values = from_json(urlsafe_b64decode(cursor))
            pairs = zip(self._adapter_by_parameter.items(), values, strict=True)
            return {name: adapter.validate_python(value) for (name, adapter), value in pairs}
        except (TypeError, ValueError) as error:
            raise InvalidInputError(field_errors={"cursor": "This cursor is invalid."}) from error


class PagedStatement(Generic[*Ts]):
    """For frequently read lists: a module constant that builds its page statements only once."""

    def __init__(self, statement: Select[*Ts], keyset: Keyset) -> None:
        self._keyset = keyset
        self._first_page = keyset.select_page(statement, has_cursor=False)
        self._next_page = keyset.select_page(statement, has_cursor=True)

    def fetch_rows(
        self, session: Session, parameters: Mapping[str, object], query: PageQuery
    ) -> tuple[Sequence[Row[*Ts]], str | None]:
        statement = self._next_page if query.cursor else self._first_page
        rows = session.execute(statement, {**parameters, **self._keyset.build_parameters(query)})
        return self._keyset.split_page(rows.all(), query)


def _create_value_adapter(column: InstrumentedAttribute[object]) -> TypeAdapter[object]:
    """Return an adapter that accepts only values that PostgreSQL can compare with `column`."""
    if isinstance(column.type, Integer):
        limit = 2**63 if isinstance(column.type, BigInteger) else 2**31
        return TypeAdapter(Annotated[int, Field(ge=-limit, lt=limit)])
    if column.type.python_type is str:
        return TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")])
    return TypeAdapter(column.type.python_type)
