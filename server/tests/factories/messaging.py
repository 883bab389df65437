from uuid import uuid4

from sqlalchemy import select

from fanfold.messaging.models import Block, Message, Thread, ThreadParticipant
from fanfold.messaging.schemas import OpenThreadRequest, SendMessageRequest
from fanfold.messaging.sending import add_message
from fanfold.messaging.threads import get_participant, join_thread
from tests.factories.users import create_user
from tests.support.database import save_entity


def create_thread(session, shop, fan=None):
    fan = fan or create_user(session)
    participant = join_thread(session, fan.id, OpenThreadRequest(shop_slug=shop.slug))
    session.commit()
    return session.get_one(Thread, participant.thread_id)


def create_message(session, thread, *, sender_id=None, text="Hello", **references):
    """Send a message, by default from the thread's fan."""
    sender = get_participant(session, thread.id, sender_id or thread.fan_id)
    request = SendMessageRequest(client_message_id=uuid4().hex, text=text, **references)
    message_id = add_message(session, sender, request)
    session.commit()
    return session.get_one(Message, message_id)


def create_block(session, thread, blocker_role):
    blocker_id = session.scalar(
        select(ThreadParticipant.user_id).filter_by(thread_id=thread.id, role=blocker_role)
    )
    block = Block(
        shop_id=thread.shop_id,
        fan_id=thread.fan_id,
        blocker_role=blocker_role,
        blocker_id=blocker_id,
    )
    return save_entity(session, block)
