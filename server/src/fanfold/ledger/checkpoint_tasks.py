"""Sums new ledger entries into the checkpoints, so that a balance reads only later entries."""

from datetime import timedelta

import structlog
from psycopg.errors import LockNotAvailable
from sqlalchemy import func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.ledger.models import LedgerCheckpoint, LedgerEntry

# New entries queue behind the lock request, so this is the longest that the task delays a sale.
LOCK_TIMEOUT = "100ms"

logger = structlog.get_logger()


@run_periodically(timedelta(minutes=10))
def advance_ledger_checkpoints(session: Session) -> None:
    try:
        last_entry_id = _wait_for_open_entries(session)
    except OperationalError as error:
        if not isinstance(error.orig, LockNotAvailable):
            raise
        # Balances stay correct with the older checkpoints.
        session.rollback()
        logger.info("ledger_checkpoint_skipped")
        return
    _add_entries_to_checkpoints(session, last_entry_id)


def _wait_for_open_entries(session: Session) -> int:
    """Return an id up to which no entry can still appear, and commit.

    Transactions do not commit in id order. SHARE mode waits for all that have inserted an entry.
    """
    session.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, True)))
    session.execute(text("LOCK TABLE ledger_entries IN SHARE MODE"))
    last_entry_id = session.scalar(select(func.max(LedgerEntry.id))) or 0
    session.commit()
    return last_entry_id


def _add_entries_to_checkpoints(session: Session, last_entry_id: int) -> None:
    # A concurrent run would add the same entries again. EXCLUSIVE mode does not block readers.
    session.execute(text("LOCK TABLE ledger_checkpoints IN EXCLUSIVE MODE"))
    previous_entry_id = session.scalar(select(func.max(LedgerCheckpoint.last_entry_id))) or 0
    new_sums = (
        select(
            LedgerEntry.shop_id,
            LedgerEntry.currency,
            func.max(LedgerEntry.id),
            func.sum(LedgerEntry.amount_minor),
        )
        .where(LedgerEntry.id > previous_entry_id, LedgerEntry.id <= last_entry_id)
        .group_by(LedgerEntry.shop_id, LedgerEntry.currency)
    )
    statement = insert(LedgerCheckpoint).from_select(
        ["shop_id", "currency", "last_entry_id", "amount_minor"], new_sums
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["shop_id", "currency"],
            set_={
                "last_entry_id": statement.excluded.last_entry_id,
                "amount_minor": LedgerCheckpoint.amount_minor + statement.excluded.amount_minor,
            },
        )
    )
