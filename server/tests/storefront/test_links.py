import pytest

from fanfold.settings import get_settings


@pytest.fixture
def override_links(session, override_settings):
    return lambda **values: override_settings(links=get_settings().links.model_copy(update=values))


def test_platform_links_come_from_settings(guest_client):
    assert guest_client.get("/links").json == {
        "termsUrl": "https://example.com/terms",
        "privacyUrl": "https://example.com/privacy",
        "supportUrl": "https://example.com/support",
    }


def test_apple_association_lists_app_and_paths(guest_client, override_links):
    override_links(apple_team_id="ABCDE12345")

    response = guest_client.get("/.well-known/apple-app-site-association")

    assert response.json["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.fanfold.app"], "components": [{"/": "/s/*"}, {"/": "/open/*"}]}
    ]


def test_android_association_lists_app_and_certificates(guest_client, override_links):
    override_links(android_certificate_fingerprints=["AA:BB"])

    [statement] = guest_client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.fanfold.app",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_returns_404_without_settings(guest_client, file_name):
    assert guest_client.get(f"/.well-known/{file_name}").status_code == 404
