from fanfold.auth.models import User
from fanfold.ledger.balances import get_balances
from tests.support.background import run_outbox


def get_available_minor(session, shop):
    [balance] = get_balances(session, shop.id)
    return balance.available_minor


def get_owner_email(session, shop):
    return session.get_one(User, shop.owner_id).email


def read_payout_emails(session, inbox, shop):
    run_outbox(session)
    emails = inbox.get_emails(get_owner_email(session, shop))
    return [email for email in emails if email.subject.startswith("Your payout")]
