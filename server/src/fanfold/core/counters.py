from collections.abc import Mapping, Sequence
from operator import itemgetter

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from fanfold.core.database import Base


def increment_counters(
    session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """Add each row's non-key values to the stored row with the same primary key, or insert it."""
    mapper = inspect(model)
    key_names = [column.name for column in mapper.primary_key]
    statement = insert(model)
    sum_by_name = {
        column.name: column + statement.excluded[column.name]
        for column in mapper.columns
        if not column.primary_key
    }
    session.execute(
        statement.on_conflict_do_update(index_elements=key_names, set_=sum_by_name),
        # Key order prevents deadlocks between transactions that share rows.
        sorted(rows, key=itemgetter(*key_names)),
    )
