from sqlalchemy.orm import Session

from fanfold.analytics.models import DailyMessageStat
from fanfold.analytics.periods import get_shop_day
from fanfold.analytics.sales import recount_order
from fanfold.core.counters import increment_counters
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.core.outbox import subscribe_to
from fanfold.messaging.events import FanMessageSent
from fanfold.orders.events import OrderPaid, OrderRefunded, OrderReversed
from fanfold.orders.models import OrderRefund
from fanfold.shops.models import Shop


@subscribe_to(OrderPaid)
def count_paid_order(session: Session, event: OrderPaid) -> None:
    recount_order(session, event.order_id)


@subscribe_to(OrderRefunded)
def recount_refunded_order(session: Session, event: OrderRefunded) -> None:
    recount_order(session, session.get_one(OrderRefund, event.order_refund_id).order_id)


@subscribe_to(OrderReversed)
def recount_reversed_order(session: Session, event: OrderReversed) -> None:
    recount_order(session, event.order_id)


@subscribe_to(FanMessageSent)
def count_fan_message(session: Session, event: FanMessageSent) -> None:
    day = get_shop_day(session.get_one(Shop, event.shop_id), event.sent_at)
    row = {"shop_id": event.shop_id, "day": day, "message_count": 1}
    increment_counters(session, DailyMessageStat, [row])
    invalidate_resources(session, [get_shop_room(event.shop_id)], ["stats"])
