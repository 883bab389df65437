import smtplib

import pytest
from sqlalchemy.exc import IntegrityError
from structlog.testing import capture_logs

from fanfold.core.request_logging import format_exception
from tests.factories.users import create_user

EMAIL = "ada@example.com"


def format_raised_error(error_info):
    return format_exception((error_info.type, error_info.value, error_info.tb))


@pytest.fixture
def failing_path(app, monkeypatch):
    def raise_error(**_path_parameters):
        raise RuntimeError("internal detail")

    monkeypatch.setitem(app.view_functions, "addresses.get_address_format", raise_error)
    return "/countries/private-token/address-format"


def test_request_log_has_the_route_but_not_the_path_or_query(guest_client):
    with capture_logs() as entries:
        guest_client.get("/countries/private-token/address-format?search=private-term")

    assert entries[-1]["route"] == "/countries/<country>/address-format"
    assert "private" not in str(entries)


def test_each_response_has_its_own_request_id(guest_client):
    request_ids = {guest_client.get("/health").headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2


def test_unhandled_error_is_logged_without_the_path(guest_client, failing_path, caplog):
    with capture_logs() as entries:
        guest_client.get(failing_path)

    assert "RuntimeError" in str(entries)
    assert "private-token" not in str(entries) + caplog.text


def test_unhandled_error_returns_a_generic_message(guest_client, failing_path):
    response = guest_client.get(failing_path)

    assert response.status_code == 500
    assert response.json["message"] == "Something went wrong on our side. Try again."


def test_constraint_violation_is_logged_without_the_row_values(session):
    create_user(session, email=EMAIL)
    with pytest.raises(IntegrityError) as error_info:
        create_user(session, email=EMAIL)

    text = format_raised_error(error_info)

    assert "uq_users_email" in text
    assert EMAIL not in text


def test_smtp_error_is_logged_without_the_recipient():
    with pytest.raises(smtplib.SMTPException) as error_info:
        raise smtplib.SMTPRecipientsRefused({EMAIL: (550, b"Unknown user")})

    text = format_raised_error(error_info)

    assert "SMTPRecipientsRefused" in text
    assert EMAIL not in text


def test_other_errors_are_logged_with_their_message():
    with pytest.raises(ZeroDivisionError) as error_info:
        divmod(1, 0)

    assert "by zero" in format_raised_error(error_info)
