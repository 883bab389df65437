from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from fanfold.core.encryption import get_cipher
from fanfold.core.live_updates import get_user_room
from fanfold.core.outbox import process_outbox
from fanfold.integrations.services import get_services
from fanfold.invoices.models import Invoice
from fanfold.settings import get_settings
from tests.factories.orders import create_cancelled_order, create_paid_order
from tests.support.background import run_outbox, run_task
from tests.support.database import record_queries
from tests.support.live_updates import record_invalidations
from tests.support.pdf import extract_pdf_text


@pytest.fixture
def order(session, fan, variant):
    return create_paid_order(session, variant, buyer=fan, number=7)


def download_invoice(session, client):
    return client.get(f"/invoices/{session.scalars(select(Invoice.id)).one()}/pdf")


def run_outbox_without_storage(session):
    with patch.object(get_services().file_store, "write_file", side_effect=OSError):
        run_task(session, process_outbox)


def test_stored_invoice_invalidates_the_buyers_orders(session, order):
    with record_invalidations() as invalidations:
        run_outbox(session)

    assert (get_user_room(order.buyer_id), "orders") in invalidations


def test_list_returns_invoice_before_credit_note(session, fan, fan_client, variant):
    order = create_cancelled_order(session, variant, buyer=fan)
    run_outbox(session)

    items = fan_client.get(f"/orders/{order.id}/invoices").json["items"]

    totals = [(item["type"], item["totalMinor"]) for item in items]
    assert totals == [("invoice", 2975), ("credit_note", -2975)]


def test_list_runs_three_queries(session, fan, fan_client, variant):
    path = f"/orders/{create_cancelled_order(session, variant, buyer=fan).id}/invoices"
    run_outbox(session)

    with record_queries() as statements:
        fan_client.get(path)

    assert len(statements) == 3


def test_buyer_downloads_pdf_from_listed_url(session, fan_client, order):
    run_outbox(session)
    [invoice] = fan_client.get(f"/orders/{order.id}/invoices").json["items"]

    response = fan_client.get(invoice["pdfUrl"])

    assert response.mimetype == "application/pdf"
    assert "INV-2027-000001" in extract_pdf_text(response.data)


@pytest.mark.parametrize("client_name", ["creator_client", "staff_client"])
def test_list_returns_404_to_other_users(request, order, client_name):
    client = request.getfixturevalue(client_name)

    assert client.get(f"/orders/{order.id}/invoices").status_code == 404


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("creator_client", 404), ("staff_client", 404), ("guest_client", 401)],
)
def test_download_is_refused_to_other_users(request, session, client_name, expected_status):
    run_outbox(session)

    response = download_invoice(session, request.getfixturevalue(client_name))

    assert response.status_code == expected_status


@pytest.mark.usefixtures("order")
def test_email_attaches_stored_pdf(session, fan, fan_client, inbox):
    run_outbox(session)

    [email] = [email for email in inbox.emails if email.subject == "Your invoice for order #7"]
    [attachment] = email.message.iter_attachments()
    assert (email.recipient, attachment.get_filename()) == (fan.email, "INV-2027-000001.pdf")
    assert attachment.get_content() == download_invoice(session, fan_client).data


@pytest.mark.usefixtures("order")
def test_pdf_is_unchanged_by_new_company_details(session, fan_client, override_settings):
    run_outbox(session)

    override_settings(company=get_settings().company.model_copy(update={"vat_id": "DE999999999"}))

    assert "DE123456789" in extract_pdf_text(download_invoice(session, fan_client).data)


@pytest.mark.usefixtures("order")
def test_download_returns_409_until_pdf_is_stored(session, fan_client):
    run_outbox_without_storage(session)

    response = download_invoice(session, fan_client)

    assert (response.status_code, response.json["code"]) == (409, "invoice_not_ready")


def test_retried_upload_keeps_issued_content(session, fan_client, order, time_machine):
    run_outbox_without_storage(session)
    order.shipping_address = None
    time_machine.shift(timedelta(minutes=1))

    run_outbox(session)

    assert "Erika Mustermann" in extract_pdf_text(download_invoice(session, fan_client).data)


@pytest.mark.usefixtures("order")
def test_stored_file_is_the_encrypted_pdf(session, fan_client):
    run_outbox(session)

    content = get_services().file_store.read_file(session.scalars(select(Invoice)).one().file_key)

    assert get_cipher().decrypt(content) == download_invoice(session, fan_client).data
