from uuid import uuid4

from fanfold.auth.models import Role, User
from tests.support.database import save_entity


def create_user(session, **overrides):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Sam", "roles": [Role.FAN]}
    return save_entity(session, User(**defaults | overrides))
