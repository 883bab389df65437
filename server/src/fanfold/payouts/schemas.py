from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fanfold.auth.schemas import EmailCodeText, parse_email_address
from fanfold.core.errors import InvalidInputError
from fanfold.core.money import Currency
from fanfold.core.schemas import RequestSchema, Schema
from fanfold.integrations.paypal.payouts import MAX_RECEIVER_LENGTH
from fanfold.integrations.sepa.accounts import AccountHolderName, Iban
from fanfold.ledger.balances import ClearingStatus
from fanfold.ledger.models import LedgerEntryType
from fanfold.payouts.eligibility import PayoutRefusal
from fanfold.payouts.models import PayoutDestination, PayoutMethod, PayoutStatus

PayPalEmail = Annotated[
    str, Field(max_length=MAX_RECEIVER_LENGTH), AfterValidator(parse_email_address)
]


class PayoutBankAccountRequest(RequestSchema):
    holder_name: AccountHolderName
    iban: Iban


class PayoutAccountRequest(RequestSchema):
    """Has exactly one of `bankAccount` and `paypalEmail`."""

    bank_account: PayoutBankAccountRequest | None = None
    paypal_email: PayPalEmail | None = None

    def build_destination(self) -> PayoutDestination:
        if self.bank_account and not self.paypal_email:
            return PayoutDestination(
                method=PayoutMethod.BANK,
                identifier=self.bank_account.iban,
                holder_name=self.bank_account.holder_name,
            )
        if self.paypal_email and not self.bank_account:
            return PayoutDestination(method=PayoutMethod.PAYPAL, identifier=self.paypal_email)
        raise InvalidInputError("Enter either a bank account or a PayPal address.")


class SavePayoutAccountRequest(PayoutAccountRequest):
    code: EmailCodeText


class CreatePayoutRequest(RequestSchema):
    currency: Currency


class MaskedPayoutAccount(Schema):
    method: PayoutMethod
    masked_identifier: str


class PendingEarnings(Schema):
    status: ClearingStatus
    amount_minor: int
    # None unless the status is `in_return_window`.
    clears_at: datetime | None


class PayoutBalance(Schema):
    currency: Currency
    available_minor: int
    # What a payout would send: the available amount, rounded down and never negative.
    payable_minor: int
    pending_minor: int
    pending_amounts: list[PendingEarnings]
    can_request_payout: bool
    refusal: PayoutRefusal | None
    refusal_message: str | None


class PayoutOverview(Schema):
    balances: list[PayoutBalance]
    account: MaskedPayoutAccount | None
    available_methods: list[PayoutMethod]
    return_window_days: int


class CreatorPayout(Schema):
    id: UUID
    number: int
    currency: Currency
    amount_minor: int
    status: PayoutStatus
    destination: MaskedPayoutAccount
    failure_reason: str | None
    created_at: datetime
    completed_at: datetime | None


class EarningsOrder(Schema):
    """The order of an entry. Its sale earned revenue, less fee, plus shipping and duties."""

    id: UUID
    number: int
    first_item_title: str
    revenue_minor: int
    fee_minor: int
    shipping_and_duties_minor: int
    # What refunds and a reversal took back, and what is left.
    refunded_minor: int
    net_minor: int


class EarningsEntry(Schema):
    id: int
    type: LedgerEntryType
    currency: Currency
    # Negative for a debit.
    amount_minor: int
    clearing_status: ClearingStatus
    clears_at: datetime | None
    created_at: datetime
    # None for a payout and for its failure.
    order: EarningsOrder | None
