import pytest

from fanfold.core.money import Currency
from fanfold.orders.settlement import reverse_orders
from tests.factories.catalog import create_variant
from tests.factories.discounts import create_discount_code
from tests.factories.orders import create_cancelled_order, create_paid_order, create_pending_order
from tests.factories.shops import create_shop
from tests.support.database import record_queries


@pytest.fixture
def code_id(session, shop):
    return create_discount_code(session, shop).id


def list_values(client, field):
    return [item[field] for item in client.get("/discount-codes").json["items"]]


def test_list_shows_the_own_codes_newest_first(session, shop, creator_client):
    create_discount_code(session, shop, code="FIRST")
    create_discount_code(session, create_shop(session), code="OTHER")
    create_discount_code(session, shop, code="SECOND")

    assert list_values(creator_client, "code") == ["SECOND", "FIRST"]


def test_revenue_counts_only_paid_orders_with_the_code(session, shop, code_id, creator_client):
    variant = create_variant(session, shop, price_minor=2000)
    create_paid_order(session, variant, quantity=2, discount_code_id=code_id)
    create_pending_order(session, variant, discount_code_id=code_id)
    create_paid_order(session, variant)

    assert list_values(creator_client, "revenueMinor") == [4000]


def test_revenue_is_converted_to_the_default_currency(session, shop, code_id, creator_client):
    for currency, price_minor in [(Currency.EUR, 1000), (Currency.JPY, 3200)]:
        variant = create_variant(session, shop, currency=currency, price_minor=price_minor)
        create_paid_order(session, variant, discount_code_id=code_id)

    assert list_values(creator_client, "revenueMinor") == [3000]


def test_revenue_excludes_refunds(session, shop, code_id, creator_client):
    create_cancelled_order(session, create_variant(session, shop), discount_code_id=code_id)

    assert list_values(creator_client, "revenueMinor") == [0]


def test_revenue_excludes_reversed_orders(session, shop, code_id, creator_client):
    order = create_paid_order(session, create_variant(session, shop), discount_code_id=code_id)

    reverse_orders(session, order.payment_id)

    assert list_values(creator_client, "revenueMinor") == [0]


def test_list_runs_a_constant_number_of_queries(session, shop, creator_client):
    for index in range(5):
        create_discount_code(session, shop, code=f"CODE{index}")

    with record_queries() as statements:
        creator_client.get("/discount-codes")

    assert len(statements) == 4
