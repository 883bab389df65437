import pytest

from fanfold.catalog.models import ProductStatus
from fanfold.core.clock import get_current_time
from fanfold.shops.models import ShopSlug
from tests.factories.catalog import create_image, create_product
from tests.factories.followers import create_follow
from tests.support.database import record_queries, save_entity

pytestmark = pytest.mark.usefixtures("shop")


def test_shop_has_only_public_fields(shop, guest_client):
    shop.social_links = [{"type": "x", "url": "https://x.com/run"}]

    assert guest_client.get("/shops/run-with-me").json == {
        "id": str(shop.id),
        "slug": "run-with-me",
        "url": "https://fanfold.example/s/run-with-me",
        "displayName": "Run With Me",
        "bio": "",
        "avatarUrl": None,
        "bannerUrl": None,
        "bannerThumbnailUrl": None,
        "accentColor": "#C2410C",
        "layout": "grid",
        "socialLinks": [{"type": "x", "url": "https://x.com/run"}],
        "productCount": 0,
        "isFollowing": False,
        "isOwnShop": False,
    }


def test_product_count_excludes_drafts(session, shop, guest_client):
    create_product(session, shop)
    create_product(session, shop, status=ProductStatus.DRAFT)

    assert guest_client.get("/shops/run-with-me").json["productCount"] == 1


def test_slug_is_case_insensitive(guest_client):
    assert guest_client.get("/shops/Run-With-Me").status_code == 200


def test_previous_slug_resolves_to_current_slug(session, shop, guest_client):
    save_entity(session, ShopSlug(slug="old", shop_id=shop.id))

    assert guest_client.get("/shops/old").json["slug"] == "run-with-me"


@pytest.mark.parametrize("path", ["", "/products", "/products/{id}"])
def test_deactivated_slug_returns_404(session, shop, guest_client, path):
    product = create_product(session, shop)
    save_entity(session, ShopSlug(slug="old", shop_id=shop.id, is_active=False))

    assert guest_client.get("/shops/old" + path.format(id=product.id)).status_code == 404


@pytest.mark.parametrize("path", ["", "/products", "/products/{id}"])
def test_suspended_shop_returns_404(session, shop, guest_client, path):
    product = create_product(session, shop)
    shop.suspended_at = get_current_time()

    assert guest_client.get("/shops/run-with-me" + path.format(id=product.id)).status_code == 404


def test_owner_sees_is_own_shop(creator_client):
    assert creator_client.get("/shops/run-with-me").json["isOwnShop"] is True


def test_is_following_ignores_other_users(session, shop, fan_client):
    create_follow(session, shop)

    assert fan_client.get("/shops/run-with-me").json["isFollowing"] is False


def test_guest_request_runs_one_query(guest_client):
    with record_queries() as statements:
        guest_client.get("/shops/run-with-me")

    assert len(statements) == 1


def test_shop_list_has_the_banner_thumbnail(session, shop, guest_client):
    create_product(session, shop)
    shop.banner_image_id = create_image(session, shop.owner_id).id

    [summary] = guest_client.get("/shops").json["items"]

    assert summary["bannerThumbnailUrl"].endswith(f"/{shop.banner_image_id}/thumbnail.jpg")
