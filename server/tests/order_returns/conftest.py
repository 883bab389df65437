from datetime import UTC, datetime

import pytest

from tests.factories.order_returns import create_order_return
from tests.factories.orders import create_delivered_order


@pytest.fixture
def order(session, fan, variant, time_machine):
    """Two units for 5355, which earn 4500. The clock is stopped at their delivery."""
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False)
    return create_delivered_order(session, variant, buyer=fan, quantity=2)


@pytest.fixture
def order_return(session, order):
    """An open return of one of the two units."""
    return create_order_return(session, order)
