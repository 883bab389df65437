from dataclasses import replace
from functools import partial

import pytest

from dev.fake_bank import render_statement
from fanfold.banking.imports import import_transactions
from fanfold.integrations.sepa.statements import parse_statement
from fanfold.settings import get_settings
from tests.factories.banking import create_sepa_order
from tests.factories.payouts import create_pending_payout
from tests.support.commands import run_command
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries


def test_second_import_of_statement_changes_nothing(
    session, shop, collection, export_entries, import_entries
):
    create_sepa_order(session, shop)
    create_pending_payout(session, shop)
    entries = [collection.build_return("AM04"), *export_entries()]
    import_entries(*entries)

    with record_queries() as queries:
        output = import_entries(*entries)

    assert output == "0 applied, 3 already applied, 0 unmatched\n"
    assert [query for query in queries if not query.startswith("SELECT")] == []


def test_concurrent_imports_apply_collection_once(session, collection):
    account_iban = get_settings().sepa.iban
    transactions = parse_statement(render_statement(account_iban, [collection]))
    run_import = partial(import_transactions, transactions, account_iban)

    results = run_concurrently(session, [run_import] * 2)

    assert sorted(result.status for [result] in results) == ["already applied", "applied"]


@pytest.mark.parametrize("reference_name", ["end_to_end_id", "mandate_reference", "batch_id"])
def test_import_matches_by_any_one_reference(order, collection, import_entries, reference_name):
    references = dict.fromkeys(["end_to_end_id", "mandate_reference", "batch_id"])
    references[reference_name] = getattr(collection, reference_name)

    import_entries(replace(collection, **references))

    assert order.status == "paid"


def test_import_lists_unknown_transaction(collection, import_entries):
    entry = replace(collection, end_to_end_id="RENT-03", mandate_reference=None, batch_id=None)

    assert import_entries(collection, entry).splitlines() == [
        "Unmatched: entry 2, 2027-03-01, credit, EUR 29.75, RENT-03: no export has this reference",
        "1 applied, 0 already applied, 1 unmatched",
    ]


@pytest.mark.parametrize("changes", [{"amount": "29.74"}, {"currency": "CHF"}])
def test_import_does_not_apply_different_amount(order, collection, import_entries, changes):
    output = import_entries(replace(collection, **changes))

    assert "the exported debit is EUR 29.75" in output
    assert order.status == "pending_payment"


def test_import_does_not_treat_returned_transfer_as_collection(order, collection, import_entries):
    import_entries(replace(collection, return_code="AC04"))

    assert order.status == "pending_payment"


def test_import_does_not_apply_statement_of_other_account(order, collection, import_entries):
    output = import_entries(collection, account_iban="NL91ABNA0417164300")

    assert "the account is not SEPA__IBAN" in output
    assert order.status == "pending_payment"


def test_import_ignores_entry_that_is_not_booked(order, collection, import_entries):
    import_entries(replace(collection, status="PDNG"))

    assert order.status == "pending_payment"


def test_malformed_entry_prevents_whole_import(order, collection, import_entries):
    output = import_entries(collection, replace(collection, amount="29,75"))

    assert "was not imported: entry 2: Amt must be a number like 1234.50, got '29,75'" in output
    assert order.status == "pending_payment"


def test_every_sample_statement_imports(session, sample_data_directory):
    paths = (sample_data_directory / "iso20022/camt").glob("*.xml")

    exit_codes = {run_command(session, "bank", "import", path).exit_code for path in paths}

    assert exit_codes == {0}


def test_pending_lists_only_instructions_without_result(
    session, shop, order, export_entries, import_entries
):
    create_sepa_order(session, shop)
    booked_entry, pending_entry = export_entries()
    import_entries(booked_entry)

    output = run_command(session, "bank", "pending").output

    assert output.splitlines()[1:] == [f"  {pending_entry.end_to_end_id}  €29.75"]
