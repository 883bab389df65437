import pytest

from fanfold.catalog.models import ProductStatus, Tier, Variant
from tests.factories.catalog import create_image, create_product, create_variant
from tests.factories.shops import create_shop
from tests.support.database import record_queries


@pytest.fixture
def mixed_products(session, shop):
    create_variant(session, shop, title="In stock", stock=4)
    create_variant(session, shop, title="Low", stock=3)
    create_variant(session, shop, title="Low Premium", stock=9, tier=Tier.PREMIUM)
    create_variant(session, shop, title="Draft", stock=0, status=ProductStatus.DRAFT)
    create_variant(session, shop, title="Archived", stock=0, status=ProductStatus.ARCHIVED)
    create_variant(session, create_shop(session), title="Other shop", stock=0)


def list_titles(response):
    return [item["title"] for item in response.json["items"]]


@pytest.mark.usefixtures("mixed_products")
@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("", ["Archived", "Draft", "Low Premium", "Low", "In stock"]),
        ("status=published", ["Low Premium", "Low", "In stock"]),
        ("status=draft", ["Draft"]),
        ("isLowStock=true", ["Low Premium", "Low"]),
    ],
)
def test_filter_returns_own_products_newest_first(creator_client, query, expected_titles):
    assert list_titles(creator_client.get(f"/products?{query}")) == expected_titles


@pytest.mark.usefixtures("mixed_products")
def test_counts_ignore_the_filter(creator_client):
    counts = creator_client.get("/products?status=draft").json["counts"]

    assert counts == {"all": 5, "published": 3, "draft": 1, "archived": 1, "lowStock": 2}


def test_item_has_the_stock_of_its_active_variants(session, creator_client, shop):
    variants = [
        Variant(label="M", position=1, stock=9),
        Variant(label="S", position=0, stock=2),
        Variant(label="L", position=2, stock=1, is_archived=True),
    ]
    create_product(session, shop, variants=variants)

    [item] = creator_client.get("/products").json["items"]

    assert item["availableStock"] == 11
    assert [
        (variant["label"], variant["availableStock"], variant["isLowStock"])
        for variant in item["variants"]
    ] == [("S", 2, True), ("M", 9, False)]


def test_item_has_the_editor_fields(session, creator_client, shop):
    create_product(session, shop, description="Organic cotton", weight_grams=180)

    [item] = creator_client.get("/products").json["items"]

    assert (item["description"], item["weightGrams"]) == ("Organic cotton", 180)


def test_thumbnail_is_the_first_image(session, creator_client, shop):
    first_id, second_id = (create_image(session, shop.owner_id).id for _ in range(2))
    create_product(session, shop, image_ids=[first_id, second_id])

    [item] = creator_client.get("/products").json["items"]

    assert item["thumbnailUrl"] == f"https://fanfold.example/media/{first_id}/thumbnail.jpg"


def test_draft_without_images_has_no_thumbnail(session, creator_client, shop):
    create_product(session, shop, status=ProductStatus.DRAFT, image_ids=[])

    [item] = creator_client.get("/products").json["items"]

    assert item["thumbnailUrl"] is None


@pytest.mark.usefixtures("mixed_products")
def test_cursor_returns_the_next_page(creator_client):
    cursor = creator_client.get("/products?limit=3").json["nextCursor"]

    response = creator_client.get("/products", query_string={"cursor": cursor})

    assert list_titles(response) == ["Low", "In stock"]


@pytest.mark.usefixtures("mixed_products")
def test_list_runs_five_queries(creator_client):
    with record_queries() as statements:
        creator_client.get("/products")

    assert len(statements) == 5
