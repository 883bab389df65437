from collections.abc import Callable

from sqlalchemy import MetaData, Table, exists, inspect, select
from sqlalchemy.orm import Session

from dev.seed.shops import seed_shops
from dev.seed.users import seed_users
from fanfold.auth.models import User
from fanfold.core.database import create_database_engine

# The seed spans many transactions. This table exists from the first of them until the last.
SEED_MARKER_TABLE = Table("seed_in_progress", MetaData())


def seed_empty_database(session: Session, seed_history: Callable[[], None] | None = None) -> None:
    """Create the logins and shops and call `seed_history`, unless a user exists."""
    if session.scalar(select(exists(User))):
        return
    SEED_MARKER_TABLE.create(session.connection())
    seed_shops(session, seed_users(session))
    session.commit()
    if seed_history:
        seed_history()
    SEED_MARKER_TABLE.drop(session.connection())
    session.commit()


def is_seed_incomplete(database_url: str) -> bool:
    engine = create_database_engine(database_url)
    try:
        return inspect(engine).has_table(SEED_MARKER_TABLE.name)
    finally:
        engine.dispose()
