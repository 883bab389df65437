from contextlib import contextmanager

from fanfold.core.outbox import SUBSCRIPTION_BY_HANDLER_NAME, subscribe_to
from tests.support.background import run_outbox


@contextmanager
def record_events(session, event_type):
    """Yield a list that holds, after the block, each `event_type` that the block published."""
    events = []

    @subscribe_to(event_type)
    def append_event(_session, event):
        events.append(event)

    try:
        yield events
        run_outbox(session)
    finally:
        del SUBSCRIPTION_BY_HANDLER_NAME[append_event.__name__]
