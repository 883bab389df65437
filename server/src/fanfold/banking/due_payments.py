"""Finds the debits and transfers to export. Each result is keyed by the id of its source."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from fanfold.banking.models import BankInstruction, InstructionStatus
from fanfold.integrations.sepa.payment_files import DirectDebit, SepaPayment
from fanfold.orders.models import Order
from fanfold.payments.business_days import add_business_days, get_end_of_day, get_target_date
from fanfold.payments.models import (
    Payment,
    PaymentReversal,
    PaymentStatus,
    Refund,
    RefundStatus,
    SepaMandate,
)
from fanfold.payouts.models import Payout, PayoutMethod, PayoutStatus

# The buyer's bank can return a debit for this long, and the buyer would then be paid twice.
REFUND_HOLD_BUSINESS_DAYS = 5
ORDER_NUMBER_COLUMN = (
    select(func.min(Order.number)).where(Order.payment_id == Payment.id).scalar_subquery()
)


def find_due_debits(session: Session, today: date) -> dict[UUID, DirectDebit]:
    rows = session.execute(
        select(Payment, SepaMandate, ORDER_NUMBER_COLUMN)
        .join_from(Payment, SepaMandate)
        .where(Payment.status == PaymentStatus.PENDING, ~is_exported(Payment.id))
        .order_by(Payment.created_at)
    )
    debits = {}
    for payment, mandate, order_number in rows:
        # The bank needs the file one business day before the collection.
        due_date = max(mandate.collection_date, add_business_days(today, 1))
        # The statement arrives one business day later, and must precede the timeout.
        if get_end_of_day(add_business_days(due_date, 1)) > payment.expires_at:
            continue
        debits[payment.id] = DirectDebit(
            end_to_end_id=_generate_end_to_end_id(),
            holder_name=mandate.bank_account.holder_name,
            iban=mandate.bank_account.iban,
            amount_minor=payment.total_minor,
            description=f"Fanfold order {order_number}",
            due_date=due_date,
            mandate_reference=mandate.reference,
            mandate_date=get_target_date(mandate.signed_at),
        )
    return debits


def find_due_refunds(session: Session, today: date) -> dict[UUID, SepaPayment]:
    last_collection_date = add_business_days(today, -REFUND_HOLD_BUSINESS_DAYS - 1)
    rows = session.execute(
        select(Refund, SepaMandate.bank_account, ORDER_NUMBER_COLUMN)
        .join_from(Refund, Payment)
        .join(SepaMandate)
        .where(
            Refund.status == RefundStatus.PENDING,
            Payment.collected_at < get_end_of_day(last_collection_date),
            ~exists().where(PaymentReversal.payment_id == Payment.id),
            ~is_exported(Refund.id),
        )
        .order_by(Refund.created_at)
    )
    return {
        refund.id: SepaPayment(
            end_to_end_id=_generate_end_to_end_id(),
            holder_name=bank_account.holder_name,
            iban=bank_account.iban,
            amount_minor=refund.amount_minor,
            description=f"Fanfold refund for order {order_number}",
            due_date=today,
        )
        for refund, bank_account, order_number in rows
    }


def find_due_payouts(session: Session, today: date) -> dict[UUID, SepaPayment]:
    payouts = session.scalars(
        select(Payout)
        .where(
            Payout.status == PayoutStatus.PENDING,
            Payout.method == PayoutMethod.BANK,
            ~is_exported(Payout.id),
        )
        .order_by(Payout.number)
    )
    return {
        payout.id: SepaPayment(
            end_to_end_id=_generate_end_to_end_id(),
            holder_name=payout.destination.holder_name,
            iban=payout.destination.identifier,
            amount_minor=payout.amount_minor,
            description=f"Fanfold payout {payout.number}",
            due_date=today,
        )
        for payout in payouts
    }


def is_exported(source_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    return exists().where(
        BankInstruction.source_id == source_id, BankInstruction.status != InstructionStatus.RETURNED
    )


def _generate_end_to_end_id() -> str:
    # Some banks convert references to upper case.
    return uuid4().hex.upper()
