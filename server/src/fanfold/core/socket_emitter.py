"""Publishes socket events to Redis, from which the socket processes deliver them."""

import time
from concurrent.futures import ThreadPoolExecutor

from flask import current_app
from socketio import RedisManager

from fanfold.settings import Settings

REDIS_TIMEOUT_SECONDS = 1
# Bounds the queue while Redis does not respond. The app's poll covers a dropped event.
MAX_QUEUE_SECONDS = 5


class SocketEmitter:
    """Publishes from a background thread, so that no request or task waits for Redis."""

    def __init__(self, settings: Settings) -> None:
        self._manager = RedisManager(
            settings.redis_url,
            channel=get_socket_channel(settings),
            write_only=True,
            redis_options={
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )
        # The thread starts with the first event, which is after gunicorn or Celery has forked.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="socket_emitter")

    def emit_event(self, name: str, payload: object, rooms: list[str]) -> None:
        deadline = time.monotonic() + MAX_QUEUE_SECONDS
        self._executor.submit(self._publish_event, name, payload, rooms, deadline)

    def _publish_event(self, name: str, payload: object, rooms: list[str], deadline: float) -> None:
        # python-socketio would broadcast an event without rooms to every socket.
        if rooms and time.monotonic() < deadline:
            self._manager.emit(name, payload, room=rooms)


def get_socket_channel(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:sockets"


def get_socket_emitter() -> SocketEmitter:
    emitter: SocketEmitter = current_app.extensions["socket_emitter"]
    return emitter
