"""The development logins. Their sign-in codes arrive in the local inbox."""

from sqlalchemy.orm import Session

from fanfold.auth.models import Role, User


def seed_users(session: Session) -> dict[str, User]:
    """Create the users and return them by email address."""
    users = [
        User(email="creator@example.com", display_name="Maya", roles=[Role.CREATOR]),
        User(email="musician@example.com", display_name="Jordan", roles=[Role.CREATOR]),
        User(email="illustrator@example.com", display_name="Hana", roles=[Role.CREATOR]),
        User(email="fan@example.com", display_name="Sam", roles=[Role.FAN]),
        User(email="staff@example.com", display_name="Robin", roles=[Role.STAFF]),
    ]
    session.add_all(users)
    session.flush()
    return {user.email: user for user in users}
