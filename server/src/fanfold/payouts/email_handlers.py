from sqlalchemy.orm import Session

from fanfold.core.app_links import build_app_link
from fanfold.core.money import format_money
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.payouts.events import PayoutAccountChanged, PayoutFailed, PayoutPaid
from fanfold.payouts.models import Payout
from fanfold.shops.notifications import send_creator_email


@subscribe_to(PayoutPaid)
def send_payout_paid_email(session: Session, event: PayoutPaid) -> None:
    payout = session.get_one(Payout, event.payout_id)
    amount = format_money(payout.amount_minor, payout.currency)
    email = _build_email(
        subject=f"Your payout of {amount} was sent",
        paragraphs=[f"We sent {amount} to {payout.destination.masked_identifier}."],
    )
    send_creator_email(session, payout.shop_id, email)


@subscribe_to(PayoutFailed)
def send_payout_failed_email(session: Session, event: PayoutFailed) -> None:
    payout = session.get_one(Payout, event.payout_id)
    amount = format_money(payout.amount_minor, payout.currency)
    email = _build_email(
        subject=f"Your payout of {amount} failed",
        paragraphs=[
            f"We couldn't pay {payout.destination.masked_identifier}. {payout.failure_reason}",
            f"{amount} is back in your balance. Check your payout account, then try again.",
        ],
    )
    send_creator_email(session, payout.shop_id, email)


@subscribe_to(PayoutAccountChanged)
def send_payout_account_changed_email(session: Session, event: PayoutAccountChanged) -> None:
    email = _build_email(
        subject="Your payout account was updated",
        paragraphs=[
            f"Your payouts now go to {event.masked_identifier}.",
            "If this wasn't you, sign out on all devices and contact support right away.",
        ],
    )
    send_creator_email(session, event.shop_id, email)


def _build_email(*, subject: str, paragraphs: list[str]) -> Email:
    button = EmailButton("Open Payouts", build_app_link("payouts"))
    return Email(subject=subject, heading=subject, paragraphs=paragraphs, button=button)
