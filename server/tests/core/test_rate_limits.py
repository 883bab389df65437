import pytest

from fanfold.settings import RateLimitSettings


@pytest.fixture(autouse=True)
def two_codes_per_minute(override_settings):
    override_settings(rate_limits=RateLimitSettings(codes="2/minute"))


def request_code(client, ip_address, headers=None):
    """Redis keeps the counters between tests, so each test uses its own `ip_address`."""
    return client.post(
        "/auth/login",
        json={"email": "ada@example.com"},
        headers=headers,
        environ_base={"REMOTE_ADDR": ip_address},
    )


def test_request_past_the_limit_returns_429(guest_client):
    responses = [request_code(guest_client, "192.0.2.1") for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert responses[-1].json["message"] == "Too many tries. Wait a while and try again."


def test_each_ip_address_has_its_own_limit(guest_client):
    for _ in range(3):
        request_code(guest_client, "192.0.2.2")

    assert request_code(guest_client, "192.0.2.3").status_code == 204


def test_forwarded_header_is_ignored_without_a_trusted_proxy(guest_client):
    for _ in range(2):
        request_code(guest_client, "192.0.2.4")

    response = request_code(guest_client, "192.0.2.4", {"X-Forwarded-For": "192.0.2.5"})

    assert response.status_code == 429
