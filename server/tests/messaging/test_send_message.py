from functools import partial

import pytest
from sqlalchemy import text

from fanfold.core.clock import get_current_time
from fanfold.core.live_updates import get_user_room
from fanfold.messaging.models import ThreadRole
from fanfold.settings import RateLimitSettings
from tests.factories.catalog import create_product, create_variant
from tests.factories.messaging import create_block, create_thread
from tests.factories.orders import create_paid_order
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently
from tests.support.live_updates import record_invalidations
from tests.support.messages import send_message


def list_messages(client, thread):
    return client.get(f"/threads/{thread.id}/messages").json["items"]


def test_message_reaches_the_other_side(thread, fan_client, creator_client):
    send_message(fan_client, thread.id, text="  <b>Hi</b>\n100% 🎉 ")

    [message] = list_messages(creator_client, thread)
    assert (message["text"], message["isOwn"]) == ("<b>Hi</b>\n100% 🎉", False)


def test_message_invalidates_the_threads_of_both_sides(shop, fan, thread, fan_client):
    with record_invalidations() as invalidations:
        send_message(fan_client, thread.id)

    assert invalidations == {
        (get_user_room(fan.id), "threads"),
        (get_user_room(shop.owner_id), "threads"),
    }


def test_text_is_encrypted_in_the_database(session, thread, fan_client):
    send_message(fan_client, thread.id, text="Send it to Privatweg 3")

    assert b"Privatweg" not in session.scalar(text("SELECT text FROM messages"))


def test_text_may_have_1000_code_points(thread, fan_client):
    assert send_message(fan_client, thread.id, text="🎉" * 1000).status_code == 200


@pytest.mark.parametrize(
    "invalid_text",
    ["", " \n ", "a" * 1001, "a\0b", "\ud83c"],
    ids=["empty", "blank", "too_long", "nul", "lone_surrogate"],
)
def test_invalid_text_is_flagged(thread, fan_client, invalid_text):
    response = send_message(fan_client, thread.id, text=invalid_text)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["text"])


def test_repeated_client_message_id_returns_the_stored_message(thread, fan_client):
    first_message = send_message(fan_client, thread.id).json

    assert send_message(fan_client, thread.id).json == first_message
    assert list_messages(fan_client, thread) == [first_message]


def test_both_sides_may_use_the_same_client_message_id(thread, fan_client, creator_client):
    send_message(fan_client, thread.id)

    assert send_message(creator_client, thread.id, text="Yes").json["text"] == "Yes"


def test_concurrent_retries_store_one_message(session, thread, fan_client):
    responses = run_concurrently(session, [partial(send_message, fan_client, thread.id)] * 4)

    assert [response.json["sequenceNumber"] for response in responses] == [1, 1, 1, 1]


def test_concurrent_messages_get_consecutive_numbers(session, thread, fan_client, creator_client):
    requests = [
        partial(send_message, client, thread.id, clientMessageId=client_message_id)
        for client in (fan_client, creator_client)
        for client_message_id in ("first", "second")
    ]

    responses = run_concurrently(session, requests)

    assert sorted(response.json["sequenceNumber"] for response in responses) == [1, 2, 3, 4]


def test_sending_is_rate_limited(thread, fan_client, override_settings):
    override_settings(rate_limits=RateLimitSettings(messages="2/hour"))

    responses = [send_message(fan_client, thread.id, clientMessageId=key) for key in "abc"]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_message_names_its_product_and_order(session, shop, fan, thread, fan_client):
    variant = create_variant(session, shop, title="Trail Cap")
    order = create_paid_order(session, variant, buyer=fan)

    response = send_message(fan_client, thread.id, productId=variant.product_id, orderId=order.id)

    assert response.json["product"]["title"] == "Trail Cap"
    assert response.json["order"] == {"id": str(order.id), "number": order.number}


def test_product_of_another_shop_is_refused(session, thread, fan_client):
    product = create_product(session, create_shop(session))

    assert send_message(fan_client, thread.id, productId=product.id).status_code == 404


def test_order_of_another_buyer_is_refused(session, shop, thread, creator_client):
    order = create_paid_order(session, create_variant(session, shop))

    assert send_message(creator_client, thread.id, orderId=order.id).status_code == 404


@pytest.mark.parametrize("blocker_role", ThreadRole)
def test_block_stops_both_sides(session, thread, fan_client, creator_client, blocker_role):
    create_block(session, thread, blocker_role)

    assert send_message(fan_client, thread.id).status_code == 403
    assert send_message(creator_client, thread.id).status_code == 403


def test_block_is_disclosed_only_to_the_blocker(session, thread, fan_client, creator_client):
    create_block(session, thread, ThreadRole.CREATOR)

    assert creator_client.get(f"/threads/{thread.id}").json["sendRestriction"] == "blocked_by_you"
    assert fan_client.get(f"/threads/{thread.id}").json["sendRestriction"] == "unavailable"


def test_block_leaves_other_threads_open(session, shop, fan, thread, fan_client):
    create_block(session, create_thread(session, shop), ThreadRole.CREATOR)
    create_block(session, create_thread(session, create_shop(session), fan), ThreadRole.CREATOR)

    assert send_message(fan_client, thread.id).status_code == 200


def test_suspended_shop_cannot_send(shop, thread, creator_client):
    shop.suspended_at = get_current_time()

    assert send_message(creator_client, thread.id).status_code == 403


def test_deleted_account_receives_no_message(fan, thread, creator_client):
    fan.deleted_at = get_current_time()

    assert send_message(creator_client, thread.id).status_code == 403
