from decimal import Decimal

import pytest

from fanfold.integrations.sepa.statements import MalformedStatementError, parse_statement


def build_statement(details=""):
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02">
      <BkToCstmrStmt><Stmt><Ntry>
        <Amt Ccy="EUR">30.00</Amt><CdtDbtInd>CRDT</CdtDbtInd><Sts>BOOK</Sts>
        <NtryDtls>{details}</NtryDtls>
      </Ntry></Stmt></BkToCstmrStmt>
    </Document>""".encode()


def parse_amounts(details):
    return [transaction.amount for transaction in parse_statement(build_statement(details))]


def test_single_transaction_takes_entry_amount():
    assert parse_amounts("<TxDtls/>") == [Decimal("30.00")]


def test_transaction_in_batch_never_takes_entry_amount():
    details = '<TxDtls><Amt Ccy="EUR">10</Amt></TxDtls><TxDtls/>'

    assert parse_amounts(details) == [Decimal(10), None]


def test_instructed_amount_is_preferred_to_amount_with_fees():
    details = """<TxDtls><AmtDtls>
      <InstdAmt><Amt Ccy="EUR">27.00</Amt></InstdAmt><TxAmt><Amt Ccy="EUR">30.00</Amt></TxAmt>
    </AmtDtls></TxDtls>"""

    assert parse_amounts(details) == [Decimal("27.00")]


def test_entry_without_transaction_details_has_batch_id():
    [transaction] = parse_statement(build_statement("<Btch><PmtInfId>B-1</PmtInfId></Btch>"))

    assert (transaction.batch_id, transaction.amount) == ("B-1", Decimal("30.00"))


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "invalid XML: no element found"),
        (b"Date;Amount\n", "invalid XML: .* line 1"),
        (b"<Document><BkToCstmrStmt>", "invalid XML: no element found"),
        (b'<?xml version="1.0" encoding="ansi"?><Document/>', "unknown encoding"),
        (b"<!DOCTYPE Document><Document/>", "DOCTYPE declaration is not allowed"),
        (b"<Document><CstmrDrctDbtInitn/></Document>", "not camt.053 or camt.054"),
    ],
)
def test_parse_statement_names_cause_of_invalid_file(content, expected_cause):
    with pytest.raises(MalformedStatementError, match=expected_cause):
        parse_statement(content)


@pytest.mark.parametrize(
    ("original", "replacement", "expected_cause"),
    [
        (b"30.00", b"NaN", "Amt must be a number"),
        (b"30.00", b"-30.00", "Amt must be a number"),
        (b' Ccy="EUR"', b"", "Amt has no Ccy attribute"),
        (b'<Amt Ccy="EUR">30.00</Amt>', b"", "Amt is missing"),
        (b"CRDT", b"C", "CdtDbtInd must be one of CRDT, DBIT, got 'C'"),
        (b"<Sts>BOOK</Sts>", b"", "Sts must be one of"),
    ],
)
def test_parse_statement_names_cause_of_invalid_entry(original, replacement, expected_cause):
    with pytest.raises(MalformedStatementError, match=f"entry 1: {expected_cause}"):
        parse_statement(build_statement().replace(original, replacement))


def test_sample_notification_has_collections_and_returns(sample_data_directory):
    path = sample_data_directory / "iso20022/camt/camt054-v04-debits-returns.xml"

    transactions = parse_statement(path.read_bytes())

    assert [(item.is_credit, str(item.amount), item.return_code) for item in transactions] == [
        (True, "15.00", None),
        (True, "9.00", None),
        (True, "56.56", None),
        (False, "6.00", "MD06"),
        (False, "15.53", "MD06"),
    ]
