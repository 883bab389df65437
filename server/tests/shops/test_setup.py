from functools import partial

import pytest
from sqlalchemy import text

from tests.factories.addresses import build_address
from tests.factories.catalog import create_image
from tests.support.concurrency import run_concurrently
from tests.support.shop_setup import put_shop


def test_own_shop_returns_404_before_setup(new_creator_client):
    assert new_creator_client.get("/me/shop").status_code == 404


def test_setup_returns_the_shop_link(new_creator_client):
    response = put_shop(new_creator_client, "run-with-me")

    assert response.json["url"] == "https://fanfold.example/s/run-with-me"


def test_setup_returns_a_share_link_per_channel(new_creator_client):
    links = put_shop(new_creator_client, "run").json["shareLinks"]

    assert {link["source"]: link["url"] for link in links} == {
        "instagram": "https://fanfold.example/s/run?ref=instagram",
        "tiktok": "https://fanfold.example/s/run?ref=tiktok",
        "youtube": "https://fanfold.example/s/run?ref=youtube",
        "x": "https://fanfold.example/s/run?ref=x",
        "twitch": "https://fanfold.example/s/run?ref=twitch",
        "discord": "https://fanfold.example/s/run?ref=discord",
        "newsletter": "https://fanfold.example/s/run?ref=newsletter",
    }


def test_concurrent_setups_by_one_creator_give_one_shop(session, new_creator_client):
    responses = run_concurrently(session, [partial(put_shop, new_creator_client)] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert responses[0].json["id"] == responses[1].json["id"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "Nöctilune"),
        ("bio", "Synths 🎹\nfor the last train home."),
        ("accentColor", "#4F3CC9"),
        ("layout", "list"),
        ("defaultCurrency", "JPY"),
        ("socialLinks", [{"type": "x", "url": "https://x.com/noctilune"}]),
        ("returnAddress", build_address(line1="Neuer Weg 1").model_dump()),
        ("timeZone", "America/Chicago"),
    ],
)
def test_edit_saves_field(creator_client, shop, field, value):
    put_shop(creator_client, shop.slug, **{field: value})

    assert creator_client.get("/me/shop").json[field] == value


@pytest.mark.parametrize(
    ("field", "value", "expected_path"),
    [
        ("displayName", "  ", "displayName"),
        ("bio", "x" * 301, "bio"),
        ("accentColor", "red", "accentColor"),
        ("defaultCurrency", "BTC", "defaultCurrency"),
        ("timeZone", "Europe/Atlantis", "timeZone"),
        ("socialLinks", [{"type": "x", "url": "https://example.com"}], "socialLinks.0.url"),
        ("socialLinks", [{"type": "fax", "url": "maya"}], "socialLinks.0.type"),
        ("socialLinks", [{"type": "x", "url": "maya"}] * 2, "socialLinks"),
        ("returnAddress", build_address(postal_code="1").model_dump(), "returnAddress.postalCode"),
    ],
)
def test_invalid_field_is_flagged(new_creator_client, field, value, expected_path):
    response = put_shop(new_creator_client, **{field: value})

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [expected_path]


def test_social_handle_is_saved_as_a_url(new_creator_client):
    response = put_shop(new_creator_client, socialLinks=[{"type": "x", "url": " @maya "}])

    assert response.json["socialLinks"] == [{"type": "x", "url": "https://x.com/maya"}]


def test_return_address_sets_the_ship_from_country(creator_client, shop):
    address = build_address(city="Paris", postal_code="75001", country="FR")

    put_shop(creator_client, shop.slug, returnAddress=address.model_dump())

    assert shop.ship_from_country == "FR"


def test_return_address_is_encrypted_in_the_database(session, new_creator_client):
    put_shop(new_creator_client, returnAddress=build_address(line1="Privatweg 3").model_dump())

    assert b"Privatweg" not in session.scalar(text("SELECT return_address FROM shops"))


@pytest.mark.parametrize("name", ["avatar", "banner"])
def test_own_image_can_be_attached(session, creator_client, shop, name):
    image = create_image(session, shop.owner_id)

    response = put_shop(creator_client, shop.slug, **{f"{name}ImageId": image.id})

    assert response.json[name]["url"] == f"https://fanfold.example/media/{image.id}/full.jpg"


@pytest.mark.parametrize("field", ["avatarImageId", "bannerImageId"])
def test_image_of_another_user_is_refused(session, new_creator_client, fan, field):
    response = put_shop(new_creator_client, **{field: create_image(session, fan.id).id})

    assert response.json["fieldErrors"] == {field: "A photo is missing. Upload it again."}


def test_edit_keeps_the_suspension_reason(creator_client, shop):
    shop.suspension_reason = "Counterfeit goods"

    response = put_shop(creator_client, shop.slug)

    assert response.json["suspensionReason"] == "Counterfeit goods"
