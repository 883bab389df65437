import pytest

from tests.factories.catalog import create_image, create_product
from tests.factories.shops import create_shop
from tests.support.product_editor import load_form, post_product, put_product


def test_create_returns_the_product_link(session, creator_client, shop):
    response = post_product(session, creator_client, shop)

    assert response.status_code == 201
    assert response.json["url"] == f"https://fanfold.example/s/{shop.slug}/p/{response.json['id']}"


def test_product_has_share_links(session, creator_client, shop):
    product = post_product(session, creator_client, shop).json

    assert {"source": "tiktok", "url": f"{product['url']}?ref=tiktok"} in product["shareLinks"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "🎽" * 80),
        ("description", "Heavy cotton.\nRelaxed fit."),
        ("priceMinor", 3200),
        ("currency", "JPY"),
        ("weightGrams", 420),
        ("isSoldInternationally", False),
        ("tariffCode", "8523809000"),
        ("originCountry", "JP"),
        ("personalizationPrompt", "Who is it for?"),
        ("releaseAt", "2030-05-01T18:00:00Z"),
        ("purchaseLimit", 2),
        ("editionSize", 200),
    ],
)
def test_update_saves_field(session, creator_client, shop, field, value):
    product = create_product(session, shop)

    put_product(creator_client, product.id, **{field: value})

    assert creator_client.get(f"/products/{product.id}").json[field] == value


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("title", " Sunrise\n Tee ", "Sunrise Tee"),
        ("tariffCode", "6109.10 00", "61091000"),
        ("tariffCode", "６１０９．１０", "610910"),
        ("originCountry", "pt", "PT"),
        ("releaseAt", "2030-05-01T20:00:00+02:00", "2030-05-01T18:00:00Z"),
    ],
)
def test_create_normalizes_field(session, creator_client, shop, field, value, expected_value):
    response = post_product(session, creator_client, shop, **{field: value})

    assert response.json[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("title", "x" * 81),
        ("title", "Sunrise\0Tee"),
        pytest.param("description", "x" * 2001, id="description-too-long"),
        ("priceMinor", -1),
        ("priceMinor", 10**30),
        ("priceMinor", 19.9),
        ("weightGrams", 30_001),
        ("variants", []),
        ("variants", [{"label": str(index)} for index in range(51)]),
        ("tariffCode", "61091"),
        ("tariffCode", "61091000001"),
        ("originCountry", "XX"),
        ("releaseAt", "2030-05-01T18:00:00"),
        ("releaseAt", "9999-12-31T23:59:59-12:00"),
        ("purchaseLimit", 0),
        ("editionSize", 0),
    ],
)
def test_create_flags_invalid_field(session, creator_client, shop, field, value):
    response = post_product(session, creator_client, shop, **{field: value})

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [field]


def test_huf_price_must_be_whole_forints(session, creator_client, shop):
    response = post_product(session, creator_client, shop, currency="HUF", priceMinor=499_050)

    assert response.json["fieldErrors"] == {"priceMinor": "Enter a whole amount for HUF."}


def test_images_keep_the_submitted_order(session, creator_client, shop):
    image_ids = [str(create_image(session, shop.owner_id).id) for _ in range(8)]

    response = post_product(session, creator_client, shop, imageIds=image_ids)

    assert [image["id"] for image in response.json["images"]] == image_ids


def test_ninth_image_is_refused(session, creator_client, shop):
    image_ids = [create_image(session, shop.owner_id).id for _ in range(9)]

    response = post_product(session, creator_client, shop, imageIds=image_ids)

    assert response.json["fieldErrors"] == {"imageIds": "Add at most 8."}


def test_duplicate_image_is_refused(session, creator_client, shop):
    image = create_image(session, shop.owner_id)

    response = post_product(session, creator_client, shop, imageIds=[image.id, image.id])

    assert response.json["fieldErrors"] == {"imageIds": "Add each photo only once."}


def test_image_of_another_user_is_refused(session, creator_client, shop, fan):
    image = create_image(session, fan.id)

    response = post_product(session, creator_client, shop, imageIds=[image.id])

    assert response.json["fieldErrors"] == {"imageIds": "A photo is missing. Upload it again."}


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/archive"), ("POST", "/unarchive")],
)
def test_product_of_another_shop_returns_404(session, creator_client, shop, method, path_suffix):
    form = load_form(creator_client, create_product(session, shop).id)
    path = f"/products/{create_product(session, create_shop(session)).id}{path_suffix}"

    assert creator_client.open(path, method=method, json=form).status_code == 404
