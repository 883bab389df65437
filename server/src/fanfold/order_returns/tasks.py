from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.order_returns.models import (
    IS_RETURN_REQUESTED,
    RETURN_TIMEOUT,
    OrderReturn,
    OrderReturnStatus,
)
from fanfold.order_returns.processing import reject_return
from fanfold.order_returns.queries import lock_return

TIMEOUT_REASON = f"Your parcel didn't reach us within {RETURN_TIMEOUT.days} days."


@run_periodically(timedelta(hours=1))
def reject_overdue_returns(session: Session) -> None:
    """Release the earnings that a return whose parcel never arrives would hold indefinitely."""
    is_overdue = OrderReturn.created_at <= get_current_time() - RETURN_TIMEOUT
    return_ids = session.scalars(select(OrderReturn.id).where(IS_RETURN_REQUESTED, is_overdue))
    for return_id in return_ids.all():
        order_return = lock_return(session, return_id)
        if order_return.status is OrderReturnStatus.REQUESTED:
            reject_return(session, order_return, TIMEOUT_REASON)
        session.commit()
