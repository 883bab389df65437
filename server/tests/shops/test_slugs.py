from functools import partial

import pytest

from fanfold.core.errors import NotFoundError
from fanfold.shops.access import get_public_shop
from fanfold.shops.models import ShopSlug
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently
from tests.support.shop_setup import put_shop


@pytest.fixture
def shop(session):
    return create_shop(session, slug="first-name")


def test_taken_slug_returns_409(new_creator_client, shop):
    response = put_shop(new_creator_client, shop.slug)

    assert response.status_code == 409
    assert response.json == {
        "code": "slug_taken",
        "message": "This link is taken.",
        "fieldErrors": {"slug": "This link is taken."},
    }


def test_taken_slug_saves_nothing(new_creator_client, shop):
    put_shop(new_creator_client, shop.slug, displayName="Copy")

    assert new_creator_client.get("/me/shop").status_code == 404
    assert shop.display_name == "Run With Me"


def test_slug_goes_to_one_of_two_concurrent_creators(session, creator_client, new_creator_client):
    clients = [creator_client, new_creator_client]

    responses = run_concurrently(session, [partial(put_shop, client, "run") for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("slug", ["Run-5K", " run-5k ", "ｒｕｎ-５ｋ"])
def test_slug_is_normalized(new_creator_client, slug):
    assert put_shop(new_creator_client, slug).json["slug"] == "run-5k"


@pytest.mark.parametrize("slug", ["ab", "a" * 31, "run_with_me", "run with me", "müller"])
def test_invalid_slug_is_flagged(new_creator_client, slug):
    response = put_shop(new_creator_client, slug)

    assert response.json["fieldErrors"] == {
        "slug": "Use 3 to 30 characters: letters a to z, digits and hyphens."
    }


@pytest.mark.parametrize("slug", ["first-name", "second-name"])
def test_both_slugs_resolve_after_a_rename(session, creator_client, shop, slug):
    put_shop(creator_client, "second-name")

    assert get_public_shop(session, slug) == shop


def test_rename_lists_the_previous_slug(creator_client):
    assert put_shop(creator_client, "second-name").json["previousSlugs"] == ["first-name"]


def test_rename_can_deactivate_the_previous_slug(session, creator_client):
    put_shop(creator_client, "second-name", shouldKeepPreviousLink=False)

    with pytest.raises(NotFoundError):
        get_public_shop(session, "first-name")


def test_save_without_a_rename_keeps_the_slug_active(session, creator_client, shop):
    put_shop(creator_client, "first-name", shouldKeepPreviousLink=False)

    assert get_public_shop(session, "first-name") == shop


def test_deactivated_slug_stays_reserved(creator_client, new_creator_client):
    put_shop(creator_client, "second-name", shouldKeepPreviousLink=False)

    assert put_shop(new_creator_client, "first-name").status_code == 409


def test_shop_can_return_to_its_deactivated_slug(session, creator_client, shop):
    put_shop(creator_client, "second-name", shouldKeepPreviousLink=False)

    put_shop(creator_client, "first-name")

    assert get_public_shop(session, "first-name") == shop


@pytest.mark.parametrize(("slug", "expected_status"), [("unused-name", 422), ("name-0", 200)])
def test_shop_with_20_slugs_can_only_reuse_them(
    session, creator_client, shop, slug, expected_status
):
    session.add_all(ShopSlug(slug=f"name-{index}", shop_id=shop.id) for index in range(19))

    assert put_shop(creator_client, slug).status_code == expected_status
