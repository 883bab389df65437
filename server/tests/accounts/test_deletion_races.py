import pytest

from fanfold.accounts.deletion import erase_account
from fanfold.catalog.models import Tier
from fanfold.catalog.stock import InsufficientStockError, StockKey, reserve_stock
from fanfold.checkout.reservations import Checkout, reserve_checkout
from fanfold.checkout.schemas import CreateOrderRequest
from tests.factories.catalog import create_variant
from tests.support.checkout import build_line, build_order_body
from tests.support.concurrency import run_during_transaction
from tests.support.shop_setup import put_shop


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

    response = run_during_transaction(session, lambda: client.delete("/me"))

    assert response.status_code == 409


def test_cart_priced_before_deletion_cannot_reserve_stock(session, shop, creator_client):
    stock_key = StockKey(create_variant(session, shop, stock=5).id, Tier.BASIC)

    creator_client.delete("/me")

    with pytest.raises(InsufficientStockError):
        reserve_stock(session, {stock_key: 1})


def test_name_change_that_waited_for_deletion_is_refused(session, fan, fan_client):
    erase_account(session, fan.id)

    run_during_transaction(session, lambda: fan_client.patch("/me", json={"displayName": "Sam"}))

    assert fan.display_name == "Deleted account"


def test_shop_save_that_waited_for_deletion_is_refused(session, shop, creator_client):
    erase_account(session, shop.owner_id)

    run_during_transaction(session, lambda: put_shop(creator_client))

    assert shop.display_name == "Closed shop"
