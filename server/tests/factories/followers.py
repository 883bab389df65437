from fanfold.followers.models import RestockAlert
from fanfold.followers.service import add_follow
from tests.factories.users import create_user
from tests.support.database import save_entity


def create_follow(session, shop, user=None):
    user = user or create_user(session)
    add_follow(session, user.id, shop)
    session.commit()


def create_restock_alert(session, variant, user=None):
    user = user or create_user(session)
    return save_entity(session, RestockAlert(variant_id=variant.id, user_id=user.id))
