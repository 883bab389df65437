"""Declarative base, sessions and row locks."""

from collections.abc import Callable, Mapping
from datetime import datetime
from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import (
    BigInteger,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Select,
    Text,
    create_engine,
    event,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry

from fanfold.core.clock import get_current_time
from fanfold.core.errors import NotFoundError

T = TypeVar("T")

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
AmountMinor = Annotated[int, mapped_column(BigInteger)]

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}
AFTER_COMMIT_KEY = "after_commit_callbacks"


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores values as text, so a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: create_enum_type(StrEnum),
        },
    )


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
        # One for each thread of gunicorn_config.py. The pool closes any further ones after use.
        pool_size=16,
        # Parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
    )


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["engine"]
    return engine


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


def fetch_one(
    session: Session, statement: Select[T], parameters: Mapping[str, object] | None = None
) -> T:
    """Return the statement's only result, or raise NotFoundError."""
    result = session.scalars(statement, parameters).one_or_none()
    if result is None:
        raise NotFoundError
    return result


def select_for_update(model: type[T], *, skip_locked: bool = False) -> Select[T]:
    """Return a SELECT that locks rows of `model` and refreshes instances that are loaded."""
    # `key_share` gives FOR NO KEY UPDATE, which does not block inserts that reference the row.
    return (
        select(model)
        .with_for_update(of=model, key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


def run_after_commit(session: Session, callback: Callable[[], None]) -> None:
    """Call `callback` once after the current transaction commits, and not after a rollback."""
    callbacks = session.info.setdefault(AFTER_COMMIT_KEY, [])
    if callback not in callbacks:
        callbacks.append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(AFTER_COMMIT_KEY, []):
            callback()


@event.listens_for(Session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(AFTER_COMMIT_KEY, None)
