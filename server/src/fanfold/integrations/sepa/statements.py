"""Reads camt.053 statements and camt.054 notifications.

Real statements can violate their schema, so only the elements that matching needs are checked.
"""

import re
from dataclasses import dataclass
from decimal import Decimal
from xml.etree.ElementTree import Element

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import ParseError, fromstring

REPORT_PATHS = ("BkToCstmrStmt/Stmt", "BkToCstmrDbtCdtNtfctn/Ntfctn")
# The instructed amount comes first, because the others can include the bank's fees.
TRANSACTION_AMOUNT_PATHS = ("AmtDtls/InstdAmt/Amt", "AmtDtls/TxAmt/Amt", "Amt")
AMOUNT_PATTERN = re.compile(r"\+?([0-9]{1,18}(\.[0-9]{0,5})?|\.[0-9]{1,5})")
BOOKED_STATUS = "BOOK"
ENTRY_STATUSES = (BOOKED_STATUS, "PDNG", "INFO", "FUTR")


class MalformedStatementError(Exception):
    pass


@dataclass(frozen=True, kw_only=True)
class BankTransaction:
    """A booked movement on the account. A value that the bank omitted is None."""

    # The position of its entry in the file, from 1.
    entry_number: int
    account_iban: str | None
    booking_date: str | None
    is_credit: bool
    # In major units, because the currency can be one that the platform does not support.
    amount: Decimal | None
    currency: str | None
    end_to_end_id: str | None
    mandate_reference: str | None
    batch_id: str | None
    is_marked_as_return: bool
    return_code: str | None


def parse_statement(content: bytes) -> list[BankTransaction]:
    """Return the booked transactions, or raise MalformedStatementError with the cause."""
    entries = [
        (_find_text(report, "Acct/Id/IBAN"), entry)
        for report in _parse_reports(content)
        for entry in report.iterfind("Ntry")
    ]
    transactions = []
    for entry_number, (account_iban, entry) in enumerate(entries, start=1):
        try:
            transactions += _parse_entry(entry, entry_number, account_iban)
        except MalformedStatementError as error:
            raise MalformedStatementError(f"entry {entry_number}: {error}") from error
    return transactions


def _parse_reports(content: bytes) -> list[Element]:
    try:
        document = fromstring(content, forbid_dtd=True)
    except DefusedXmlException as error:
        raise MalformedStatementError("a DOCTYPE declaration is not allowed") from error
    except (ParseError, LookupError, ValueError) as error:
        # The last two report an encoding that is unknown or unsupported.
        raise MalformedStatementError(f"invalid XML: {error}") from error

    # The namespace differs with each version of the format.
    for element in document.iter():
        element.tag = element.tag.rpartition("}")[2]
    reports = [report for path in REPORT_PATHS for report in document.iterfind(path)]
    if not reports:
        raise MalformedStatementError(
            f"not camt.053 or camt.054: found neither {' nor '.join(REPORT_PATHS)}"
        )
    return reports


def _parse_entry(
    entry: Element, entry_number: int, account_iban: str | None
) -> list[BankTransaction]:
    if _parse_code(entry, "Sts", ENTRY_STATUSES) != BOOKED_STATUS:
        return []
    is_credit = _parse_code(entry, "CdtDbtInd", ("CRDT", "DBIT")) == "CRDT"
    is_reversal = _find_text(entry, "RvslInd") in ("true", "1")
    entry_amount = _parse_amount(entry, "Amt")
    if entry_amount is None:
        raise MalformedStatementError("Amt is missing")

    all_details = entry.findall("NtryDtls/TxDtls") or [Element("TxDtls")]
    # The amount of an entry with several transactions is their total.
    default_amount = entry_amount if len(all_details) == 1 else (None, None)
    transactions = []
    for details in all_details:
        amount, currency = _parse_amount(details, *TRANSACTION_AMOUNT_PATHS) or default_amount
        batch_id = _find_text(details, "Refs/PmtInfId")
        transactions.append(
            BankTransaction(
                entry_number=entry_number,
                account_iban=account_iban,
                booking_date=_find_text(entry, "BookgDt/Dt", "BookgDt/DtTm"),
                is_credit=is_credit,
                amount=amount,
                currency=currency,
                end_to_end_id=_find_text(details, "Refs/EndToEndId"),
                mandate_reference=_find_text(details, "Refs/MndtId"),
                batch_id=batch_id or _find_text(entry, "NtryDtls/Btch/PmtInfId"),
                is_marked_as_return=is_reversal or details.find("RtrInf") is not None,
                return_code=_find_text(details, "RtrInf/Rsn/Cd"),
            )
        )
    return transactions


def _parse_code(entry: Element, path: str, allowed_codes: tuple[str, ...]) -> str:
    code = _find_text(entry, f"{path}/Cd", path)
    if code not in allowed_codes:
        raise MalformedStatementError(
            f"{path} must be one of {', '.join(allowed_codes)}, got {code!r}"
        )
    return code


def _parse_amount(parent: Element, *paths: str) -> tuple[Decimal, str] | None:
    """Return the amount and currency at the first of `paths` that exists."""
    element = next((element for path in paths for element in parent.iterfind(path)), None)
    if element is None:
        return None
    text = (element.text or "").strip()
    if not AMOUNT_PATTERN.fullmatch(text):
        raise MalformedStatementError(f"Amt must be a number like 1234.50, got {text!r}")
    if "Ccy" not in element.attrib:
        raise MalformedStatementError("Amt has no Ccy attribute")
    return Decimal(text), element.attrib["Ccy"]


def _find_text(parent: Element, *paths: str) -> str | None:
    """Return the first text at `paths` that is not blank."""
    return next(filter(None, (parent.findtext(path, "").strip() for path in paths)), None)
