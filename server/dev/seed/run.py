from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from fanfold.auth.models import Role, User
from fanfold.auth.users import register_user


def seed_empty_database(session: Session) -> None:
    if session.scalar(select(exists(User))):
        return
    for role in Role:
        register_user(session, f"{role}@example.com", role)
    session.commit()
