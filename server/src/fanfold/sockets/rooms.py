from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.models import AuthSession, Role, User
from fanfold.core.live_updates import STAFF_ROOM, get_shop_room, get_user_room
from fanfold.shops.models import Shop


def fetch_rooms(session: Session, auth_session_ids: Collection[UUID]) -> dict[UUID, set[str]]:
    """Return the rooms that each auth session may join. A revoked session has no entry."""
    rows = session.execute(
        select(AuthSession.id, User.id, User.roles, Shop.id)
        .join_from(AuthSession, User)
        .outerjoin(Shop, Shop.owner_id == User.id)
        .where(AuthSession.id.in_(auth_session_ids))
    )
    return {
        auth_session_id: _build_rooms(user_id, roles, shop_id)
        for auth_session_id, user_id, roles, shop_id in rows
    }


def _build_rooms(user_id: UUID, roles: list[Role], shop_id: UUID | None) -> set[str]:
    rooms = {get_user_room(user_id)}
    if shop_id is not None:
        rooms.add(get_shop_room(shop_id))
    if Role.STAFF in roles:
        rooms.add(STAFF_ROOM)
    return rooms
