from datetime import UTC, datetime

import pytest
from sqlalchemy import delete

from fanfold.catalog.models import Product, ProductStatus, Tier
from fanfold.catalog.status import set_product_status
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.core.outbox import publish_event
from fanfold.followers.models import Follow
from fanfold.followers.release_tasks import (
    ReleaseBatchDue,
    ReleaseEmailDue,
    announce_due_releases,
    queue_release_emails,
)
from tests.factories.catalog import create_product, create_variant
from tests.factories.followers import create_follow
from tests.factories.shops import create_shop
from tests.support.background import run_outbox, run_task
from tests.support.concurrency import run_concurrently

RELEASE_TIME = datetime(2030, 5, 1, 18, tzinfo=UTC)


@pytest.fixture(autouse=True)
def follow(session, shop, fan):
    return create_follow(session, shop, fan)


def publish_product(session, shop, **options):
    variant = create_variant(session, shop, status=ProductStatus.DRAFT, **options)
    product = session.get_one(Product, variant.product_id)
    set_product_status(session, product, ProductStatus.PUBLISHED)
    run_outbox(session)
    return product


def send_announcements(session):
    run_task(session, announce_due_releases)
    run_outbox(session)


def test_release_emails_only_followers_of_shop(session, inbox, shop, fan):
    create_follow(session, create_shop(session))
    publish_product(session, shop)

    send_announcements(session)

    [email] = inbox.emails
    assert (email.recipient, email.subject) == (fan.email, "New from Run With Me: Sunrise Tee")


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2030-05-01T17:59:59Z", 0), ("2030-05-01T18:00:00Z", 1)]
)
def test_scheduled_release_is_announced_at_release_time(
    session, inbox, shop, time_machine, now, expected_count
):
    time_machine.move_to(now, tick=False)
    publish_product(session, shop, release_at=RELEASE_TIME)

    send_announcements(session)

    assert len(inbox.emails) == expected_count


def test_retried_release_task_sends_no_second_email(session, inbox, shop):
    publish_product(session, shop)

    send_announcements(session)
    send_announcements(session)

    assert len(inbox.emails) == 1


def test_concurrent_release_tasks_send_one_email(session, inbox, shop):
    publish_product(session, shop)

    run_concurrently(session, [lambda: run_task(create_session(), announce_due_releases)] * 4)
    run_outbox(session)

    assert len(inbox.emails) == 1


def test_republishing_sends_no_second_email(session, inbox, shop):
    product = publish_product(session, shop)
    send_announcements(session)

    set_product_status(session, product, ProductStatus.ARCHIVED)
    set_product_status(session, product, ProductStatus.PUBLISHED)
    run_outbox(session)
    send_announcements(session)

    assert len(inbox.emails) == 1


def test_premium_product_without_warehouse_stock_is_not_announced(session, inbox, shop):
    publish_product(session, shop, tier=Tier.PREMIUM, fulfillment_stock=0)

    send_announcements(session)

    assert inbox.emails == []


def test_release_of_suspended_shop_is_not_announced(session, inbox, shop):
    publish_product(session, shop)
    shop.suspended_at = get_current_time()

    send_announcements(session)

    assert inbox.emails == []


def test_queued_email_is_dropped_after_unfollow(session, inbox, shop, fan):
    product = create_product(session, shop)
    publish_event(session, ReleaseEmailDue(product_id=product.id, user_id=fan.id))

    session.execute(delete(Follow))
    run_outbox(session)

    assert inbox.emails == []


def test_each_follower_of_several_batches_receives_one_email(session, inbox, shop):
    for _ in range(29):
        create_follow(session, shop)
    publish_product(session, shop)

    send_announcements(session)

    recipients = [email.recipient for email in inbox.emails]
    assert len(recipients) == len(set(recipients)) == 30


def test_sign_in_code_waits_for_only_one_batch(session, inbox, shop, guest_client):
    for _ in range(29):
        create_follow(session, shop)
    queue_release_emails(session, ReleaseBatchDue(product_id=create_product(session, shop).id))

    guest_client.post("/auth/login", json={"email": "new@example.com"})
    run_outbox(session)

    assert inbox.emails[25].recipient == "new@example.com"
