from tests.factories.addresses import build_address


def put_shop(client, slug="run-with-me", **overrides):
    """Submit the Shop Setup form."""
    return client.put(f"/shops/{slug}", json=build_shop_body(**overrides))


def build_shop_body(**overrides):
    defaults = {
        "displayName": "Run With Me",
        "bio": "",
        "avatarImageId": None,
        "bannerImageId": None,
        "accentColor": "#C2410C",
        "layout": "grid",
        "defaultCurrency": "EUR",
        "socialLinks": [],
        "returnAddress": build_address().model_dump(),
        "timeZone": "Europe/Berlin",
    }
    return defaults | overrides
