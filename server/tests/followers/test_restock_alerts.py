import pytest
from sqlalchemy import func, select

from fanfold.catalog.models import Product, ProductStatus, Tier
from fanfold.catalog.stock import StockKey, add_stock
from fanfold.core.database import create_session
from fanfold.followers.models import RestockAlert
from fanfold.followers.restock_tasks import (
    RestockBatchDue,
    announce_delayed_restocks,
    queue_restock_emails,
)
from tests.factories.catalog import create_variant
from tests.factories.followers import create_restock_alert
from tests.support.background import run_outbox, run_task
from tests.support.concurrency import run_concurrently


@pytest.fixture
def variant(session, shop):
    return create_variant(session, shop, stock=0)


def restock_variant(session, variant):
    add_stock(session, {StockKey(variant.id, Tier.BASIC): 1})
    session.commit()


def test_restock_emails_fan_with_alert(session, inbox, variant, fan, fan_client):
    fan_client.put(f"/variants/{variant.id}/restock-alert")

    restock_variant(session, variant)
    run_outbox(session)

    [email] = inbox.emails
    assert (email.recipient, email.subject) == (fan.email, "Back in stock: Sunrise Tee (M)")


def test_second_restock_sends_no_second_email(session, inbox, variant):
    create_restock_alert(session, variant)
    restock_variant(session, variant)
    run_outbox(session)
    variant.stock = 0

    restock_variant(session, variant)
    run_outbox(session)

    assert len(inbox.emails) == 1


def test_withdrawn_alert_sends_no_email(session, inbox, variant, fan, fan_client):
    create_restock_alert(session, variant, fan)
    fan_client.delete(f"/variants/{variant.id}/restock-alert")

    restock_variant(session, variant)
    run_outbox(session)

    assert inbox.emails == []


def test_alert_remains_if_variant_sells_out_before_handler_runs(session, variant):
    create_restock_alert(session, variant)
    restock_variant(session, variant)

    variant.stock = 0
    run_outbox(session)

    assert session.scalar(select(func.count()).select_from(RestockAlert)) == 1


def test_restock_of_archived_product_is_announced_after_publishing(session, inbox, variant):
    create_restock_alert(session, variant)
    product = session.get_one(Product, variant.product_id)
    product.status = ProductStatus.ARCHIVED
    restock_variant(session, variant)
    run_outbox(session)
    count_while_archived = len(inbox.emails)

    product.status = ProductStatus.PUBLISHED
    run_task(session, announce_delayed_restocks)
    run_outbox(session)

    assert (count_while_archived, len(inbox.emails)) == (0, 1)


def test_alerts_of_several_batches_are_all_sent(session, inbox, variant):
    for _ in range(26):
        create_restock_alert(session, variant)

    restock_variant(session, variant)
    run_outbox(session)

    assert len(inbox.emails) == 26


def test_concurrent_handlers_send_one_email(session, inbox, variant):
    create_restock_alert(session, variant)
    variant.stock = 1
    event = RestockBatchDue(variant_id=variant.id)

    def run_handler():
        with create_session() as handler_session, handler_session.begin():
            queue_restock_emails(handler_session, event)

    run_concurrently(session, [run_handler] * 4)
    run_outbox(session)

    assert len(inbox.emails) == 1


def test_alert_for_variant_in_stock_returns_409(variant, fan_client):
    variant.stock = 1

    assert fan_client.put(f"/variants/{variant.id}/restock-alert").status_code == 409


def test_alert_for_draft_returns_404(session, shop, fan_client):
    variant = create_variant(session, shop, stock=0, status=ProductStatus.DRAFT)

    assert fan_client.put(f"/variants/{variant.id}/restock-alert").status_code == 404


def test_alert_does_not_prevent_deleting_product(session, variant, creator_client):
    create_restock_alert(session, variant)

    assert creator_client.delete(f"/products/{variant.product_id}").status_code == 204
