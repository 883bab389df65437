"""Socket events that tell connected apps which resources to refetch. They carry no data."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from flask_socketio import SocketIO
from sqlalchemy.orm import Session

from fanfold.core.database import run_after_commit

# Each name is the first element of the app's query keys for that resource.
Resource = Literal[
    "abuseReports",
    "account",
    "inboundShipments",
    "orderReturns",
    "orders",
    "payouts",
    "products",
    "shop",
    "stats",
    "threads",
]

STAFF_ROOM = "staff"

socketio = SocketIO()


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_shop_room(shop_id: UUID) -> str:
    """Return the room that only the shop's owner joins."""
    return f"shop:{shop_id}"


@dataclass(frozen=True)
class Invalidation:
    """Compares by value, so that `run_after_commit` sends equal invalidations once."""

    rooms: list[str]
    resources: list[Resource]

    def __call__(self) -> None:
        # python-socketio accepts a list of rooms, which the type stubs omit.
        socketio.emit("invalidate", {"resources": self.resources}, to=self.rooms)  # type: ignore[arg-type]


def invalidate_resources(session: Session, rooms: list[str], resources: list[Resource]) -> None:
    """After the commit, tell the apps in `rooms` to refetch `resources`."""
    run_after_commit(session, Invalidation(rooms, resources))
