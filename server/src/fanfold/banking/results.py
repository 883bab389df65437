"""Applies the bank's result for an instruction. The caller holds `lock_bank_instructions`."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.banking.due_payments import is_exported
from fanfold.banking.models import BankInstruction, InstructionStatus, InstructionType
from fanfold.checkout.settlement import record_collection, reverse_payment
from fanfold.core.money import Currency, format_money
from fanfold.core.outbox import publish_event
from fanfold.integrations.sepa.return_reasons import get_return_reason
from fanfold.payments.events import PaymentNeedsReview
from fanfold.payments.models import Refund, RefundStatus
from fanfold.payments.refunds import complete_reversed_refunds, fail_refund
from fanfold.payouts.service import mark_payout_failed, mark_payout_paid


def record_booking(session: Session, instruction: BankInstruction) -> None:
    instruction.status = InstructionStatus.BOOKED
    match instruction.type:
        case InstructionType.DEBIT:
            record_collection(session, instruction.source_id)
        case InstructionType.REFUND:
            session.get_one(Refund, instruction.source_id).status = RefundStatus.COMPLETED
        case InstructionType.PAYOUT:
            mark_payout_paid(session, instruction.source_id)


def record_return(session: Session, instruction: BankInstruction, return_code: str) -> None:
    instruction.status = InstructionStatus.RETURNED
    match instruction.type:
        case InstructionType.DEBIT:
            reverse_payment(session, instruction.source_id, get_return_reason(return_code))
            complete_reversed_refunds(session, instruction.source_id, ~is_exported(Refund.id))
            _report_exported_refunds(session, instruction.source_id)
        case InstructionType.REFUND:
            refund = session.get_one(Refund, instruction.source_id)
            fail_refund(session, refund, return_code)
        case InstructionType.PAYOUT:
            mark_payout_failed(session, instruction.source_id, get_return_reason(return_code))


def _report_exported_refunds(session: Session, payment_id: UUID) -> None:
    statement = select(Refund.amount_minor).where(
        Refund.payment_id == payment_id, is_exported(Refund.id)
    )
    if refunded_minor := sum(session.scalars(statement)):
        amount = format_money(refunded_minor, Currency.EUR)
        description = (
            f"A direct debit was returned after a refund of {amount} was exported, "
            "so the buyer has that money twice. Reclaim the refund."
        )
        publish_event(session, PaymentNeedsReview(payment_id=payment_id, description=description))
