from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.auth.notifications import send_user_email
from fanfold.integrations.mail.email import Email
from fanfold.shops.models import Shop


def send_creator_email(session: Session, shop_id: UUID, email: Email) -> None:
    send_user_email(session, session.get_one(Shop, shop_id).owner_id, email)
