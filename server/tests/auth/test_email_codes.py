from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from fanfold.auth.models import EmailCode
from fanfold.core.clock import get_current_time
from tests.factories.users import create_user
from tests.support.background import run_outbox
from tests.support.concurrency import run_concurrently
from tests.support.email_codes import read_emailed_code

EMAIL = "maya@example.com"


@pytest.fixture
def request_code(session, guest_client, inbox):
    def sign_up(role="fan"):
        guest_client.post("/auth/signup", json={"email": EMAIL, "role": role})
        return read_emailed_code(session, inbox, EMAIL)

    return sign_up


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(client, code, attempt_count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"
    return [verify_code(client, wrong_code) for _ in range(attempt_count)]


def test_sign_up_creates_account_with_chosen_role(guest_client, request_code):
    response = verify_code(guest_client, request_code("creator"))

    assert response.json["account"]["roles"] == ["creator"]


def test_sign_up_adds_role_to_existing_account(session, guest_client, request_code):
    create_user(session, email=EMAIL)

    response = verify_code(guest_client, request_code("creator"))

    assert response.json["account"]["roles"] == ["creator", "fan"]


def test_login_response_is_identical_for_known_and_unknown_email(guest_client, fan):
    known_email_response = guest_client.post("/auth/login", json={"email": fan.email})
    unknown_email_response = guest_client.post("/auth/login", json={"email": EMAIL})

    assert (known_email_response.status_code, known_email_response.data) == (204, b"")
    assert (unknown_email_response.status_code, unknown_email_response.data) == (204, b"")


def test_email_ignores_case_and_surrounding_whitespace(guest_client, request_code):
    response = verify_code(guest_client, request_code(), email=" Maya@Example.COM ")

    assert response.json["account"]["email"] == EMAIL


def test_code_may_contain_a_space(guest_client, request_code):
    code = request_code()

    assert verify_code(guest_client, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_is_stored_as_a_hash(session, request_code):
    request_code()

    assert len(bytes.fromhex(session.scalar(select(EmailCode.code_hash)))) == 32


def test_wrong_code_flags_the_code_field(guest_client, request_code):
    [response] = submit_wrong_codes(guest_client, request_code(), 1)

    assert list(response.json["fieldErrors"]) == ["code"]


def test_code_works_once_under_concurrent_use(session, guest_client, request_code):
    code = request_code()

    responses = run_concurrently(session, [partial(verify_code, guest_client, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 422)])
def test_code_lasts_ten_minutes(
    guest_client, request_code, time_machine, age_minutes, expected_status
):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert verify_code(guest_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(guest_client, request_code, failure_count, expected_status):
    code = request_code()
    submit_wrong_codes(guest_client, code, failure_count)

    assert verify_code(guest_client, code).status_code == expected_status


def test_eleventh_unused_code_in_an_hour_is_refused(guest_client):
    responses = [guest_client.post("/auth/login", json={"email": EMAIL}) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


def test_twenty_failed_attempts_in_a_day_block_a_correct_code(guest_client, request_code):
    for _ in range(4):
        submit_wrong_codes(guest_client, request_code(), 5)

    assert verify_code(guest_client, request_code()).status_code == 429


def test_code_that_expired_in_the_outbox_is_not_sent(session, guest_client, inbox, time_machine):
    guest_client.post("/auth/login", json={"email": EMAIL})
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    run_outbox(session)

    assert inbox.emails == []


def test_code_that_was_superseded_in_the_outbox_is_not_sent(session, guest_client, inbox):
    for _ in range(2):
        guest_client.post("/auth/login", json={"email": EMAIL})

    response = verify_code(guest_client, read_emailed_code(session, inbox, EMAIL))

    assert (len(inbox.emails), response.status_code) == (1, 200)


def test_code_for_domain_with_sharp_s_is_sent_to_that_domain(session, guest_client, inbox):
    guest_client.post("/auth/login", json={"email": "maya@straße.example.com"})

    run_outbox(session)

    assert [email.recipient for email in inbox.emails] == ["maya@xn--strae-oqa.example.com"]
