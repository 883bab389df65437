import re

from tests.support.background import run_outbox


def read_emailed_code(session, inbox, recipient):
    run_outbox(session)
    return get_latest_code(inbox, recipient)


def get_latest_code(inbox, recipient):
    return re.search(r"\d{6}", inbox.get_emails(recipient)[-1].subject).group()
