"""A stand-in for the bank, and for the operator who uploads and downloads its files."""

import threading
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, replace
from pathlib import Path
from uuid import uuid4

import structlog
from defusedxml.ElementTree import fromstring
from flask import Flask
from jinja2 import Environment, PackageLoader

from fanfold.banking.exports import create_bank_files, write_new_files
from fanfold.banking.imports import import_transactions
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.integrations.sepa.statements import parse_statement
from fanfold.settings import SepaSettings

CLOSED_ACCOUNT_IBAN = "DE62370400440532013001"
NO_RESPONSE_IBAN = "DE35370400440532013002"
POLL_INTERVAL_SECONDS = 1.5
TEMPLATES = Environment(loader=PackageLoader("dev"), autoescape=True)

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class StatementEntry:
    counterparty_iban: str
    amount: str
    is_credit: bool
    end_to_end_id: str | None
    batch_id: str | None
    mandate_reference: str | None
    return_code: str | None = None
    currency: str = "EUR"
    status: str = "BOOK"

    def build_return(self, return_code: str | None) -> "StatementEntry":
        return replace(self, is_credit=not self.is_credit, return_code=return_code)


def read_payment_file(path: Path) -> list[StatementEntry]:
    """Return the entry that books each payment of a pain.008 or pain.001 file."""
    entries = []
    for batch in fromstring(path.read_bytes()).iterfind(".//{*}PmtInf"):
        is_direct_debit = batch.findtext("{*}PmtMtd") == "DD"
        iban_path = ".//{*}DbtrAcct//{*}IBAN" if is_direct_debit else ".//{*}CdtrAcct//{*}IBAN"
        entries.append(
            StatementEntry(
                counterparty_iban=batch.findtext(iban_path, ""),
                amount=batch.findtext(".//{*}InstdAmt", ""),
                is_credit=is_direct_debit,
                end_to_end_id=batch.findtext(".//{*}EndToEndId"),
                batch_id=batch.findtext("{*}PmtInfId"),
                mandate_reference=batch.findtext(".//{*}MndtId"),
            )
        )
    return entries


def render_statement(account_iban: str, entries: Sequence[StatementEntry]) -> bytes:
    text = TEMPLATES.get_template("camt054.xml").render(
        message_id=uuid4().hex, now=get_current_time(), account_iban=account_iban, entries=entries
    )
    return text.encode()


def exchange_files(sepa: SepaSettings, directory: Path) -> None:
    """Book the previous call's files, then export. The delay lets the app show "pending"."""
    for path in sorted(directory.glob("*.xml")):
        statement = render_statement(sepa.iban, _settle_entries(read_payment_file(path)))
        import_transactions(parse_statement(statement), sepa.iban)
        path.unlink()
    with create_session() as session:
        create_bank_files(session, sepa)
        write_new_files(session, directory)


@contextmanager
def run_fake_bank(app: Flask, sepa: SepaSettings, directory: Path) -> Iterator[None]:
    stop_event = threading.Event()

    def poll_until_stopped() -> None:
        while not stop_event.wait(POLL_INTERVAL_SECONDS):
            try:
                with app.app_context():
                    exchange_files(sepa, directory)
            except Exception:  # Task boundary: the next poll tries again.
                logger.exception("fake_bank_failed")

    thread = threading.Thread(target=poll_until_stopped)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def _settle_entries(entries: Sequence[StatementEntry]) -> list[StatementEntry]:
    bookings = [entry for entry in entries if entry.counterparty_iban != NO_RESPONSE_IBAN]
    returns = [
        entry.build_return("AC04")
        for entry in entries
        if entry.counterparty_iban == CLOSED_ACCOUNT_IBAN
    ]
    return bookings + returns
