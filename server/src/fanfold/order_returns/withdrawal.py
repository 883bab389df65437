"""The buyer's right to withdraw from an order, from payment until the return window closes."""

from collections import Counter
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.core.errors import ConflictError, InvalidInputError
from fanfold.core.outbox import publish_event
from fanfold.ledger.service import adjust_open_return_count
from fanfold.order_returns.events import OrderReturnRequested, WithdrawalReceived
from fanfold.order_returns.live_updates import invalidate_returns
from fanfold.order_returns.models import OrderReturn, OrderReturnItem, OrderReturnStatus
from fanfold.order_returns.queries import load_order_returns
from fanfold.orders.cancellation import (
    PersonalizedOrderError,
    cancel_and_refund_order,
    has_personalized_item,
)
from fanfold.orders.models import ACTIVE_STATUSES, CancellationSource, Order, OrderStatus
from fanfold.orders.transitions import REFUSAL_MESSAGE_BY_STATUS


class WithdrawalRefusedError(ConflictError):
    code = "withdrawal_refused"


def withdraw_items(session: Session, order: Order, quantity_by_item_id: dict[UUID, int]) -> None:
    """Cancel a locked order that has not shipped, or open a return for one that has."""
    if reason := find_refusal_reason(order):
        raise WithdrawalRefusedError(reason)
    _check_quantities(session, order, quantity_by_item_id)

    if order.status is not OrderStatus.PAID:
        _open_return(session, order, quantity_by_item_id)
    elif quantity_by_item_id == order.quantity_by_item_id:
        cancel_and_refund_order(session, order, CancellationSource.BUYER)
    else:
        raise WithdrawalRefusedError(
            "Until it ships, you can only cancel the whole order. "
            "After that, you can return single items."
        )

    event = WithdrawalReceived(
        order_id=order.id, quantity_by_item_id=quantity_by_item_id, received_at=get_current_time()
    )
    publish_event(session, event)
    invalidate_returns(session, order)


def find_refusal_reason(order: Order) -> str | None:
    """Return why no unit of the order can be withdrawn now, in the buyer's words."""
    if order.status not in ACTIVE_STATUSES:
        return REFUSAL_MESSAGE_BY_STATUS[order.status]
    if order.status is OrderStatus.PAID and has_personalized_item(order):
        return PersonalizedOrderError.message
    if order.reversed_at is not None:
        return "The payment for this order has already been returned to you."
    if order.return_deadline is not None and get_current_time() >= order.return_deadline:
        return "The time to return this order has passed."
    return None


def count_returnable_units(order: Order, returns: Iterable[OrderReturn]) -> Counter[UUID]:
    """Count each item's units that are not personalized and in no open or refunded return."""
    quantities = Counter(
        {item.id: item.quantity for item in order.items if not item.personalization_text}
    )
    for order_return in returns:
        if order_return.status is not OrderReturnStatus.REJECTED:
            quantities.subtract(order_return.quantity_by_item_id)
    return quantities


def _check_quantities(
    session: Session, order: Order, quantity_by_item_id: Mapping[UUID, int]
) -> None:
    item_by_id = {item.id: item for item in order.items}
    returnable_quantities = count_returnable_units(order, load_order_returns(session, order.id))
    for item_id, quantity in quantity_by_item_id.items():
        if item_id not in item_by_id:
            raise InvalidInputError(field_errors={"items": "Choose items from this order."})
        item, returnable_quantity = item_by_id[item_id], returnable_quantities[item_id]
        if item.personalization_text:
            raise WithdrawalRefusedError(f"{item.title} is personalized and can't be returned.")
        if returnable_quantity == 0:
            raise WithdrawalRefusedError(f"{item.title} is already part of a return.")
        if quantity > returnable_quantity:
            raise WithdrawalRefusedError(
                f"You can return at most {returnable_quantity} of {item.title}."
            )


def _open_return(session: Session, order: Order, quantity_by_item_id: Mapping[UUID, int]) -> None:
    items = [
        OrderReturnItem(order_item_id=item_id, quantity=quantity)
        for item_id, quantity in quantity_by_item_id.items()
    ]
    order_return = OrderReturn(order_id=order.id, items=items)
    session.add(order_return)
    session.flush()
    adjust_open_return_count(session, order.id, 1)
    publish_event(session, OrderReturnRequested(order_return_id=order_return.id))
