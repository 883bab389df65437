"""Runs the steps of the seed. Each step is a module that builds on the rows of earlier ones."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.seed.shops import seed_shops
from dev.seed.users import seed_users
from fanfold.auth.models import User


def seed_empty_database(session: Session) -> None:
    if session.scalar(select(exists(User))):
        return
    user_by_email = seed_users(session)
    seed_shops(session, user_by_email)
    session.commit()
