from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func
from sqlalchemy.orm import InstrumentedAttribute


def build_id_lookup(column: InstrumentedAttribute[UUID], ids: Select[UUID]) -> ColumnElement[bool]:
    """Return the equivalent of `column.in_(ids)` for which PostgreSQL runs `ids` first.

    It then finds each id in the column's index. It plans IN as a join, which may scan the table.
    """
    return column == any_(func.array(ids.correlate(None).scalar_subquery()))
