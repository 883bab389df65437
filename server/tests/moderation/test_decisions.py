from functools import partial

import pytest

from fanfold.catalog.models import ProductStatus
from tests.factories.catalog import create_product
from tests.support.abuse_reports import get_reports, post_abuse_report
from tests.support.background import run_outbox
from tests.support.concurrency import run_concurrently
from tests.support.messages import send_message

REASON = {"reason": "It copies another artist's work."}


@pytest.fixture
def product(session, shop):
    return create_product(session, shop)


@pytest.fixture
def takedown_path(product):
    return f"/staff/products/{product.id}/takedown"


@pytest.fixture
def suspension_path(shop):
    return f"/staff/shops/{shop.id}/suspension"


@pytest.fixture(params=["takedown_path", "suspension_path"])
def decision_path(request):
    return request.getfixturevalue(request.param)


def test_decision_hides_product(shop, product, staff_client, guest_client, decision_path):
    staff_client.put(decision_path, json=REASON)

    assert guest_client.get(f"/shops/{shop.slug}/products/{product.id}").status_code == 404


def test_decision_emails_reason_to_creator(
    session, inbox, creator_client, staff_client, decision_path
):
    staff_client.put(decision_path, json=REASON)
    run_outbox(session)

    [email] = inbox.get_emails(creator_client.get("/me").json["email"])
    assert "Why: It copies another artist's work." in email.text


def test_concurrent_decisions_send_one_email(session, inbox, staff_client, decision_path):
    run_concurrently(session, [partial(staff_client.put, decision_path, json=REASON)] * 4)
    run_outbox(session)

    assert len(inbox.emails) == 1


def test_decision_resolves_open_report(product, fan_client, staff_client, decision_path):
    post_abuse_report(fan_client, "product", product.id)

    staff_client.put(decision_path, json=REASON)

    assert len(get_reports(staff_client, status="actioned")) == 1


def test_decision_requires_reason(staff_client, decision_path):
    response = staff_client.put(decision_path, json={"reason": " "})

    assert response.json["fieldErrors"] == {"reason": "This field is required."}


def test_reverting_without_decision_sends_no_email(session, inbox, staff_client, decision_path):
    staff_client.delete(decision_path)
    run_outbox(session)

    assert inbox.emails == []


def test_dismissal_does_not_overwrite_action(product, fan_client, staff_client, takedown_path):
    post_abuse_report(fan_client, "product", product.id)
    [report] = get_reports(staff_client)
    staff_client.put(takedown_path, json=REASON)

    staff_client.post(f"/staff/abuse-reports/{report['id']}/dismiss")

    assert get_reports(staff_client, status="dismissed") == []


def test_suspension_leaves_report_about_fan_open(
    fan_client, creator_client, staff_client, thread, suspension_path
):
    post_abuse_report(creator_client, "message", send_message(fan_client, thread.id).json["id"])

    staff_client.put(suspension_path, json=REASON)

    assert len(get_reports(staff_client)) == 1


def test_actioned_report_allows_reverting(
    product, fan_client, staff_client, takedown_path, suspension_path
):
    post_abuse_report(fan_client, "product", product.id)
    staff_client.put(takedown_path, json=REASON)
    staff_client.put(suspension_path, json=REASON)

    [report] = get_reports(staff_client, status="actioned")

    assert (report["canRestoreProduct"], report["canReinstateShop"]) == (True, True)


def test_restored_product_stays_archived(product, staff_client, takedown_path):
    staff_client.put(takedown_path, json=REASON)

    staff_client.delete(takedown_path)

    assert (product.takedown_reason, product.status) == (None, ProductStatus.ARCHIVED)


def test_reinstated_shop_is_public(shop, staff_client, guest_client, suspension_path):
    staff_client.put(suspension_path, json=REASON)

    staff_client.delete(suspension_path)

    assert guest_client.get(f"/shops/{shop.slug}").status_code == 200


def test_reverting_emails_creator(session, inbox, staff_client, takedown_path, suspension_path):
    for path in (takedown_path, suspension_path):
        staff_client.put(path, json=REASON)
        staff_client.delete(path)
    run_outbox(session)

    assert [email.subject for email in inbox.emails] == [
        "We took down Sunrise Tee",
        "You can sell Sunrise Tee again",
        "We suspended your shop",
        "Your shop is open again",
    ]
