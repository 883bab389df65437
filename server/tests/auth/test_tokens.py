from datetime import timedelta
from functools import partial

import pytest

from fanfold.auth.tokens import create_tokens, revoke_all_auth_sessions, start_auth_session
from fanfold.core.clock import get_current_time
from tests.support.concurrency import run_during_transaction


@pytest.fixture
def tokens(session, fan):
    return create_tokens(start_auth_session(session, fan.id))


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_account(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def test_access_token_expires_after_fifteen_minutes(guest_client, tokens, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert get_account(guest_client, tokens.access_token).status_code == 401


def test_refresh_returns_a_valid_access_token(guest_client, tokens):
    access_token = refresh_tokens(guest_client, tokens.refresh_token).json["accessToken"]

    assert get_account(guest_client, access_token).status_code == 200


def test_access_token_is_refused_as_refresh_token(guest_client, tokens):
    assert refresh_tokens(guest_client, tokens.access_token).status_code == 401


def test_refresh_token_is_refused_as_access_token(guest_client, tokens):
    assert get_account(guest_client, tokens.refresh_token).status_code == 401


def test_refresh_token_is_reusable_within_grace_period(guest_client, tokens):
    refresh_tokens(guest_client, tokens.refresh_token)

    assert refresh_tokens(guest_client, tokens.refresh_token).status_code == 200


def test_reuse_after_grace_period_revokes_newer_tokens(guest_client, tokens, time_machine):
    newer_tokens = refresh_tokens(guest_client, tokens.refresh_token).json
    time_machine.move_to(get_current_time() + timedelta(seconds=61))

    refresh_tokens(guest_client, tokens.refresh_token)

    assert refresh_tokens(guest_client, newer_tokens["refreshToken"]).status_code == 401


def test_sign_out_revokes_access_token(guest_client, tokens):
    guest_client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert get_account(guest_client, tokens.access_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(guest_client, fan_client, tokens):
    guest_client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert fan_client.get("/me").status_code == 200


def test_sign_out_everywhere_revokes_other_devices(guest_client, fan_client, tokens):
    fan_client.delete("/me/sessions")

    assert get_account(guest_client, tokens.access_token).status_code == 401


def test_refresh_during_a_sign_out_is_refused(session, guest_client, fan, tokens):
    session.commit()
    revoke_all_auth_sessions(session, fan.id)

    response = run_during_transaction(
        session, partial(refresh_tokens, guest_client, tokens.refresh_token)
    )

    assert response.status_code == 401
