"""Authenticates sockets and keeps each in the rooms of its user."""

from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

import structlog
from flask import Flask, request
from flask_socketio import SocketIO
from pydantic import BaseModel, ValidationError
from socketio import exceptions

from fanfold.auth.tokens import decode_claims
from fanfold.core.database import create_session
from fanfold.core.errors import UnauthorizedError
from fanfold.core.socket_emitter import get_socket_channel
from fanfold.settings import Settings
from fanfold.sockets.rooms import fetch_rooms

ROOM_REFRESH_INTERVAL_SECONDS = 5
# A client sends only its token.
MAX_PACKET_BYTES = 4096

logger = structlog.get_logger()


class SocketCredentials(BaseModel):
    token: str


@dataclass
class Connection:
    socket_id: str
    auth_session_id: UUID
    rooms: set[str] = field(default_factory=set)


class SocketServer:
    """Adds `/socket.io` to `app`, and delivers the events that any process publishes to Redis."""

    def __init__(self, app: Flask, async_mode: Literal["gevent", "threading"]) -> None:
        settings: Settings = app.extensions["settings"]
        self._app = app
        self._connection_by_socket_id: dict[str, Connection] = {}
        self._socketio = SocketIO(  # type: ignore[call-arg]  # The type stubs omit `transports`.
            app,
            async_mode=async_mode,
            message_queue=settings.redis_url,
            channel=get_socket_channel(settings),
            # Unlike long polling, a WebSocket needs no sticky routing.
            transports=["websocket"],
            max_http_buffer_size=MAX_PACKET_BYTES,
            # A socket authenticates with a token, never a cookie, so its origin grants nothing.
            cors_allowed_origins="*",
        )
        self._server = self._socketio.server  # type: ignore[attr-defined]  # The stubs omit it.
        self._socketio.on_event("connect", self._accept_connection)
        self._socketio.on_event("disconnect", self._remove_connection)

    def start_room_refresh(self) -> None:
        self._socketio.start_background_task(self._refresh_rooms_periodically)

    def refresh_rooms(self) -> None:
        """Apply new shops, changed roles and sign-outs to the open sockets, with one query."""
        connections = list(self._connection_by_socket_id.values())
        rooms_by_auth_session_id = self._fetch_rooms(connections)
        for connection in connections:
            if rooms := rooms_by_auth_session_id.get(connection.auth_session_id):
                self._set_rooms(connection, rooms)
            else:
                self._server.disconnect(connection.socket_id, ignore_queue=True)

    def _accept_connection(self, auth: object) -> None:
        connection = Connection(_get_socket_id(), _parse_auth_session_id(auth))
        rooms = self._fetch_rooms([connection]).get(connection.auth_session_id)
        if rooms is None:
            raise exceptions.ConnectionRefusedError(UnauthorizedError.code)
        self._set_rooms(connection, rooms)
        self._connection_by_socket_id[connection.socket_id] = connection

    def _remove_connection(self, _reason: str) -> None:
        self._connection_by_socket_id.pop(_get_socket_id(), None)

    def _fetch_rooms(self, connections: list[Connection]) -> dict[UUID, set[str]]:
        with self._app.app_context(), create_session() as session:
            return fetch_rooms(session, {connection.auth_session_id for connection in connections})

    def _set_rooms(self, connection: Connection, rooms: set[str]) -> None:
        for room in rooms - connection.rooms:
            self._server.enter_room(connection.socket_id, room)
        for room in connection.rooms - rooms:
            self._server.leave_room(connection.socket_id, room)
        connection.rooms = rooms

    def _refresh_rooms_periodically(self) -> None:
        while True:
            self._socketio.sleep(ROOM_REFRESH_INTERVAL_SECONDS)
            try:
                self.refresh_rooms()
            except Exception:  # Task boundary: the loop must outlive a database outage.
                logger.exception("room_refresh_failed")


def _parse_auth_session_id(auth: object) -> UUID:
    try:
        return decode_claims(SocketCredentials.model_validate(auth).token, "access").auth_session_id
    except (UnauthorizedError, ValidationError) as error:
        raise exceptions.ConnectionRefusedError(UnauthorizedError.code) from error


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    return socket_id
