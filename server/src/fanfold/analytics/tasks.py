from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from fanfold.analytics.models import ShopVisit
from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time

# Longer than any calendar day, including one with a clock change.
VISIT_RETENTION = timedelta(days=2)


@run_periodically(timedelta(hours=1))
def delete_expired_visits(session: Session) -> None:
    cutoff = get_current_time() - VISIT_RETENTION
    session.execute(delete(ShopVisit).where(ShopVisit.created_at < cutoff))
