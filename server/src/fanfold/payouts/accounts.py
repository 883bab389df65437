"""The account that receives a shop's payouts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.email_codes import consume_email_code, issue_email_code
from fanfold.auth.models import CodePurpose, User
from fanfold.core.errors import InvalidInputError
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.core.outbox import publish_event
from fanfold.payouts.events import PayoutAccountChanged
from fanfold.payouts.models import PayoutAccount, PayoutDestination, PayoutMethod
from fanfold.settings import get_settings
from fanfold.shops.models import Shop

BANK_UNAVAILABLE_MESSAGE = "Bank payouts aren't available. Use PayPal instead."


def get_payout_methods() -> list[PayoutMethod]:
    return list(PayoutMethod) if get_settings().sepa else [PayoutMethod.PAYPAL]


def find_payout_destination(session: Session, shop_id: UUID) -> PayoutDestination | None:
    return session.scalar(select(PayoutAccount.destination).where(PayoutAccount.shop_id == shop_id))


def start_account_change(session: Session, shop: Shop, destination: PayoutDestination) -> None:
    """Email the code that `confirm_account_change` requires."""
    _check_method(destination.method)
    issue_email_code(session, _get_owner_email(session, shop), CodePurpose.PAYOUT_ACCOUNT)


def confirm_account_change(
    session: Session, shop: Shop, destination: PayoutDestination, code: str
) -> None:
    """Save the account. The code keeps a stolen access token from redirecting payouts."""
    _check_method(destination.method)
    consume_email_code(session, _get_owner_email(session, shop), CodePurpose.PAYOUT_ACCOUNT, code)
    session.merge(PayoutAccount(shop_id=shop.id, destination=destination))
    publish_event(
        session,
        PayoutAccountChanged(shop_id=shop.id, masked_identifier=destination.masked_identifier),
    )
    invalidate_resources(session, [get_shop_room(shop.id)], ["payouts"])


def _check_method(method: PayoutMethod) -> None:
    if method not in get_payout_methods():
        raise InvalidInputError(BANK_UNAVAILABLE_MESSAGE)


def _get_owner_email(session: Session, shop: Shop) -> str:
    return session.get_one(User, shop.owner_id).email
