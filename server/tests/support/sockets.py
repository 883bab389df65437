"""A Socket.IO client on a real WebSocket, with blocking reads."""

import json
from contextlib import closing, contextmanager

import redis
import websocket

from fanfold.auth.tokens import create_tokens, start_auth_session
from fanfold.core.live_updates import invalidate_resources
from fanfold.core.socket_emitter import get_socket_channel
from fanfold.settings import get_settings
from tests.support.waiting import wait_until

# Shorter than the server's ping interval of 25 seconds, since this client sends no pong.
TIMEOUT_SECONDS = 20
# Prefixes of Socket.IO packets inside Engine.IO messages.
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


class SocketClient:
    def __init__(self, connection):
        self._connection = connection

    def receive_packet(self):
        text = self._connection.recv()
        return text[:2], json.loads(text[2:] or "null")

    def receive_resources(self):
        packet_type, (event_name, payload) = self.receive_packet()
        assert (packet_type, event_name) == (EVENT, "invalidate")
        return payload["resources"]


@contextmanager
def open_socket(server_url, auth):
    """Yield a client whose next packet is the server's response to `auth`."""
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with closing(websocket.create_connection(url, timeout=TIMEOUT_SECONDS)) as connection:
        connection.recv()  # The Engine.IO handshake.
        connection.send(CONNECT + json.dumps(auth))
        yield SocketClient(connection)


@contextmanager
def open_user_socket(session, server_url, user_id):
    with open_socket(server_url, {"token": sign_in_user(session, user_id).access_token}) as client:
        assert client.receive_packet()[0] == CONNECT
        # A server subscribes in the background when its first socket connects.
        wait_until(count_redis_subscribers)
        yield client


def sign_in_user(session, user_id):
    tokens = create_tokens(start_auth_session(session, user_id))
    session.commit()
    return tokens


def send_invalidation(session, room, resource):
    invalidate_resources(session, [room], [resource])
    session.commit()


def count_redis_subscribers():
    with redis.Redis.from_url(get_settings().redis_url) as client:
        [(_channel, subscriber_count)] = client.pubsub_numsub(get_socket_channel(get_settings()))
    return subscriber_count
