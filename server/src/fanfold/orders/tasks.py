from datetime import timedelta

from sqlalchemy.orm import Session

from fanfold.core.background import run_periodically
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.orders.models import Order, OrderStatus
from fanfold.orders.shipping import mark_order_delivered

DELIVERY_TIMEOUT = timedelta(days=30)
BATCH_SIZE = 100


@run_periodically(timedelta(minutes=10))
def deliver_overdue_orders(session: Session) -> None:
    statement = (
        select_for_update(Order, skip_locked=True)
        .where(
            Order.status == OrderStatus.SHIPPED,
            Order.shipped_at <= get_current_time() - DELIVERY_TIMEOUT,
        )
        .limit(BATCH_SIZE)
    )
    while orders := session.scalars(statement).all():
        for order in orders:
            mark_order_delivered(session, order)
        session.commit()
