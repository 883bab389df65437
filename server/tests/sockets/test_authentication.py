from datetime import timedelta

import pytest

from fanfold.auth.tokens import revoke_all_auth_sessions
from fanfold.core.clock import get_current_time
from tests.support.sockets import CONNECT_ERROR, DISCONNECT, open_socket, sign_in_user

REFUSAL = (CONNECT_ERROR, {"message": "unauthorized"})


@pytest.mark.parametrize("auth", [{}, {"token": ""}, {"token": "a.b.c"}, {"token": 7}, ["token"]])
def test_socket_is_refused_without_a_valid_token(session, socket_url, auth):
    with open_socket(socket_url, auth) as client:
        assert client.receive_packet() == REFUSAL


def test_socket_is_refused_with_a_refresh_token(session, socket_url, fan):
    token = sign_in_user(session, fan.id).refresh_token

    with open_socket(socket_url, {"token": token}) as client:
        assert client.receive_packet() == REFUSAL


def test_socket_is_refused_with_an_expired_token(session, socket_url, fan, time_machine):
    token = sign_in_user(session, fan.id).access_token
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    with open_socket(socket_url, {"token": token}) as client:
        assert client.receive_packet() == REFUSAL


def test_socket_is_refused_after_sign_out(session, socket_url, fan):
    token = sign_in_user(session, fan.id).access_token
    revoke_all_auth_sessions(session, fan.id)
    session.commit()

    with open_socket(socket_url, {"token": token}) as client:
        assert client.receive_packet() == REFUSAL


def test_open_socket_is_disconnected_after_sign_out(socket_server, connect_user, fan, fan_client):
    client = connect_user(fan.id)

    fan_client.delete("/me/sessions")
    socket_server.refresh_rooms()

    assert client.receive_packet() == (DISCONNECT, None)
