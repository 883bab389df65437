import pytest

from fanfold.settings import RateLimitSettings
from tests.factories.discounts import create_discount_code
from tests.support.checkout import build_line, fetch_quote

LIMIT_MESSAGE = "Too many codes tried. Wait a while and try again."


@pytest.fixture
def quote_codes(session, shop, variant, override_settings):
    override_settings(rate_limits=RateLimitSettings(unknown_discount_codes="2/hour"))
    create_discount_code(session, shop, code="TOUR10")

    def fetch_last_quote(client, *codes):
        return [fetch_quote(client, build_line(variant), discountCode=code) for code in codes][-1]

    return fetch_last_quote


def test_valid_codes_do_not_count(fan_client, quote_codes):
    quote = quote_codes(fan_client, "TOUR10", "TOUR10", "GUESS1", "TOUR10")

    assert quote["totals"]["discountMinor"] == 200


def test_unknown_code_past_the_limit_is_refused(fan_client, quote_codes):
    quote = quote_codes(fan_client, "GUESS1", "GUESS2", "GUESS3")

    assert quote["discountError"] == LIMIT_MESSAGE


def test_valid_and_unknown_codes_get_the_same_quote_past_the_limit(fan_client, quote_codes):
    quote_codes(fan_client, "GUESS1", "GUESS2")

    assert quote_codes(fan_client, "TOUR10") == quote_codes(fan_client, "GUESS3")


def test_quote_without_a_code_is_not_limited(fan_client, quote_codes):
    quote = quote_codes(fan_client, "GUESS1", "GUESS2", None)

    assert (quote["discountError"], quote["totals"]["totalMinor"]) == (None, 2975)


def test_each_user_has_their_own_limit(fan_client, staff_client, quote_codes):
    quote_codes(fan_client, "GUESS1", "GUESS2")

    assert quote_codes(staff_client, "TOUR10")["discountError"] is None


def test_guest_is_limited_by_ip_address(guest_client, quote_codes):
    # Redis keeps the counter after this test, so no other test may have this address.
    guest_client.environ_base["REMOTE_ADDR"] = "192.0.2.20"

    quote = quote_codes(guest_client, "GUESS1", "GUESS2", "TOUR10")

    assert quote["discountError"] == LIMIT_MESSAGE
