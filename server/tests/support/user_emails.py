from fanfold.auth.models import User
from tests.support.background import run_outbox


def read_user_emails(session, inbox, user_id, subject_text):
    """Run the outbox, and return the user's emails whose subject contains `subject_text`."""
    run_outbox(session)
    emails = inbox.get_emails(session.get_one(User, user_id).email)
    return [email for email in emails if subject_text in email.subject]
