import stat
from datetime import UTC, datetime
from functools import partial

import pytest
from defusedxml.ElementTree import fromstring
from sqlalchemy import select, text

from fanfold.banking.exports import create_bank_files
from fanfold.banking.models import BankFile
from fanfold.checkout.settlement import fail_payment, reverse_payment
from fanfold.settings import SepaSettings, get_settings
from tests.factories.banking import create_sepa_order
from tests.factories.payouts import (
    build_bank_destination,
    build_paypal_destination,
    create_pending_payout,
    set_payout_account,
)
from tests.support.background import run_in_transaction
from tests.support.commands import run_command
from tests.support.concurrency import run_concurrently


def read_value(path, element_path):
    pattern = "/".join(f"{{*}}{tag}" for tag in element_path.split("/"))
    return fromstring(path.read_bytes()).findtext(f".//{pattern}")


def test_export_writes_one_off_debit(order, export_files):
    [path] = export_files()

    assert read_value(path, "InstdAmt") == "29.75"
    assert read_value(path, "DbtrAcct/Id/IBAN") == "DE89370400440532013000"
    assert read_value(path, "SeqTp") == "OOFF"
    assert read_value(path, "ReqdColltnDt") == "2027-03-03"
    assert read_value(path, "Ustrd") == f"Fanfold order {order.number}"


def test_export_writes_payout_transfer(session, shop, export_files):
    create_pending_payout(session, shop)

    [path] = export_files()

    assert read_value(path, "InstdAmt") == "25.00"
    assert read_value(path, "Cdtr/Nm") == "Maya Lindner"
    assert read_value(path, "CdtrAcct/Id/IBAN") == "NL91ABNA0417164300"


def test_export_writes_refund_to_debited_account(due_refund, export_files):
    [path] = export_files()

    assert read_value(path, "InstdAmt") == "29.75"
    assert read_value(path, "CdtrAcct/Id/IBAN") == "DE89370400440532013000"


def test_exported_files_match_iso_schemas(
    session, shop, due_refund, export_files, find_schema_errors
):
    create_sepa_order(session, shop, holder_name="Zoë & Søn <GmbH>")
    create_sepa_order(session, shop, holder_name="щ" * 70)
    create_pending_payout(session, shop)

    debits, payouts, refunds = (path.read_bytes() for path in export_files())

    assert find_schema_errors(debits, "pain.008.001.08") == []
    assert find_schema_errors(payouts, "pain.001.001.09") == []
    assert find_schema_errors(refunds, "pain.001.001.09") == []


def test_export_sums_debits_in_header(session, shop, order, export_files):
    create_sepa_order(session, shop)

    [path] = export_files()

    assert read_value(path, "GrpHdr/NbOfTxs") == "2"
    assert read_value(path, "GrpHdr/CtrlSum") == "59.50"


def test_second_export_repeats_nothing(session, shop, due_refund, export_files):
    create_sepa_order(session, shop)
    create_pending_payout(session, shop)

    assert len(export_files()) == 3
    assert export_files() == []


def test_concurrent_exports_store_debit_once(session, order, export_entries):
    create_files = partial(run_in_transaction, create_bank_files, get_settings().sepa)

    run_concurrently(session, [create_files] * 2)

    assert len(export_entries()) == 1


def test_export_skips_failed_payment(session, order, export_files):
    fail_payment(session, order.payment_id, "Cancelled")

    assert export_files() == []


def test_late_export_moves_collection_to_next_business_day(order, export_files, time_machine):
    time_machine.move_to(datetime(2027, 3, 4, 10, tzinfo=UTC))

    [path] = export_files()

    assert read_value(path, "ReqdColltnDt") == "2027-03-05"


def test_export_skips_debit_that_cannot_settle_before_timeout(order, export_files, time_machine):
    time_machine.move_to(datetime(2027, 3, 5, 10, tzinfo=UTC))

    assert export_files() == []


@pytest.mark.parametrize(("day", "expected_file_count"), [(8, 0), (9, 1)])
def test_export_holds_refund_for_five_business_days(
    refund, export_files, time_machine, day, expected_file_count
):
    time_machine.move_to(datetime(2027, 3, day, 10, tzinfo=UTC))

    assert len(export_files()) == expected_file_count


def test_export_skips_refund_of_reversed_payment(session, due_refund, export_files):
    reverse_payment(session, due_refund.payment_id, "Returned")

    assert export_files() == []


def test_export_skips_paypal_payout(session, shop, export_files):
    create_pending_payout(session, shop, build_paypal_destination())

    assert export_files() == []


def test_account_change_does_not_redirect_pending_payout(session, shop, export_entries):
    create_pending_payout(session, shop, build_bank_destination("NL91ABNA0417164300"))
    set_payout_account(session, shop, build_bank_destination("DE89370400440532013000"))

    assert export_entries()[0].counterparty_iban == "NL91ABNA0417164300"


@pytest.fixture
def failed_export(session, order, tmp_path):
    """The result of an export whose output directory cannot be created."""
    (tmp_path / "file").touch()
    return run_command(session, "bank", "export", "--output-directory", tmp_path / "file/bank")


def test_export_reports_write_error(failed_export):
    assert failed_export.exit_code == 1
    assert "Not a directory" in failed_export.output


def test_next_export_writes_file_that_failed_to_write(failed_export, export_entries):
    assert len(export_entries()) == 1


def test_export_with_file_id_writes_same_bytes_again(session, order, export_files):
    [original_path] = export_files()

    [path] = export_files("--file-id", session.scalar(select(BankFile.id)))

    assert path.read_bytes() == original_path.read_bytes()


def test_export_rejects_unknown_file_id(session):
    assert "no file has the id 7" in run_command(session, "bank", "export", "--file-id", 7).output


def test_exported_file_is_readable_only_by_owner(order, export_files):
    [path] = export_files()

    assert stat.S_IMODE(path.stat().st_mode) == 0o600


def test_stored_file_is_encrypted(session, collection):
    assert b"DE89370400440532013000" not in session.scalar(text("SELECT content FROM bank_files"))


def test_export_normalizes_iban_setting(order, export_files, override_settings):
    sepa = SepaSettings(
        creditor_id="DE98ZZZ09999999999", iban="de02 1203 0000 0000 2020 51", bic="byladem1001"
    )
    override_settings(sepa=sepa)

    [path] = export_files()

    assert read_value(path, "CdtrAcct/Id/IBAN") == "DE02120300000000202051"


def test_export_without_sepa_settings_names_variables(session, override_settings):
    override_settings(sepa=None)

    result = run_command(session, "bank", "export")

    assert result.output == "Error: SEPA__CREDITOR_ID, SEPA__IBAN and SEPA__BIC are not set\n"
