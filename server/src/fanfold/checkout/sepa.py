"""Who may pay by SEPA direct debit, under which mandate, and until when."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from fanfold.checkout.carts import PricedCart
from fanfold.checkout.errors import SepaUnavailableError
from fanfold.checkout.schemas import SepaMandateRequest
from fanfold.core.addresses import format_address_lines
from fanfold.core.clock import get_current_time
from fanfold.core.errors import InvalidInputError
from fanfold.core.money import Currency, format_money
from fanfold.core.outbox import publish_event
from fanfold.payments.business_days import add_business_days, get_end_of_day, get_target_date
from fanfold.payments.events import SepaMandateSigned
from fanfold.payments.models import (
    UNSETTLED_STATUSES,
    BankAccount,
    Payment,
    PaymentMethod,
    PaymentStatus,
    SepaMandate,
)
from fanfold.settings import SepaSettings, get_settings

MAX_TOTAL_MINOR = 50_000
MAX_PENDING_PAYMENT_COUNT = 3
COLLECTION_BUSINESS_DAYS = 2
TIMEOUT_BUSINESS_DAYS = 5
DUPLICATE_WINDOW = timedelta(hours=1)

DEFAULT_AUTHORIZATION_TEXT = (
    "You authorize {creditor} to instruct your bank to debit your account once for this order, "
    "and you authorize your bank to follow that instruction. You can claim a refund from your "
    "bank, under your agreement with it, within 8 weeks of the debit. You agree to be notified "
    "by email at least {day_count} days before the debit."
)

PENDING_PAYMENT_COUNT = select(func.count()).where(
    Payment.buyer_id == bindparam("buyer_id"),
    Payment.method == PaymentMethod.SEPA,
    Payment.status.in_(UNSETTLED_STATUSES),
)


def find_sepa_refusal_reason(
    session: Session, buyer_id: UUID | None, cart: PricedCart
) -> str | None:
    """Return why the buyer cannot pay for `cart` by SEPA, or None if they can."""
    if cart.currency is not Currency.EUR:
        return "SEPA works in euros only"
    # A debit would keep scarce stock reserved for days.
    if any(line.product.purchase_limit or line.product.edition_size for line in cart.priced_lines):
        return "SEPA isn't available for limited items"
    if cart.total_minor > MAX_TOTAL_MINOR:
        return f"SEPA works for orders up to {format_money(MAX_TOTAL_MINOR, Currency.EUR)}"
    if buyer_id and _count_pending_payments(session, buyer_id) >= MAX_PENDING_PAYMENT_COUNT:
        return f"You already have {MAX_PENDING_PAYMENT_COUNT} direct debits in progress"
    return None


def find_duplicate_debit(session: Session, buyer_id: UUID, request_digest: str) -> Payment | None:
    """Return the buyer's recent pending payment for an identical SEPA request.

    A signed mandate is never replaced, so a new checkout after a lost response would debit twice.
    """
    return session.scalar(
        select(Payment).where(
            Payment.buyer_id == buyer_id,
            Payment.request_digest == request_digest,
            Payment.status == PaymentStatus.PENDING,
            Payment.created_at > get_current_time() - DUPLICATE_WINDOW,
        )
    )


def build_mandate_text(sepa_settings: SepaSettings) -> str:
    creditor_address = get_settings().company.legal_address
    authorization_text = sepa_settings.mandate_text or DEFAULT_AUTHORIZATION_TEXT.format(
        creditor=creditor_address.name, day_count=COLLECTION_BUSINESS_DAYS
    )
    return (
        f"SEPA Direct Debit Mandate\n\n{authorization_text}\n\n"
        f"Creditor: {', '.join(format_address_lines(creditor_address))}\n"
        f"Creditor ID: {sepa_settings.creditor_id}\n"
        "Type of payment: one-off\n"
        "Mandate reference: sent to you by email"
    )


def calculate_sepa_timeout(created_at: datetime) -> datetime:
    return get_end_of_day(add_business_days(get_target_date(created_at), TIMEOUT_BUSINESS_DAYS))


def add_sepa_payment(
    session: Session,
    payment: Payment,
    cart: PricedCart,
    request: SepaMandateRequest | None,
    signer_ip_address: str | None,
) -> None:
    """Store a new `payment` with its mandate, or raise InvalidInputError."""
    sepa_settings = get_settings().sepa
    if sepa_settings is None:
        raise SepaUnavailableError("SEPA isn't offered at the moment")
    if reason := find_sepa_refusal_reason(session, payment.buyer_id, cart):
        raise SepaUnavailableError(reason)
    if request is None:
        raise InvalidInputError(field_errors={"sepaMandate": "Enter your bank details."})

    session.add(payment)
    session.flush()
    signing_date = get_target_date(payment.created_at)
    session.add(
        SepaMandate(
            payment_id=payment.id,
            reference=f"FF{payment.id.hex[-16:].upper()}",
            bank_account=BankAccount(holder_name=request.holder_name, iban=request.iban),
            accepted_text=build_mandate_text(sepa_settings),
            signed_at=payment.created_at,
            signer_ip_address=signer_ip_address,
            collection_date=add_business_days(signing_date, COLLECTION_BUSINESS_DAYS),
        )
    )
    publish_event(
        session, SepaMandateSigned(payment_id=payment.id, creditor_id=sepa_settings.creditor_id)
    )


def _count_pending_payments(session: Session, buyer_id: UUID) -> int:
    return session.scalars(PENDING_PAYMENT_COUNT, {"buyer_id": buyer_id}).one()
