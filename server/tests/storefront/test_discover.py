from datetime import UTC, datetime

import pytest

from fanfold.catalog.models import ProductStatus
from fanfold.core.clock import get_current_time
from tests.factories.catalog import create_product
from tests.factories.followers import create_follow
from tests.factories.shops import create_shop
from tests.support.database import record_queries


def get_shop_names(client, path="/shops", **query):
    return [shop["displayName"] for shop in client.get(path, query_string=query).json["items"]]


def get_release_titles(client, **query):
    releases = client.get("/me/upcoming-releases", query_string=query).json["items"]
    return [release["title"] for release in releases]


def create_stocked_shops(session, names):
    for name in names:
        create_product(session, create_shop(session, display_name=name))


def test_browse_lists_newest_shop_first(session, guest_client):
    create_stocked_shops(session, ["Old", "New"])

    assert get_shop_names(guest_client) == ["New", "Old"]


def test_browse_continues_at_cursor(session, guest_client):
    create_stocked_shops(session, ["A", "B", "C"])
    cursor = guest_client.get("/shops?limit=2").json["nextCursor"]

    assert get_shop_names(guest_client, cursor=cursor) == ["A"]


def test_browse_omits_shop_without_published_product(session, shop, guest_client):
    create_product(session, shop, status=ProductStatus.DRAFT)

    assert get_shop_names(guest_client) == []


def test_browse_runs_one_query(session, guest_client):
    create_stocked_shops(session, ["A", "B", "C"])

    with record_queries() as statements:
        guest_client.get("/shops")

    assert len(statements) == 1


@pytest.mark.parametrize("search", ["", "run with me", "run wiht me"])
def test_suspended_shop_is_omitted(session, guest_client, search):
    create_product(session, create_shop(session, suspended_at=get_current_time()))

    assert get_shop_names(guest_client, search=search) == []


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Run With Me", "RUN WITH ME"),
        ("Run With Me", "  run   with "),
        ("Run With Me", "ru"),
        ("Run With Me", "wit"),
        ("Run With Me", "runwithme"),
        ("Café Müller", "cafe muller"),
        ("Zoe", "zoë"),
        ("Zoë", "zoe\u0308"),
        ("Straße", "strasse"),
        ("𝓜𝓪𝔂𝓪", "maya"),
        ("Москва", "МОС"),
        ("東京レコード", "東京"),
        ("東京レコード", "ﾚｺｰﾄﾞ"),
    ],
)
def test_search_ignores_case_accents_and_spacing(session, guest_client, name, search):
    create_stocked_shops(session, [name, "Velvet Hour"])

    assert get_shop_names(guest_client, search=search) == [name]


@pytest.mark.parametrize("search", ["lumne", "lumin", "luman recrods", "luen", "lummen", "recrods"])
def test_search_matches_name_with_typo(session, guest_client, search):
    create_stocked_shops(session, ["Lumen Records", "Velvet Hour"])

    assert get_shop_names(guest_client, search=search) == ["Lumen Records"]


def test_search_finds_slug_typed_as_handle(session, guest_client):
    create_shop(session, display_name="Run With Me", slug="maya")

    assert get_shop_names(guest_client, search="@Maya") == ["Run With Me"]


def test_search_ranks_equal_prefix_word_substring_then_similar(session, guest_client):
    create_stocked_shops(session, ["Novo", "Casanova", "The Nova Club", "Nova Records", "Nova"])

    names = get_shop_names(guest_client, search="nova")

    assert names == ["Nova", "Nova Records", "The Nova Club", "Casanova", "Novo"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("%", ["100% Wool"]), ("％", ["100% Wool"]), ("_", ["dj_k"]), ("\\", [])],
)
def test_search_treats_wildcards_as_text(session, guest_client, search, expected_names):
    create_stocked_shops(session, ["100% Wool", "dj_k"])

    assert get_shop_names(guest_client, search=search) == expected_names


def test_search_returns_at_most_limit(session, guest_client):
    create_stocked_shops(session, ["Nova", "Novo", "Novi"])

    assert len(get_shop_names(guest_client, search="nova", limit=2)) == 2


def test_followed_shops_are_those_of_current_user(session, shop, fan, fan_client):
    create_follow(session, shop, fan)
    create_follow(session, create_shop(session, display_name="Other"))

    assert get_shop_names(fan_client, "/me/followed-shops") == ["Run With Me"]


def test_upcoming_releases_are_paged_earliest_first(session, shop, fan, fan_client):
    create_follow(session, shop, fan)
    for day in (2, 3, 1):
        create_product(session, shop, title=str(day), release_at=datetime(2099, 1, day, tzinfo=UTC))
    cursor = fan_client.get("/me/upcoming-releases?limit=1").json["nextCursor"]

    assert get_release_titles(fan_client, cursor=cursor) == ["2", "3"]


def test_upcoming_release_names_its_shop(session, shop, fan, fan_client):
    create_follow(session, shop, fan)
    create_product(session, shop, release_at=datetime(2099, 1, 1, tzinfo=UTC))

    [release] = fan_client.get("/me/upcoming-releases").json["items"]

    assert release["shop"]["id"] == str(shop.id)


@pytest.mark.parametrize(
    ("status", "year"), [(ProductStatus.DRAFT, 2099), (ProductStatus.PUBLISHED, 2020)]
)
def test_upcoming_releases_omit_drafts_and_past(session, shop, fan, fan_client, status, year):
    create_follow(session, shop, fan)
    create_product(session, shop, status=status, release_at=datetime(year, 1, 1, tzinfo=UTC))

    assert get_release_titles(fan_client) == []


def test_upcoming_releases_omit_unfollowed_shop(session, shop, fan_client):
    create_follow(session, shop)
    create_product(session, shop, release_at=datetime(2099, 1, 1, tzinfo=UTC))

    assert get_release_titles(fan_client) == []


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/me/followed-shops", 2), ("/me/upcoming-releases", 2), ("/shops?search=run", 2)],
)
def test_list_runs_a_constant_number_of_queries(session, fan, fan_client, path, expected_count):
    for _ in range(3):
        shop = create_shop(session, display_name="Run With Me")
        create_product(session, shop, release_at=datetime(2099, 1, 1, tzinfo=UTC))
        create_follow(session, shop, fan)

    with record_queries() as statements:
        items = fan_client.get(path).json["items"]

    assert (len(items), len(statements)) == (3, expected_count)
