"""Stores bank files in the database first, and writes them to disk in a second step."""

from collections.abc import Mapping, Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session, selectinload

from fanfold.banking.due_payments import find_due_debits, find_due_payouts, find_due_refunds
from fanfold.banking.locks import lock_bank_instructions
from fanfold.banking.models import BankFile, BankInstruction, InstructionType
from fanfold.core.clock import get_current_time
from fanfold.core.database import select_for_update
from fanfold.integrations.sepa.payment_files import (
    PaymentFile,
    SepaPayment,
    build_debit_file,
    build_transfer_file,
)
from fanfold.payments.business_days import get_target_date
from fanfold.settings import SepaSettings, get_settings


def create_bank_files(session: Session, sepa: SepaSettings) -> None:
    """Store one file for each type of instruction that is due, and commit."""
    lock_bank_instructions(session)
    today = get_target_date(get_current_time())
    company_name = get_settings().company.legal_address.name
    if debits := find_due_debits(session, today):
        payment_file = build_debit_file(sepa, company_name, debits.values())
        _store_file(session, InstructionType.DEBIT, payment_file, debits)
    if refunds := find_due_refunds(session, today):
        payment_file = build_transfer_file(sepa, company_name, refunds.values())
        _store_file(session, InstructionType.REFUND, payment_file, refunds)
    if payouts := find_due_payouts(session, today):
        payment_file = build_transfer_file(sepa, company_name, payouts.values())
        _store_file(session, InstructionType.PAYOUT, payment_file, payouts)
    session.commit()


def write_new_files(session: Session, output_directory: Path) -> Sequence[BankFile]:
    """Write every stored file that no earlier call has written, and commit."""
    bank_files = session.scalars(
        select_for_update(BankFile)
        .where(~BankFile.is_written)
        .order_by(BankFile.id)
        .options(selectinload(BankFile.instructions))
    ).all()
    for bank_file in bank_files:
        write_bank_file(bank_file, output_directory)
    session.commit()
    return bank_files


def write_bank_file(bank_file: BankFile, output_directory: Path) -> None:
    """Write the file atomically. It contains IBANs, so only its owner can read it."""
    output_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = output_directory / f"{bank_file.name}.tmp"
    temporary_path.touch(mode=0o600)
    temporary_path.write_text(bank_file.content, encoding="utf-8")
    temporary_path.replace(output_directory / bank_file.name)
    bank_file.is_written = True


def _store_file(
    session: Session,
    instruction_type: InstructionType,
    payment_file: PaymentFile,
    payment_by_source_id: Mapping[UUID, SepaPayment],
) -> None:
    instructions = [
        BankInstruction(
            end_to_end_id=payment.end_to_end_id,
            batch_id=payment_file.batch_id_by_end_to_end_id[payment.end_to_end_id],
            type=instruction_type,
            source_id=source_id,
            amount_minor=payment.amount_minor,
        )
        for source_id, payment in payment_by_source_id.items()
    ]
    session.add(
        BankFile(type=instruction_type, content=payment_file.content, instructions=instructions)
    )
