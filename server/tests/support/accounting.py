from sqlalchemy import select

from dev.fake_bank import exchange_files
from fanfold.core.outbox import SUBSCRIPTION_BY_HANDLER_NAME
from fanfold.ledger.models import LedgerEntry
from fanfold.settings import get_settings


def settle_bank_instructions(session, directory):
    """Have the fake bank export what is due and then import its statement."""
    session.commit()
    for _ in range(2):
        exchange_files(get_settings().sepa, directory)


def disable_email_and_pdf_handlers(monkeypatch):
    """Unsubscribe the handlers that take most of the outbox's time and change no amount."""
    for name in list(SUBSCRIPTION_BY_HANDLER_NAME):
        if name.endswith(("_email", "_pdf")):
            monkeypatch.delitem(SUBSCRIPTION_BY_HANDLER_NAME, name)


def list_ledger_amounts(session):
    return session.scalars(select(LedgerEntry.amount_minor).order_by(LedgerEntry.id)).all()
