import pytest

from tests.factories.shops import create_shop
from tests.support.database import record_queries
from tests.support.messages import send_message


def get_blocked_names(client):
    return [block["displayName"] for block in client.get("/blocks").json["items"]]


@pytest.mark.parametrize("sender_fixture", ["fan_client", "creator_client"])
def test_block_stops_messages_in_both_directions(request, fan_client, thread, sender_fixture):
    fan_client.put(f"/threads/{thread.id}/block")

    assert send_message(request.getfixturevalue(sender_fixture), thread.id).status_code == 403


def test_unblock_allows_messages(fan_client, creator_client, thread):
    fan_client.put(f"/threads/{thread.id}/block")

    fan_client.delete(f"/threads/{thread.id}/block")

    assert send_message(creator_client, thread.id).status_code == 200


def test_blocked_user_cannot_remove_block(fan_client, creator_client, thread):
    creator_client.put(f"/threads/{thread.id}/block")

    fan_client.delete(f"/threads/{thread.id}/block")

    assert get_blocked_names(creator_client) == ["Sam"]


def test_repeated_block_is_listed_once_under_shop_name(fan_client, thread):
    fan_client.put(f"/threads/{thread.id}/block")
    fan_client.put(f"/threads/{thread.id}/block")

    assert get_blocked_names(fan_client) == ["Run With Me"]


def test_block_list_omits_creator_user_id(shop, fan_client, thread):
    fan_client.put(f"/threads/{thread.id}/block")

    [block] = fan_client.get("/blocks").json["items"]

    assert str(shop.owner_id) not in str(block)


@pytest.mark.parametrize(
    ("blocker_fixture", "blocked_fixture"),
    [("fan_client", "creator_client"), ("creator_client", "fan_client")],
)
def test_block_is_not_listed_for_blocked_user(request, thread, blocker_fixture, blocked_fixture):
    request.getfixturevalue(blocker_fixture).put(f"/threads/{thread.id}/block")

    assert get_blocked_names(request.getfixturevalue(blocked_fixture)) == []


def test_blocking_shop_does_not_block_its_owner_as_fan(
    session, fan, fan_client, creator_client, thread
):
    fan_shop = create_shop(session, owner=fan)
    fan_client.put(f"/threads/{thread.id}/block")

    thread = creator_client.post("/threads", json={"shopSlug": fan_shop.slug}).json

    assert thread["canSend"] is True


def test_block_returns_404_for_non_participant(staff_client, thread):
    assert staff_client.put(f"/threads/{thread.id}/block").status_code == 404


def test_block_list_runs_two_queries(fan_client, thread):
    fan_client.put(f"/threads/{thread.id}/block")

    with record_queries() as statements:
        fan_client.get("/blocks")

    assert len(statements) == 2
