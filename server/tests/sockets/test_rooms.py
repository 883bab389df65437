"""Events arrive in order, so receiving a later event first shows that an earlier one was absent."""

from fanfold.auth.models import Role
from fanfold.auth.users import revoke_role
from fanfold.core.live_updates import STAFF_ROOM, get_shop_room, get_user_room, invalidate_resources
from tests.factories.catalog import create_variant
from tests.factories.orders import create_paid_order
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.sockets import send_invalidation


def test_creator_receives_a_sale(session, connect_user, shop):
    variant = create_variant(session, shop)
    client = connect_user(shop.owner_id)

    create_paid_order(session, variant)

    assert "orders" in client.receive_resources()


def test_fan_receives_a_reply(connect_user, shop, fan, fan_client, creator_client):
    thread_id = fan_client.post("/threads", json={"shopSlug": shop.slug}).json["id"]
    client = connect_user(fan.id)

    body = {"clientMessageId": "1", "text": "Hello"}
    creator_client.post(f"/threads/{thread_id}/messages", json=body)

    assert client.receive_resources() == ["threads"]


def test_socket_receives_no_events_of_other_users(session, connect_user, shop, fan):
    client = connect_user(fan.id)

    send_invalidation(session, get_user_room(shop.owner_id), "account")
    send_invalidation(session, get_shop_room(shop.id), "stats")
    send_invalidation(session, STAFF_ROOM, "abuseReports")
    send_invalidation(session, get_user_room(fan.id), "threads")

    assert client.receive_resources() == ["threads"]


def test_event_without_rooms_reaches_no_socket(session, connect_user, fan):
    client = connect_user(fan.id)

    invalidate_resources(session, [], ["orders"])
    send_invalidation(session, get_user_room(fan.id), "threads")

    assert client.receive_resources() == ["threads"]


def test_rolled_back_change_sends_no_event(session, connect_user, fan):
    client = connect_user(fan.id)

    invalidate_resources(session, [get_user_room(fan.id)], ["orders"])
    session.rollback()
    send_invalidation(session, get_user_room(fan.id), "threads")

    assert client.receive_resources() == ["threads"]


def test_staff_member_joins_the_staff_room(session, connect_user):
    client = connect_user(create_user(session, roles=[Role.STAFF]).id)

    send_invalidation(session, STAFF_ROOM, "inboundShipments")

    assert client.receive_resources() == ["inboundShipments"]


def test_socket_joins_a_shop_created_after_connecting(session, socket_server, connect_user):
    creator = create_user(session, roles=[Role.CREATOR])
    client = connect_user(creator.id)

    shop = create_shop(session, owner=creator)
    socket_server.refresh_rooms()
    send_invalidation(session, get_shop_room(shop.id), "stats")

    assert client.receive_resources() == ["stats"]


def test_socket_leaves_the_staff_room_when_the_role_is_revoked(
    session, socket_server, connect_user
):
    user = create_user(session, roles=[Role.STAFF])
    client = connect_user(user.id)

    revoke_role(user, Role.STAFF)
    session.commit()
    socket_server.refresh_rooms()
    send_invalidation(session, STAFF_ROOM, "abuseReports")
    send_invalidation(session, get_user_room(user.id), "account")

    assert client.receive_resources() == ["account"]
