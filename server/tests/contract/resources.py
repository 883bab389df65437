"""What the requests of the access table refer to. Each resource is created on first use."""

from datetime import timedelta
from functools import cached_property
from uuid import uuid4

from sqlalchemy import select

from fanfold.auth.models import User
from fanfold.catalog.models import ProductStatus
from fanfold.core.clock import get_current_time
from fanfold.invoices.models import Invoice
from fanfold.media.service import store_image
from fanfold.messaging.models import ThreadRole
from fanfold.moderation.models import AbuseReport
from tests.factories.catalog import create_product, create_variant
from tests.factories.discounts import create_discount_code
from tests.factories.followers import create_follow
from tests.factories.fulfillment import (
    create_inbound_shipment,
    create_premium_variant,
    create_sent_kit,
)
from tests.factories.messaging import create_block, create_message, create_thread
from tests.factories.order_returns import create_order_return
from tests.factories.orders import create_paid_order, create_pending_order, create_shipped_order
from tests.factories.payouts import create_cleared_order, create_pending_payout, set_payout_account
from tests.support.abuse_reports import post_abuse_report
from tests.support.background import run_outbox
from tests.support.email_codes import read_emailed_code
from tests.support.images import build_image_file

PAYOUT_ACCOUNT = {"paypalEmail": "maya@example.com"}
STOCK_CORRECTION = {"quantity": 1, "reason": "damaged", "note": "Torn seam"}


class Resources:
    """Purchases and messages of `fan`, all at `shop`."""

    country = "DE"
    image_size = "full"

    def __init__(self, session, inbox, clients, fan, shop):
        self.session = session
        self.inbox = inbox
        self.clients = clients
        self.fan = fan
        self.shop = shop

    def __getitem__(self, name):
        """Let `str.format_map` resolve a placeholder such as `{paid_order.id}`."""
        return getattr(self, name)

    @cached_property
    def unused_name(self):
        return uuid4().hex[:12]

    @cached_property
    def image_id(self):
        return store_image(self.session, self.shop.owner_id, build_image_file())

    @cached_property
    def product(self):
        return create_product(self.session, self.shop)

    @cached_property
    def archived_product(self):
        return create_product(self.session, self.shop, status=ProductStatus.ARCHIVED)

    @cached_property
    def upcoming_product(self):
        release_at = get_current_time() + timedelta(days=1)
        return create_product(self.session, self.followed_shop, release_at=release_at)

    @cached_property
    def followed_shop(self):
        create_follow(self.session, self.shop, self.fan)
        return self.shop

    @cached_property
    def variant(self):
        return create_variant(self.session, self.shop)

    @cached_property
    def sold_out_variant(self):
        return create_variant(self.session, self.shop, stock=0)

    @cached_property
    def premium_variant(self):
        return create_premium_variant(self.session, self.shop, fulfillment_stock=10)

    @cached_property
    def stock_correction_id(self):
        path = f"/staff/warehouse-stock/{self.premium_variant.id}/corrections"
        self.clients.staff.post(path, json=STOCK_CORRECTION)
        return self.clients.staff.get(path).json["items"][0]["id"]

    @cached_property
    def discount_code(self):
        return create_discount_code(self.session, self.shop, code=self.unused_name.upper())

    @cached_property
    def pending_order(self):
        return create_pending_order(self.session, self.variant, buyer=self.fan)

    @cached_property
    def paid_order(self):
        return create_paid_order(self.session, self.variant, buyer=self.fan)

    @cached_property
    def shipped_order(self):
        return create_shipped_order(self.session, self.variant, buyer=self.fan)

    @cached_property
    def premium_order(self):
        return create_paid_order(self.session, self.premium_variant, buyer=self.fan)

    @cached_property
    def shipped_premium_order(self):
        return create_shipped_order(self.session, self.premium_variant, buyer=self.fan)

    @cached_property
    def cleared_order(self):
        set_payout_account(self.session, self.shop)
        return create_cleared_order(self.session, self.shop)

    @cached_property
    def invoice(self):
        order_id = self.paid_order.id
        run_outbox(self.session)
        return self.session.scalars(select(Invoice).filter_by(order_id=order_id)).one()

    @cached_property
    def order_return(self):
        return create_order_return(self.session, self.shipped_order)

    @cached_property
    def refunded_return(self):
        self.clients.staff.post(f"/staff/returns/{self.order_return.id}/refund")
        return self.order_return

    @cached_property
    def requested_kit(self):
        return create_inbound_shipment(self.session, self.premium_variant)

    @cached_property
    def sent_kit(self):
        return create_sent_kit(self.session, self.premium_variant)

    @cached_property
    def empty_thread(self):
        return create_thread(self.session, self.shop, self.fan)

    @cached_property
    def thread(self):
        create_message(self.session, self.empty_thread)
        return self.empty_thread

    @cached_property
    def blocked_thread(self):
        create_block(self.session, self.thread, ThreadRole.FAN)
        return self.thread

    @cached_property
    def abuse_report(self):
        post_abuse_report(self.clients.fan, "product", self.product.id)
        return self.session.scalars(select(AbuseReport).filter_by(target_id=self.product.id)).one()

    @cached_property
    def payout(self):
        return create_pending_payout(self.session, self.shop)

    @cached_property
    def payout_account_code(self):
        self.clients.creator.post("/payouts/account/code", json=PAYOUT_ACCOUNT)
        owner = self.session.get_one(User, self.shop.owner_id)
        return read_emailed_code(self.session, self.inbox, owner.email)

    @cached_property
    def new_email(self):
        return f"{self.unused_name}@example.com"

    @cached_property
    def sign_in_code(self):
        self.clients.anonymous.post("/auth/signup", json={"email": self.new_email, "role": "fan"})
        return read_emailed_code(self.session, self.inbox, self.new_email)
