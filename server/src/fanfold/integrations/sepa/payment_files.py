"""Builds pain.008 direct debit files and pain.001 credit transfer files."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from defusedxml.ElementTree import fromstring
from sepaxml import SepaDD, SepaTransfer

from fanfold.integrations.sepa.accounts import MAX_NAME_LENGTH, convert_to_sepa_text
from fanfold.settings import SepaSettings

DEBIT_SCHEMA = "pain.008.001.08"
TRANSFER_SCHEMA = "pain.001.001.09"
MAX_DESCRIPTION_LENGTH = 140


@dataclass(frozen=True, kw_only=True)
class SepaPayment:
    """A credit transfer, or the part of a direct debit that equals one."""

    end_to_end_id: str
    holder_name: str
    iban: str
    amount_minor: int
    description: str
    due_date: date


@dataclass(frozen=True, kw_only=True)
class DirectDebit(SepaPayment):
    mandate_reference: str
    mandate_date: date


@dataclass(frozen=True)
class PaymentFile:
    content: str
    # Each payment has its own batch, whose id some banks report instead of the end-to-end id.
    batch_id_by_end_to_end_id: dict[str, str]


def build_debit_file(
    settings: SepaSettings, company_name: str, debits: Iterable[DirectDebit]
) -> PaymentFile:
    document = SepaDD(_build_config(settings, company_name), schema=DEBIT_SCHEMA)
    for debit in debits:
        document.add_payment(
            {
                **_build_payment_fields(debit),
                "type": "OOFF",
                "collection_date": debit.due_date,
                "mandate_id": debit.mandate_reference,
                "mandate_date": debit.mandate_date,
            }
        )
    return _read_payment_file(document.export())


def build_transfer_file(
    settings: SepaSettings, company_name: str, transfers: Iterable[SepaPayment]
) -> PaymentFile:
    document = SepaTransfer(_build_config(settings, company_name), schema=TRANSFER_SCHEMA)
    for transfer in transfers:
        document.add_payment(
            {**_build_payment_fields(transfer), "execution_date": transfer.due_date}
        )
    return _read_payment_file(document.export())


def _build_config(settings: SepaSettings, company_name: str) -> dict[str, object]:
    return {
        "name": convert_to_sepa_text(company_name),
        "IBAN": settings.iban,
        "BIC": settings.bic,
        "creditor_id": settings.creditor_id,
        "currency": "EUR",
        # Asks the bank for one statement entry per payment.
        "batch": False,
    }


def _build_payment_fields(payment: SepaPayment) -> dict[str, object]:
    return {
        "endtoend_id": payment.end_to_end_id,
        "name": convert_to_sepa_text(payment.holder_name)[:MAX_NAME_LENGTH],
        "IBAN": payment.iban,
        "amount": payment.amount_minor,
        "description": convert_to_sepa_text(payment.description)[:MAX_DESCRIPTION_LENGTH],
    }


def _read_payment_file(content: bytes) -> PaymentFile:
    """Read the batch ids from the output, because sepaxml generates them and returns none."""
    batch_id_by_end_to_end_id = {
        batch.findtext(".//{*}EndToEndId", ""): batch.findtext("{*}PmtInfId", "")
        for batch in fromstring(content).iterfind(".//{*}PmtInf")
    }
    return PaymentFile(content.decode(), batch_id_by_end_to_end_id)
