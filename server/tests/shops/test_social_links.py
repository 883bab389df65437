import pytest

from fanfold.shops.social_links import SocialLinkType, parse_social_url


@pytest.mark.parametrize(
    ("link_type", "handle", "expected_url"),
    [
        ("instagram", "@run.with_me", "https://www.instagram.com/run.with_me"),
        ("tiktok", "runwithme", "https://www.tiktok.com/@runwithme"),
        ("youtube", "@Run-With-Me", "https://www.youtube.com/@Run-With-Me"),
        ("youtube", "@もち", "https://www.youtube.com/@%E3%82%82%E3%81%A1"),
        ("x", "＠ｒｕｎ", "https://x.com/run"),
        ("twitch", "runwithme", "https://www.twitch.tv/runwithme"),
        ("discord", "aB3dE", "https://discord.gg/aB3dE"),
    ],
)
def test_handle_becomes_a_profile_url(link_type, handle, expected_url):
    assert parse_social_url(SocialLinkType(link_type), handle) == expected_url


@pytest.mark.parametrize(
    ("link_type", "text", "expected_url"),
    [
        ("instagram", "Instagram.com/run", "https://instagram.com/run"),
        ("youtube", "https://m.youtube.com/channel/UC1", "https://m.youtube.com/channel/UC1"),
        ("x", "HTTPS://twitter.com/run", "https://twitter.com/run"),
        ("website", "runwithme.example", "https://runwithme.example/"),
    ],
)
def test_link_becomes_an_https_url(link_type, text, expected_url):
    assert parse_social_url(SocialLinkType(link_type), text) == expected_url


@pytest.mark.parametrize(
    "url", ["https://x.com/run", "https://notinstagram.com/run", "https://instagram.com.example/"]
)
def test_link_to_another_site_is_refused(url):
    with pytest.raises(ValueError, match="Enter your Instagram handle"):
        parse_social_url(SocialLinkType.INSTAGRAM, url)


@pytest.mark.parametrize(
    "text", ["http://example.com", "javascript:alert(1)", "maya@example.com", "my site", "maya"]
)
def test_website_that_is_not_an_https_url_is_refused(text):
    with pytest.raises(ValueError, match="link"):
        parse_social_url(SocialLinkType.WEBSITE, text)


@pytest.mark.parametrize(
    ("link_type", "url", "expected_url"),
    [
        ("instagram", "https://instagram.com/run?igsh=MWQ1ZG", "https://instagram.com/run"),
        ("tiktok", "https://www.tiktok.com/@run?_t=8kZ&_r=1", "https://www.tiktok.com/@run"),
        ("youtube", "https://youtube.com/watch?v=a1&si=Xy", "https://youtube.com/watch?v=a1"),
    ],
)
def test_network_link_loses_the_parameters_that_identify_its_sharer(link_type, url, expected_url):
    assert parse_social_url(SocialLinkType(link_type), url) == expected_url


def test_website_keeps_its_query():
    url = "https://example.com/?page=tour"

    assert parse_social_url(SocialLinkType.WEBSITE, url) == url
