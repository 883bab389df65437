"""Matches a statement's transactions to exported instructions, and applies each result once."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.banking.locks import lock_bank_instructions
from fanfold.banking.models import BankInstruction, InstructionStatus, InstructionType
from fanfold.banking.results import record_booking, record_return
from fanfold.core.database import create_session
from fanfold.core.money import Currency, to_major_units
from fanfold.integrations.sepa.return_reasons import UNSPECIFIED_RETURN_CODE
from fanfold.integrations.sepa.statements import BankTransaction
from fanfold.payments.models import SepaMandate


class ImportStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "already applied"
    UNMATCHED = "unmatched"


@dataclass(frozen=True)
class ImportResult:
    transaction: BankTransaction
    status: ImportStatus
    # Why the operator must look at the transaction.
    warning: str | None = None


def import_transactions(
    transactions: Iterable[BankTransaction], account_iban: str
) -> list[ImportResult]:
    """Commit each transaction separately, so that no lock on stock lasts for the whole file."""
    results = []
    # Returns come first, so that a debit which this file also returns never pays its order.
    for transaction in sorted(transactions, key=lambda item: not item.is_marked_as_return):
        with create_session() as session, session.begin():
            lock_bank_instructions(session)
            results.append(_import_transaction(session, transaction, account_iban))
    return sorted(results, key=lambda result: result.transaction.entry_number)


def _import_transaction(
    session: Session, transaction: BankTransaction, account_iban: str
) -> ImportResult:
    if transaction.account_iban not in (account_iban, None):
        return ImportResult(transaction, ImportStatus.UNMATCHED, "the account is not SEPA__IBAN")
    instruction = _find_instruction(session, transaction)
    if instruction is None:
        return ImportResult(transaction, ImportStatus.UNMATCHED, "no export has this reference")
    # A debit credits the platform's account, and a transfer debits it. A return is the opposite.
    is_return = transaction.is_credit != (instruction.type is InstructionType.DEBIT)
    if mismatch := _find_mismatch(transaction, instruction, is_return):
        return ImportResult(transaction, ImportStatus.UNMATCHED, mismatch)

    if is_return and instruction.status is not InstructionStatus.RETURNED:
        record_return(session, instruction, transaction.return_code or UNSPECIFIED_RETURN_CODE)
        return ImportResult(transaction, ImportStatus.APPLIED)
    if not is_return and instruction.status is InstructionStatus.EXPORTED:
        record_booking(session, instruction)
        return ImportResult(transaction, ImportStatus.APPLIED)
    if not is_return and instruction.status is InstructionStatus.RETURNED:
        warning = f"ignored, because this {instruction.type} is recorded as returned"
        return ImportResult(transaction, ImportStatus.DUPLICATE, warning)
    return ImportResult(transaction, ImportStatus.DUPLICATE)


def _find_instruction(session: Session, transaction: BankTransaction) -> BankInstruction | None:
    """Try each reference in turn, because banks omit different ones."""
    mandate_payment_id = select(SepaMandate.payment_id).where(
        SepaMandate.reference == transaction.mandate_reference
    )
    conditions = [
        BankInstruction.end_to_end_id == transaction.end_to_end_id,
        BankInstruction.source_id == mandate_payment_id.scalar_subquery(),
        BankInstruction.batch_id == transaction.batch_id,
    ]
    for condition in conditions:
        if instruction := session.scalar(select(BankInstruction).where(condition)):
            return instruction
    return None


def _find_mismatch(
    transaction: BankTransaction, instruction: BankInstruction, is_return: bool
) -> str | None:
    if transaction.is_marked_as_return:
        # The amount is not compared, because banks add their fees to a return.
        return None if is_return else f"a return in the direction of the {instruction.type} itself"
    expected_amount = to_major_units(instruction.amount_minor, Currency.EUR)
    if (transaction.amount, transaction.currency) != (expected_amount, Currency.EUR):
        return f"the exported {instruction.type} is EUR {expected_amount}"
    return None
