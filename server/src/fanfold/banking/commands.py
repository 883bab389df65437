from collections import Counter
from pathlib import Path
from typing import BinaryIO

import click
from flask.cli import AppGroup
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from fanfold.banking.exports import create_bank_files, write_bank_file, write_new_files
from fanfold.banking.imports import ImportStatus, import_transactions
from fanfold.banking.locks import lock_bank_instructions
from fanfold.banking.models import BankFile, BankInstruction, InstructionStatus
from fanfold.banking.results import record_return
from fanfold.core.database import create_session
from fanfold.core.money import Currency, format_money
from fanfold.integrations.sepa.return_reasons import UNSPECIFIED_RETURN_CODE
from fanfold.integrations.sepa.statements import (
    BankTransaction,
    MalformedStatementError,
    parse_statement,
)
from fanfold.settings import SepaSettings, get_settings

commands = AppGroup("bank", help="Exchange SEPA files with the platform's bank.")


@commands.command("export")
@click.option(
    "--output-directory",
    type=click.Path(file_okay=False, path_type=Path),
    default=".",
    help="Defaults to the current directory.",
)
@click.option(
    "--file-id",
    type=click.IntRange(1, 2**31 - 1),
    help="Write this earlier file again, and nothing else.",
)
def export_files(output_directory: Path, file_id: int | None) -> None:
    """Write the direct debits, refunds and payouts that are due, for upload to the bank."""
    try:
        if file_id is None:
            _export_new_files(output_directory)
        else:
            _export_stored_file(file_id, output_directory)
    except OSError as error:
        raise click.ClickException(
            f"cannot write to {output_directory}: {error.strerror}. "
            "The files are stored; fix the cause and run the command again."
        ) from error


@commands.command("pending")
def list_pending_files() -> None:
    """List the exported files that have instructions without a result, and those instructions."""
    is_pending = BankInstruction.status == InstructionStatus.EXPORTED
    statement = (
        select(BankFile)
        .where(BankFile.instructions.any(is_pending))
        .order_by(BankFile.id)
        .options(selectinload(BankFile.instructions.and_(is_pending)))
    )
    with create_session() as session:
        for bank_file in session.scalars(statement):
            click.echo(f"File {bank_file.id}: {bank_file.name}")
            for instruction in bank_file.instructions:
                amount = format_money(instruction.amount_minor, Currency.EUR)
                click.echo(f"  {instruction.end_to_end_id}  {amount}")


@commands.command("import")
@click.argument("file", type=click.File("rb"))
def import_statement(file: BinaryIO) -> None:
    """Apply the camt.053 statement or camt.054 notification FILE."""
    sepa = _require_sepa_settings()
    try:
        transactions = parse_statement(file.read())
    except MalformedStatementError as error:
        raise click.ClickException(f"{file.name} was not imported: {error}") from error

    results = import_transactions(transactions, sepa.iban)
    for result in results:
        if result.warning is not None:
            description = _describe_transaction(result.transaction)
            click.echo(f"{result.status.capitalize()}: {description}: {result.warning}")
    count_by_status = Counter(result.status for result in results)
    click.echo(", ".join(f"{count_by_status[status]} {status}" for status in ImportStatus))


@commands.command("reject")
@click.argument("end_to_end_id")
@click.option(
    "--code",
    "return_code",
    default=UNSPECIFIED_RETURN_CODE,
    help="The bank's reason code, such as AC01.",
)
def reject_instruction(end_to_end_id: str, return_code: str) -> None:
    """Record that the bank refused an instruction at upload, which no statement reports."""
    with create_session() as session, session.begin():
        lock_bank_instructions(session)
        instruction = session.get(BankInstruction, end_to_end_id.upper())
        if instruction is None or instruction.status is not InstructionStatus.EXPORTED:
            raise click.ClickException(f"no pending instruction has the id {end_to_end_id!r}")
        record_return(session, instruction, return_code.upper())
    click.echo(f"The {instruction.type} is recorded as failed.")


def _export_new_files(output_directory: Path) -> None:
    with create_session() as session:
        create_bank_files(session, _require_sepa_settings())
        bank_files = write_new_files(session, output_directory)
    for bank_file in bank_files:
        click.echo(_describe_file(bank_file, output_directory))
    if not bank_files:
        click.echo("Nothing is due.")


def _export_stored_file(file_id: int, output_directory: Path) -> None:
    with create_session() as session, session.begin():
        bank_file = session.get(BankFile, file_id, options=[selectinload(BankFile.instructions)])
        if bank_file is None:
            raise click.ClickException(f"no file has the id {file_id}; see `fanfold bank pending`")
        write_bank_file(bank_file, output_directory)
    click.echo(_describe_file(bank_file, output_directory))


def _require_sepa_settings() -> SepaSettings:
    sepa = get_settings().sepa
    if sepa is None:
        raise click.ClickException("SEPA__CREDITOR_ID, SEPA__IBAN and SEPA__BIC are not set")
    return sepa


def _describe_file(bank_file: BankFile, output_directory: Path) -> str:
    amounts_minor = [instruction.amount_minor for instruction in bank_file.instructions]
    total = format_money(sum(amounts_minor), Currency.EUR)
    return f"{output_directory / bank_file.name}: count {len(amounts_minor)}, total {total}"


def _describe_transaction(transaction: BankTransaction) -> str:
    has_amount = transaction.amount is not None
    parts = [
        f"entry {transaction.entry_number}",
        transaction.booking_date,
        "credit" if transaction.is_credit else "debit",
        f"{transaction.currency} {transaction.amount}" if has_amount else "no amount",
        transaction.end_to_end_id or transaction.mandate_reference or transaction.batch_id,
        transaction.return_code,
    ]
    return ", ".join(filter(None, parts))
