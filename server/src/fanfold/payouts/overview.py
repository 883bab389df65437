from sqlalchemy.orm import Session

from fanfold.ledger.balances import Balance, get_balances
from fanfold.payouts.accounts import find_payout_destination, get_payout_methods
from fanfold.payouts.eligibility import (
    MESSAGE_BY_REFUSAL,
    calculate_payable_amount,
    find_payout_refusal,
)
from fanfold.payouts.models import PayoutDestination
from fanfold.payouts.schemas import (
    MaskedPayoutAccount,
    PayoutBalance,
    PayoutOverview,
    PendingEarnings,
)
from fanfold.settings import get_settings
from fanfold.shops.models import Shop


def build_payout_overview(session: Session, shop: Shop) -> PayoutOverview:
    """Return at least one balance. That of the shop's default currency comes first."""
    destination = find_payout_destination(session, shop.id)
    balances = get_balances(session, shop.id) or [
        Balance(shop.default_currency, available_minor=0, pending_minor=0, pending_amounts=[])
    ]
    balances.sort(key=lambda balance: balance.currency is not shop.default_currency)
    return PayoutOverview(
        balances=[_build_balance(shop, destination, balances, balance) for balance in balances],
        account=MaskedPayoutAccount.model_validate(destination) if destination else None,
        available_methods=get_payout_methods(),
        return_window_days=get_settings().return_window_days,
    )


def _build_balance(
    shop: Shop, destination: PayoutDestination | None, balances: list[Balance], balance: Balance
) -> PayoutBalance:
    refusal = find_payout_refusal(shop, destination, balances, balance.currency)
    return PayoutBalance(
        currency=balance.currency,
        available_minor=balance.available_minor,
        payable_minor=calculate_payable_amount(balances, balance.currency),
        pending_minor=balance.pending_minor,
        pending_amounts=[PendingEarnings.model_validate(item) for item in balance.pending_amounts],
        can_request_payout=refusal is None,
        refusal=refusal,
        refusal_message=MESSAGE_BY_REFUSAL[refusal] if refusal else None,
    )
