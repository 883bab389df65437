from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from sqlalchemy import text

from fanfold.catalog.models import Tier
from fanfold.catalog.stock import InsufficientStockError, StockKey, reserve_stock
from fanfold.checkout.reservations import Checkout, reserve_checkout
from fanfold.checkout.schemas import CreateOrderRequest
from tests.factories.catalog import create_variant
from tests.support.checkout import build_line, build_order_body

IS_BLOCKING_ANOTHER_CONNECTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def commit_during_request(session, send_request):
    """Commit `session` once the request waits for one of its locks, and return the response."""
    session.flush()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        while not future.done() and not session.scalar(IS_BLOCKING_ANOTHER_CONNECTION):
            wait([future], timeout=0.01)
        session.commit()
        return future.result()


@pytest.mark.parametrize("client_fixture", ["fan_client", "creator_client"])
def test_uncommitted_checkout_blocks_deletion(
    request, session, shop, fan, fan_client, client_fixture
):
    client = request.getfixturevalue(client_fixture)
    body = build_order_body(fan_client, build_line(create_variant(session, shop)))
    checkout = Checkout(
        buyer_id=fan.id, idempotency_key="key", request=CreateOrderRequest(**body), ip_address=None
    )
    reserve_checkout(session, checkout)

    response = commit_during_request(session, lambda: client.delete("/me"))

    assert response.status_code == 409


def test_cart_priced_before_deletion_cannot_reserve_stock(session, shop, creator_client):
    stock_key = StockKey(create_variant(session, shop, stock=5).id, Tier.BASIC)

    creator_client.delete("/me")

    with pytest.raises(InsufficientStockError):
        reserve_stock(session, {stock_key: 1})
