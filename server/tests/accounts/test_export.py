from datetime import date

import pytest

from fanfold.accounts import export_stream
from fanfold.core.clock import get_current_time
from fanfold.messaging.models import ThreadRole
from fanfold.payments.models import BankAccount, SepaMandate
from tests.factories.catalog import create_variant
from tests.factories.followers import create_follow, create_restock_alert
from tests.factories.messaging import create_block, create_message, create_thread
from tests.factories.orders import create_paid_order
from tests.factories.payouts import create_pending_payout
from tests.factories.users import create_user
from tests.support.abuse_reports import post_abuse_report
from tests.support.database import save_entity


@pytest.fixture(autouse=True)
def fan_activity(session, shop, fan, fan_client):
    variant = create_variant(session, shop, stock=1)
    order = create_paid_order(session, variant, buyer=fan)
    mandate = SepaMandate(
        payment_id=order.payment_id,
        reference="M1",
        bank_account=BankAccount(holder_name="Erika", iban="DE89370400440532013000"),
        accepted_text="I authorize this debit.",
        signed_at=get_current_time(),
        collection_date=date(2030, 1, 2),
    )
    save_entity(session, mandate)
    thread = create_thread(session, shop, fan)
    create_message(session, thread, text="Hi")
    create_message(session, thread, sender_id=shop.owner_id, text="Hello")
    create_block(session, thread, ThreadRole.FAN)
    create_follow(session, shop, fan)
    create_restock_alert(session, variant, fan)
    post_abuse_report(fan_client, "shop", shop.id)


def get_section_lengths(client):
    export = client.get("/me/export").json
    return {name: len(value) for name, value in export.items() if value and isinstance(value, list)}


def test_fan_export_has_each_section(fan_client):
    assert get_section_lengths(fan_client) == {
        "orders": 1,
        "sepaMandates": 1,
        "messages": 2,
        "followedShops": 1,
        "restockAlerts": 1,
        "blocks": 1,
        "abuseReports": 1,
    }


def test_creator_export_omits_data_of_fan(creator_client):
    assert get_section_lengths(creator_client) == {"messages": 2, "imageUrls": 1}


def test_export_of_unrelated_user_is_empty(staff_client):
    assert get_section_lengths(staff_client) == {}


def test_fan_export_has_decrypted_address(fan_client):
    [order] = fan_client.get("/me/export").json["orders"]

    assert order["shippingAddress"]["line1"] == "Beispielstraße 12"


def test_fan_export_omits_identity_of_creator(shop, fan_client):
    text = fan_client.get("/me/export").text

    assert "Run With Me" in text
    assert "Maya" not in text
    assert str(shop.owner_id) not in text


def test_creator_export_has_return_address(creator_client):
    profile = creator_client.get("/me/export").json["shop"]["profile"]

    assert profile["returnAddress"]["line1"] == "Privatweg 3"


def test_creator_export_has_payout_account(session, shop, creator_client):
    create_pending_payout(session, shop)

    payout_account = creator_client.get("/me/export").json["shop"]["payoutAccount"]

    assert payout_account["identifier"] == "NL91ABNA0417164300"


def test_export_lists_each_message_once_across_batches(session, shop, creator_client, monkeypatch):
    monkeypatch.setattr(export_stream, "BATCH_SIZE", 1)
    create_thread(session, shop, create_user(session))
    create_message(session, create_thread(session, shop, create_user(session)), text="Thanks")

    messages = creator_client.get("/me/export").json["messages"]

    assert sorted(message["text"] for message in messages) == ["Hello", "Hi", "Thanks"]


def test_export_is_streamed(fan_client):
    assert "Content-Length" not in fan_client.get("/me/export").headers
