from fanfold.order_returns.queries import load_order_returns
from fanfold.order_returns.withdrawal import withdraw_items
from fanfold.orders.locks import lock_order


def create_order_return(session, order, *, quantity=1):
    """Open a return for units of the first item of a shipped or delivered order."""
    earlier_returns = load_order_returns(session, order.id)
    locked_order = lock_order(session, order.id)
    withdraw_items(session, locked_order, {locked_order.items[0].id: quantity})
    (order_return,) = set(load_order_returns(session, order.id)) - set(earlier_returns)
    session.commit()
    return order_return
