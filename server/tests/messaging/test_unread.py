from datetime import timedelta
from functools import partial

import pytest

from fanfold.auth.models import User
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.messaging.models import ThreadRole
from fanfold.messaging.tasks import queue_unread_emails
from tests.factories.messaging import create_block, create_message, create_thread
from tests.support.background import run_outbox, run_task
from tests.support.concurrency import run_concurrently


@pytest.fixture
def advance_minutes(session, time_machine):
    """Return a function that advances the clock and sends the emails that are due."""
    time_machine.move_to(get_current_time(), tick=False)

    def advance_clock(minutes):
        time_machine.shift(timedelta(minutes=minutes))
        run_task(session, queue_unread_emails)
        run_outbox(session)

    return advance_clock


def mark_thread_read(client, thread_id, sequence_number):
    return client.post(f"/threads/{thread_id}/read", json={"sequenceNumber": sequence_number})


def get_unread_counts(client):
    return client.get("/threads/unread-counts").json


def test_unread_counts_sum_the_other_sides_messages(session, shop, thread, creator_client):
    create_message(session, thread)
    create_message(session, thread, sender_id=shop.owner_id)
    create_message(session, create_thread(session, shop))

    assert get_unread_counts(creator_client) == {"creator": 2, "fan": 0}


def test_later_message_stays_unread(session, thread, creator_client):
    for _ in range(3):
        create_message(session, thread)

    mark_thread_read(creator_client, thread.id, 2)

    assert get_unread_counts(creator_client)["creator"] == 1


def test_delayed_request_makes_nothing_unread_again(session, thread, creator_client):
    create_message(session, thread)
    create_message(session, thread)

    mark_thread_read(creator_client, thread.id, 2)
    mark_thread_read(creator_client, thread.id, 1)

    assert get_unread_counts(creator_client)["creator"] == 0


def test_concurrent_read_requests_keep_the_highest_number(session, thread, creator_client):
    for _ in range(8):
        create_message(session, thread)

    run_concurrently(
        session,
        [partial(mark_thread_read, creator_client, thread.id, number) for number in range(1, 9)],
    )

    assert get_unread_counts(creator_client)["creator"] == 0


def test_no_email_is_sent_before_15_minutes(session, thread, inbox, advance_minutes):
    create_message(session, thread)

    advance_minutes(14)

    assert not inbox.emails


def test_fan_is_emailed_in_the_shops_name(session, shop, fan, thread, inbox, advance_minutes):
    create_message(session, thread, sender_id=shop.owner_id)

    advance_minutes(15)

    [email] = inbox.get_emails(fan.email)
    assert email.subject == "Run With Me sent you a message"
    assert f"https://fanfold.example/open/threads/{thread.id}" in email.text


def test_consecutive_unread_messages_cause_one_email(session, shop, thread, inbox, advance_minutes):
    for minutes in (10, 5, 60):
        create_message(session, thread)
        advance_minutes(minutes)

    [email] = inbox.get_emails(session.get_one(User, shop.owner_id).email)
    assert email.subject == "Sam sent you 2 messages"


def test_read_message_causes_no_email(session, thread, creator_client, inbox, advance_minutes):
    create_message(session, thread)
    mark_thread_read(creator_client, thread.id, 1)

    advance_minutes(15)

    assert not inbox.emails


def test_message_after_reading_causes_another_email(
    session, thread, creator_client, inbox, advance_minutes
):
    create_message(session, thread)
    advance_minutes(15)
    mark_thread_read(creator_client, thread.id, 1)

    create_message(session, thread)
    advance_minutes(15)

    assert len(inbox.emails) == 2


def test_blocked_sender_causes_no_email(session, thread, inbox, advance_minutes):
    create_message(session, thread)
    create_block(session, thread, ThreadRole.CREATOR)

    advance_minutes(15)

    assert not inbox.emails


def test_concurrent_workers_send_one_email(session, thread, inbox, time_machine):
    create_message(session, thread)
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    run_concurrently(session, [lambda: run_task(create_session(), queue_unread_emails)] * 3)
    run_outbox(session)

    assert len(inbox.emails) == 1
