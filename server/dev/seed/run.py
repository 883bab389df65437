from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.seed.shops import seed_shops
from dev.seed.users import seed_users
from fanfold.auth.models import User


def seed_empty_database(session: Session) -> bool:
    """Create the logins and shops if there is no user yet, and return whether that happened."""
    if session.scalar(select(exists(User))):
        return False
    seed_shops(session, seed_users(session))
    session.commit()
    return True
