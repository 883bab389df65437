from sqlalchemy import func, select
from sqlalchemy.orm import Session


def lock_bank_instructions(session: Session) -> None:
    """Serialize exports and imports until the transaction ends. Take it before any row lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("banking", 0))))
