import pytest
from sqlalchemy import func, select

from fanfold.auth.models import Role
from fanfold.core.database import Base
from fanfold.followers.models import Follow, RestockAlert
from fanfold.fulfillment.models import InboundShipmentStatus
from fanfold.integrations.services import get_services
from fanfold.invoices.files import read_invoice_pdf
from fanfold.invoices.models import Invoice
from fanfold.media.service import build_image_key
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.messaging.models import Block, Message, ThreadRole
from fanfold.order_returns.models import OrderReturnStatus
from fanfold.orders.models import Order
from fanfold.payouts.models import PayoutStatus
from tests.factories.addresses import build_address
from tests.factories.catalog import create_image, create_product, create_variant
from tests.factories.followers import create_follow, create_restock_alert
from tests.factories.fulfillment import create_inbound_shipment
from tests.factories.messaging import create_block, create_message, create_thread
from tests.factories.order_returns import create_order_return
from tests.factories.orders import create_delivered_order
from tests.factories.payouts import build_paypal_destination, create_pending_payout
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.abuse_reports import post_abuse_report
from tests.support.api_client import create_client
from tests.support.background import run_outbox
from tests.support.email_codes import read_emailed_code

MARKER = "personal-marker"


def find_columns_containing(session, text):
    """Search every column of the database, decrypted."""
    return {
        f"{table.name}.{column_name}"
        for table in Base.metadata.sorted_tables
        for row in session.execute(select(table)).mappings()
        for column_name, value in row.items()
        if text in str(value)
    }


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def test_deletion_leaves_no_personal_data_of_fan(session, shop):
    fan = create_user(session, email=f"{MARKER}@example.com", display_name=MARKER)
    client = create_client(session, fan.id)
    create_delivered_order(
        session,
        create_variant(session, shop),
        buyer=fan,
        address=build_address(name=MARKER),
        personalization_text=MARKER,
        tracking_number=MARKER,
    )
    create_message(session, create_thread(session, shop, fan), text=MARKER)
    post_abuse_report(client, "shop", shop.id, details=MARKER)
    client.post("/auth/login", json={"email": fan.email})

    client.delete("/me")
    run_outbox(session)

    assert find_columns_containing(session, MARKER) == set()


def test_deletion_leaves_no_personal_data_of_creator(session):
    owner = create_user(session, email=f"{MARKER}@example.com", roles=[Role.CREATOR])
    shop = create_shop(
        session,
        owner=owner,
        display_name=MARKER,
        bio=MARKER,
        social_links=[{"type": "x", "url": f"https://x.com/{MARKER}"}],
        return_address=build_address(name=MARKER),
    )
    create_product(session, shop, title=MARKER, description=MARKER, personalization_prompt=MARKER)
    payout = create_pending_payout(session, shop, build_paypal_destination(owner.email))
    payout.status = PayoutStatus.PAID
    create_message(session, create_thread(session, shop), sender_id=owner.id, text=MARKER)

    create_client(session, owner.id).delete("/me")
    run_outbox(session)

    assert find_columns_containing(session, MARKER) == set()


def test_deletion_erases_tracking_numbers_of_kits(session, shop, creator_client):
    create_inbound_shipment(
        session,
        create_variant(session, shop),
        status=InboundShipmentStatus.RECEIVED,
        kit_tracking_number=MARKER,
        inbound_tracking_number=MARKER,
    )

    creator_client.delete("/me")

    assert find_columns_containing(session, MARKER) == set()


def test_deletion_erases_tracking_number_of_forwarded_return(session, shop, creator_client):
    create_pending_payout(session, shop).status = PayoutStatus.PAID
    order_return = create_order_return(session, session.scalars(select(Order)).one())
    order_return.status = OrderReturnStatus.REJECTED
    order_return.rejection_reason = "Worn"
    order_return.forwarding_tracking_number = MARKER

    creator_client.delete("/me")

    assert order_return.forwarding_tracking_number is None


def test_deletion_removes_only_own_rows(session, shop, fan, fan_client):
    variant = create_variant(session, shop, stock=0)
    for user in (fan, create_user(session)):
        thread = create_thread(session, shop, user)
        create_message(session, thread)
        create_block(session, thread, ThreadRole.FAN)
        create_follow(session, shop, user)
        create_restock_alert(session, variant, user)

    fan_client.delete("/me")

    row_counts = [count_rows(session, model) for model in (Message, Block, Follow, RestockAlert)]
    assert row_counts == [1, 1, 1, 1]


def test_deletion_keeps_order_data_of_other_buyers(session, shop, fan_client):
    order = create_delivered_order(session, create_variant(session, shop))

    fan_client.delete("/me")

    assert order.shipping_address.name == "Erika Mustermann"


def test_deletion_keeps_invoice(session, shop, fan, fan_client):
    create_delivered_order(session, create_variant(session, shop), buyer=fan)
    run_outbox(session)

    assert fan_client.delete("/me").status_code == 204
    run_outbox(session)

    invoice = session.scalars(select(Invoice)).one()
    assert read_invoice_pdf(invoice).startswith(b"%PDF")


@pytest.mark.parametrize("size", ImageSize)
def test_deletion_removes_image_file(session, shop, creator_client, guest_client, size):
    image_id = shop.avatar_image_id = create_image(session, shop.owner_id).id
    get_services().file_store.write_file(build_image_key(image_id, size), b"jpeg")

    creator_client.delete("/me")
    run_outbox(session)

    assert guest_client.get(build_image_url(image_id, size)).status_code == 404


def test_deletion_revokes_tokens(fan_client):
    fan_client.delete("/me")

    assert fan_client.get("/me").status_code == 401


def test_email_of_deleted_account_starts_new_account(session, inbox, fan, fan_client, guest_client):
    email = fan.email
    fan_client.delete("/me")
    guest_client.post("/auth/login", json={"email": email})
    code = read_emailed_code(session, inbox, email)

    response = guest_client.post("/auth/verify", json={"email": email, "code": code})

    assert response.json["account"]["id"] != str(fan.id)


def test_deletion_removes_shop_from_search(creator_client, guest_client):
    creator_client.delete("/me")

    assert guest_client.get("/shops?search=closed").json["items"] == []


def test_staff_cannot_reinstate_shop_of_deleted_account(shop, creator_client, staff_client):
    creator_client.delete("/me")

    assert staff_client.delete(f"/staff/shops/{shop.id}/suspension").status_code == 404


def test_buyer_can_read_order_of_deleted_creator(session, shop, creator_client):
    create_pending_payout(session, shop).status = PayoutStatus.PAID
    order = session.scalars(select(Order)).one()
    assert creator_client.delete("/me").status_code == 204

    response = create_client(session, order.buyer_id).get(f"/orders/{order.id}")

    assert response.json["items"][0]["title"] == "Sunrise Tee"
