from sqlalchemy.orm import Session

from fanfold.core.live_updates import STAFF_ROOM, get_shop_room, get_user_room, invalidate_resources
from fanfold.orders.models import Order
from fanfold.orders.transitions import invalidate_order


def invalidate_returns(session: Session, order: Order) -> None:
    rooms = [get_user_room(order.buyer_id), get_shop_room(order.shop_id), STAFF_ROOM]
    invalidate_resources(session, rooms, ["orderReturns"])
    invalidate_order(session, order)
