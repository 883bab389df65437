from fanfold.auth.models import User
from fanfold.ledger.balances import get_balances
from tests.support.user_emails import read_user_emails


def get_available_minor(session, shop):
    [balance] = get_balances(session, shop.id)
    return balance.available_minor


def get_owner_email(session, shop):
    return session.get_one(User, shop.owner_id).email


def read_payout_emails(session, inbox, shop):
    return read_user_emails(session, inbox, shop.owner_id, "Your payout")
