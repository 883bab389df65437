import pytest
from sqlalchemy import select

from fanfold.core.outbox import publish_event
from fanfold.followers.models import Follow, RestockAlert
from fanfold.followers.release_tasks import ReleaseEmailDue
from fanfold.followers.restock_tasks import RestockEmailDue
from tests.factories.catalog import create_product, create_variant
from tests.factories.followers import create_follow, create_restock_alert
from tests.factories.shops import create_shop
from tests.support.background import run_outbox


def read_unsubscribe_url(session, inbox, event):
    publish_event(session, event)
    run_outbox(session)
    # The raw header, because mail providers do not decode RFC 2047 words in it.
    return dict(inbox.emails[-1].message.raw_items())["List-Unsubscribe"].strip().strip("<>")


def get_follower_ids(session):
    return session.scalars(select(Follow.user_id)).all()


@pytest.fixture
def release_url(session, inbox, shop, fan):
    create_follow(session, shop, fan)
    event = ReleaseEmailDue(product_id=create_product(session, shop).id, user_id=fan.id)
    return read_unsubscribe_url(session, inbox, event)


@pytest.fixture
def restock_url(session, inbox, shop, fan):
    event = RestockEmailDue(variant_id=create_variant(session, shop).id, user_id=fan.id)
    return read_unsubscribe_url(session, inbox, event)


def test_one_click_post_unfollows_without_sign_in(session, guest_client, release_url):
    guest_client.post(release_url, data={"List-Unsubscribe": "One-Click"})

    assert get_follower_ids(session) == []


def test_get_shows_form(guest_client, release_url):
    assert '<form method="post">' in guest_client.get(release_url).text


def test_get_keeps_follow(session, fan, guest_client, release_url):
    guest_client.get(release_url)

    assert get_follower_ids(session) == [fan.id]


def test_repeated_post_succeeds(guest_client, release_url):
    guest_client.post(release_url)

    assert "You're unsubscribed" in guest_client.post(release_url).text


def test_truncated_token_returns_404_page(guest_client, release_url):
    response = guest_client.post(release_url[:-4])

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_restock_link_cancels_only_alerts_of_shop(session, shop, fan, guest_client, restock_url):
    other_variant = create_variant(session, create_shop(session), stock=0)
    create_restock_alert(session, other_variant, fan)
    create_restock_alert(session, create_variant(session, shop, stock=0), fan)

    guest_client.post(restock_url)

    assert session.scalars(select(RestockAlert.variant_id)).all() == [other_variant.id]


def test_restock_link_keeps_follow(session, shop, fan, guest_client, restock_url):
    create_follow(session, shop, fan)

    guest_client.post(restock_url)

    assert get_follower_ids(session) == [fan.id]
