"""Creates payouts and records their results. Recording a result is idempotent."""

from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.core.database import fetch_one, select_for_update
from fanfold.core.errors import ConflictError
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.core.money import Currency
from fanfold.core.outbox import publish_event
from fanfold.ledger.balances import get_balances
from fanfold.ledger.models import LedgerEntryType
from fanfold.ledger.service import add_ledger_entry
from fanfold.payouts.eligibility import (
    MESSAGE_BY_REFUSAL,
    PayoutRefusal,
    calculate_payable_amount,
    find_payout_refusal,
)
from fanfold.payouts.events import PayoutFailed, PayoutPaid, PayPalPayoutRequested
from fanfold.payouts.models import Payout, PayoutAccount, PayoutMethod, PayoutStatus
from fanfold.shops.models import Shop


class PayoutRefusedError(ConflictError):
    def __init__(self, refusal: PayoutRefusal) -> None:
        super().__init__(MESSAGE_BY_REFUSAL[refusal])
        self.code = refusal


def create_payout(session: Session, shop: Shop, currency: Currency) -> Payout:
    """Debit the whole available balance in `currency`, or raise PayoutRefusedError."""
    # A concurrent request waits for this lock, and then reads the debited balance.
    account = session.scalar(
        select_for_update(PayoutAccount).where(PayoutAccount.shop_id == shop.id)
    )
    if account is None:
        raise PayoutRefusedError(PayoutRefusal.PAYOUT_ACCOUNT_REQUIRED)
    balances = get_balances(session, shop.id)
    if refusal := find_payout_refusal(shop, account.destination, balances, currency):
        raise PayoutRefusedError(refusal)

    payout = Payout(
        shop_id=shop.id,
        currency=currency,
        amount_minor=calculate_payable_amount(balances, currency),
        destination=account.destination,
        method=account.destination.method,
    )
    session.add(payout)
    session.flush()
    _change_balance(session, payout, LedgerEntryType.PAYOUT, -payout.amount_minor)
    # A bank payout needs no event: `fanfold bank export` finds it by its status.
    if payout.method is PayoutMethod.PAYPAL:
        publish_event(session, PayPalPayoutRequested(payout_id=payout.id))
    return payout


def mark_payout_paid(session: Session, payout_id: UUID) -> None:
    payout = lock_payout(session, payout_id)
    if payout.status is not PayoutStatus.PENDING:
        return
    payout.status = PayoutStatus.PAID
    payout.completed_at = get_current_time()
    invalidate_resources(session, [get_shop_room(payout.shop_id)], ["payouts"])
    publish_event(session, PayoutPaid(payout_id=payout.id))


def mark_payout_failed(session: Session, payout_id: UUID, reason: str) -> None:
    """Restore the balance and email `reason` to the creator. A paid payout can be returned too."""
    payout = lock_payout(session, payout_id)
    if payout.status is PayoutStatus.FAILED:
        return
    payout.status = PayoutStatus.FAILED
    payout.completed_at = get_current_time()
    payout.failure_reason = reason
    _change_balance(session, payout, LedgerEntryType.PAYOUT_FAILURE, payout.amount_minor)
    publish_event(session, PayoutFailed(payout_id=payout.id))


def lock_payout(session: Session, payout_id: UUID) -> Payout:
    return fetch_one(session, select_for_update(Payout).where(Payout.id == payout_id))


def _change_balance(
    session: Session, payout: Payout, entry_type: LedgerEntryType, amount_minor: int
) -> None:
    add_ledger_entry(
        session,
        shop_id=payout.shop_id,
        entry_type=entry_type,
        source_id=payout.id,
        currency=payout.currency,
        amount_minor=amount_minor,
    )
    invalidate_resources(session, [get_shop_room(payout.shop_id)], ["payouts"])
