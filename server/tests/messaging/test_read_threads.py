import pytest

from fanfold.catalog.models import ProductStatus
from tests.factories.catalog import create_product, create_variant
from tests.factories.messaging import create_message, create_thread
from tests.factories.orders import create_paid_order, create_pending_order
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.api_client import create_client
from tests.support.database import record_queries


def get_values(response, field_name):
    return [item[field_name] for item in response.json["items"]]


def test_threads_are_paged_by_their_last_message(session, shop, thread, creator_client):
    create_message(session, thread, text="First")
    create_message(session, create_thread(session, shop), text="Second")
    create_message(session, thread, sender_id=shop.owner_id, text="Third")

    first_page = creator_client.get("/threads?role=creator&limit=1")
    cursor = first_page.json["nextCursor"]
    second_page = creator_client.get(f"/threads?role=creator&limit=1&cursor={cursor}")

    assert get_values(first_page, "lastMessageText") == ["Third"]
    assert get_values(second_page, "lastMessageText") == ["Second"]


def test_unread_filter_omits_read_threads(session, shop, thread, creator_client):
    create_message(session, thread, text="Unread")
    create_message(session, create_thread(session, shop), sender_id=shop.owner_id)

    response = creator_client.get("/threads?role=creator&unreadOnly=true")

    assert get_values(response, "lastMessageText") == ["Unread"]


def test_each_role_has_its_own_list(session, fan, thread, fan_client):
    create_message(session, thread, text="To another shop")
    own_shop = create_shop(session, owner=fan)
    create_message(session, create_thread(session, own_shop), text="To my shop")

    assert get_values(fan_client.get("/threads?role=fan"), "lastMessageText") == ["To another shop"]
    assert get_values(fan_client.get("/threads?role=creator"), "lastMessageText") == ["To my shop"]


def test_history_pages_do_not_shift_when_a_message_arrives(session, thread, fan_client):
    for text in ("One", "Two", "Three"):
        create_message(session, thread, text=text)
    url = f"/threads/{thread.id}/messages?limit=2"

    first_page = fan_client.get(url)
    create_message(session, thread, text="Four")
    second_page = fan_client.get(f"{url}&cursor={first_page.json['nextCursor']}")

    assert get_values(first_page, "text") == ["Three", "Two"]
    assert get_values(second_page, "text") == ["One"]


def test_message_hides_a_product_that_is_not_published(session, shop, thread, fan_client):
    product = create_product(session, shop, status=ProductStatus.DRAFT)
    create_message(session, thread, product_id=product.id)

    assert get_values(fan_client.get(f"/threads/{thread.id}/messages"), "product") == [None]


def test_message_remains_when_its_product_is_deleted(session, shop, thread, fan_client):
    product = create_product(session, shop)
    create_message(session, thread, text="In blue?", product_id=product.id)

    session.delete(product)

    assert get_values(fan_client.get(f"/threads/{thread.id}/messages"), "text") == ["In blue?"]


def test_creator_sees_only_this_fans_paid_orders_at_this_shop(
    session, shop, fan, thread, creator_client
):
    variant = create_variant(session, shop)
    expected_order = create_paid_order(session, variant, buyer=fan)
    create_pending_order(session, variant, buyer=fan)
    create_paid_order(session, variant)
    create_paid_order(session, create_variant(session, create_shop(session)), buyer=fan)

    response = creator_client.get(f"/threads/{thread.id}/orders")

    assert get_values(response, "number") == [expected_order.number]


@pytest.mark.parametrize("path", ["/threads?role=fan", "/threads/{id}", "/threads/{id}/messages"])
def test_fan_sees_nothing_of_the_creators_account(session, shop, thread, fan_client, path):
    create_message(session, thread, sender_id=shop.owner_id)

    response = fan_client.get(path.format(id=thread.id))

    assert response.status_code == 200
    assert str(shop.owner_id) not in response.text
    assert "Maya" not in response.text


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("GET", "/orders", None),
        ("POST", "/messages", {"clientMessageId": "first", "text": "Hello"}),
        ("POST", "/read", {"sequenceNumber": 1}),
    ],
)
def test_thread_of_other_users_is_not_found(session, thread, method, suffix, body):
    client = create_client(session, create_user(session).id)

    response = client.open(f"/threads/{thread.id}{suffix}", method=method, json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("/threads?role=creator", 3), ("/threads/{id}/messages", 3), ("/threads/{id}/orders", 4)],
)
def test_list_has_a_constant_query_count(
    session, shop, fan, thread, creator_client, path, expected_query_count
):
    for _ in range(3):
        variant = create_variant(session, shop)
        order = create_paid_order(session, variant, buyer=fan)
        create_message(session, thread, product_id=variant.product_id, order_id=order.id)
        create_message(session, create_thread(session, shop))
    url = path.format(id=thread.id)

    with record_queries() as statements:
        creator_client.get(url)

    assert len(statements) == expected_query_count
