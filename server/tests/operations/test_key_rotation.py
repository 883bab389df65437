import pytest
from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr
from sqlalchemy import select

from fanfold.invoices.files import read_invoice_pdf
from fanfold.invoices.issuing import issue_invoice, lock_order_for_invoicing
from fanfold.invoices.models import Invoice
from fanfold.operations.key_rotation import get_encrypted_columns
from fanfold.settings import get_settings
from fanfold.shops.models import Shop
from tests.factories.addresses import build_address
from tests.factories.catalog import create_variant
from tests.factories.orders import create_paid_order
from tests.factories.shops import create_shop
from tests.support.background import run_outbox
from tests.support.commands import run_command

NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture
def rotate_key(session, override_settings):
    def run_rotation(*options):
        """Add the new key, run the command, and remove the old key."""
        override_settings(encryption_keys=(NEW_KEY, *get_settings().encryption_keys))
        result = run_command(session, "encryption", "rotate", *options)
        override_settings(encryption_keys=(NEW_KEY,))
        return result

    return run_rotation


def read_encrypted_values(session):
    return [
        session.scalars(select(column).order_by(*column.table.primary_key)).all()
        for column in get_encrypted_columns()
    ]


def test_new_key_alone_decrypts_every_value_of_a_sale(session, shop, rotate_key):
    create_paid_order(session, create_variant(session, shop))
    run_outbox(session)
    expected_values = read_encrypted_values(session)

    rotate_key()

    assert read_encrypted_values(session) == expected_values


def test_rotation_covers_every_batch(session, rotate_key):
    for _ in range(5):
        create_shop(session)

    result = rotate_key("--batch-size", 2)

    assert "shops.return_address: 5 rotated, 0 undecryptable" in result.output


def test_rotation_keeps_a_value_that_is_written_concurrently(
    session, shop, rotate_key, monkeypatch
):
    rotate_token = MultiFernet.rotate

    def update_address_and_rotate(cipher, token):
        shop.return_address = build_address(city="Bremen")
        session.commit()
        return rotate_token(cipher, token)

    monkeypatch.setattr(MultiFernet, "rotate", update_address_and_rotate)

    rotate_key()

    assert session.scalar(select(Shop.return_address)).city == "Bremen"


def test_rotation_without_the_old_key_fails_and_names_the_column(session, shop, override_settings):
    override_settings(encryption_keys=(NEW_KEY,))

    result = run_command(session, "encryption", "rotate")

    assert result.exit_code == 1
    assert "shops.return_address: 0 rotated, 1 undecryptable" in result.output


def test_new_key_alone_decrypts_every_invoice_file(session, shop, rotate_key):
    for _ in range(3):
        create_paid_order(session, create_variant(session, shop))
    run_outbox(session)

    rotate_key("--batch-size", 2)

    file_headers = [read_invoice_pdf(invoice)[:4] for invoice in session.scalars(select(Invoice))]
    assert file_headers == [b"%PDF", b"%PDF", b"%PDF"]


def test_rotation_skips_an_invoice_whose_file_is_not_stored_yet(session, shop, rotate_key):
    order = create_paid_order(session, create_variant(session, shop))
    issue_invoice(session, lock_order_for_invoicing(session, order.id))

    result = rotate_key()

    assert "invoice files: 0 rotated, 0 undecryptable" in result.output


def test_rotation_without_the_old_key_reports_invoice_files(session, shop, override_settings):
    create_paid_order(session, create_variant(session, shop))
    run_outbox(session)
    override_settings(encryption_keys=(NEW_KEY,))

    result = run_command(session, "encryption", "rotate")

    assert "invoice files: 0 rotated, 1 undecryptable" in result.output
