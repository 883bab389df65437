"""Socket events that tell connected apps which resources to refetch. They carry no data."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.core.database import run_after_commit
from fanfold.core.socket_emitter import get_socket_emitter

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
        get_socket_emitter().emit_event("invalidate", {"resources": self.resources}, self.rooms)


def invalidate_resources(session: Session, rooms: list[str], resources: list[Resource]) -> None:
    """After the commit, tell the apps in `rooms` to refetch `resources`."""
    run_after_commit(session, Invalidation(rooms, resources))
