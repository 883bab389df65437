from datetime import datetime
from uuid import UUID

from fanfold.core.outbox import Event


class FanMessageSent(Event):
    shop_id: UUID
    sent_at: datetime


class UnreadEmailDue(Event):
    thread_id: UUID
    user_id: UUID
