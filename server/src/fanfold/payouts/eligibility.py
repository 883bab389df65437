"""Decides whether a balance can be paid out, for the overview and for the request alike."""

from collections.abc import Sequence
from enum import StrEnum, auto

from fanfold.core.money import Currency
from fanfold.ledger.balances import Balance
from fanfold.payouts.accounts import BANK_UNAVAILABLE_MESSAGE, get_payout_methods
from fanfold.payouts.models import PayoutDestination, PayoutMethod
from fanfold.shops.models import Shop


class PayoutRefusal(StrEnum):
    SHOP_SUSPENDED = auto()
    NEGATIVE_BALANCE = auto()
    NO_AVAILABLE_BALANCE = auto()
    PAYOUT_ACCOUNT_REQUIRED = auto()
    PAYOUT_METHOD_UNAVAILABLE = auto()
    CURRENCY_NOT_SUPPORTED = auto()


MESSAGE_BY_REFUSAL = {
    PayoutRefusal.SHOP_SUSPENDED: "Payouts are paused while your shop is suspended.",
    PayoutRefusal.NEGATIVE_BALANCE: (
        "Payouts are paused until new earnings cover your negative balance."
    ),
    PayoutRefusal.NO_AVAILABLE_BALANCE: "There's nothing to pay out yet.",
    PayoutRefusal.PAYOUT_ACCOUNT_REQUIRED: "Add a payout account to get paid.",
    PayoutRefusal.PAYOUT_METHOD_UNAVAILABLE: BANK_UNAVAILABLE_MESSAGE,
    PayoutRefusal.CURRENCY_NOT_SUPPORTED: (
        "Bank payouts work in euros only. Switch to PayPal to get this balance."
    ),
}


def find_payout_refusal(
    shop: Shop,
    destination: PayoutDestination | None,
    balances: Sequence[Balance],
    currency: Currency,
) -> PayoutRefusal | None:
    if shop.suspended_at is not None:
        return PayoutRefusal.SHOP_SUSPENDED
    # Every currency counts, or a shop could avoid its debt by listing in another one.
    if any(balance.available_minor < 0 for balance in balances):
        return PayoutRefusal.NEGATIVE_BALANCE
    if calculate_payable_amount(balances, currency) == 0:
        return PayoutRefusal.NO_AVAILABLE_BALANCE
    if destination is None:
        return PayoutRefusal.PAYOUT_ACCOUNT_REQUIRED
    if destination.method not in get_payout_methods():
        return PayoutRefusal.PAYOUT_METHOD_UNAVAILABLE
    if destination.method is PayoutMethod.BANK and currency is not Currency.EUR:
        return PayoutRefusal.CURRENCY_NOT_SUPPORTED
    return None


def calculate_payable_amount(balances: Sequence[Balance], currency: Currency) -> int:
    """Return the available amount, rounded down to a step that PayPal accepts."""
    available_minor = next(
        (balance.available_minor for balance in balances if balance.currency is currency), 0
    )
    return max(available_minor - available_minor % currency.increment_minor, 0)
