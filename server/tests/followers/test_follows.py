from functools import partial

from tests.factories.catalog import create_variant
from tests.factories.followers import create_follow, create_restock_alert
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently


def test_follow_sets_is_following(shop, fan_client):
    fan_client.put(f"/shops/{shop.slug}/follow")

    assert fan_client.get(f"/shops/{shop.slug}").json["isFollowing"] is True


def test_repeated_follow_succeeds(session, shop, fan, fan_client):
    create_follow(session, shop, fan)

    assert fan_client.put(f"/shops/{shop.slug}/follow").status_code == 204


def test_unfollow_removes_only_own_follow(session, shop, fan, fan_client, creator_client):
    create_follow(session, shop, fan)
    create_follow(session, shop)

    fan_client.delete(f"/shops/{shop.slug}/follow")

    assert creator_client.get("/stats/followers").json["followerCount"] == 1


def test_following_own_shop_returns_409(shop, creator_client):
    assert creator_client.put(f"/shops/{shop.slug}/follow").status_code == 409


def test_creator_receives_only_counts_of_own_shop(session, shop, creator_client):
    variant = create_variant(session, shop, stock=0)
    create_follow(session, shop)
    create_restock_alert(session, variant)
    create_restock_alert(session, variant)
    other_shop = create_shop(session)
    create_follow(session, other_shop)
    create_restock_alert(session, create_variant(session, other_shop, stock=0))

    assert creator_client.get("/stats/followers").json == {
        "followerCount": 1,
        "restockAlerts": [
            {
                "productId": str(variant.product_id),
                "title": "Sunrise Tee",
                "variantId": str(variant.id),
                "variantLabel": "M",
                "alertCount": 2,
            }
        ],
    }


def get_follower_count(creator_client):
    return creator_client.get("/stats/followers").json["followerCount"]


def test_concurrent_follows_of_one_fan_count_once(session, shop, fan_client, creator_client):
    run_concurrently(session, [partial(fan_client.put, f"/shops/{shop.slug}/follow")] * 4)

    assert get_follower_count(creator_client) == 1


def test_concurrent_unfollows_of_one_fan_count_once(session, shop, fan, fan_client, creator_client):
    create_follow(session, shop)
    create_follow(session, shop, fan)

    run_concurrently(session, [partial(fan_client.delete, f"/shops/{shop.slug}/follow")] * 4)

    assert get_follower_count(creator_client) == 1


def test_deleting_an_account_lowers_the_follower_count(
    session, shop, fan, fan_client, creator_client
):
    create_follow(session, shop)
    create_follow(session, shop, fan)

    fan_client.delete("/me")

    assert get_follower_count(creator_client) == 1
