from datetime import datetime

from fanfold.auth.schemas import Account
from fanfold.catalog.models import ProductStatus
from fanfold.core.addresses import Address
from fanfold.core.money import Currency
from fanfold.core.schemas import Schema
from fanfold.moderation.models import AbuseReason, AbuseTargetType
from fanfold.orders.models import OrderStatus
from fanfold.payouts.models import PayoutMethod, PayoutStatus
from fanfold.shops.schemas import CreatorShop


class ExportedOrderItem(Schema):
    title: str
    variant_label: str
    quantity: int
    unit_price_minor: int
    personalization_text: str | None


class ExportedOrder(Schema):
    number: int
    status: OrderStatus
    items: list[ExportedOrderItem]
    total_minor: int
    currency: Currency
    shipping_address: Address | None
    tracking_number: str | None
    created_at: datetime


class ExportedBankAccount(Schema):
    holder_name: str
    iban: str


class ExportedMandate(Schema):
    reference: str
    bank_account: ExportedBankAccount
    accepted_text: str
    signer_ip_address: str | None
    signed_at: datetime


class ExportedMessage(Schema):
    counterpart_name: str
    is_own: bool
    text: str
    sent_at: datetime


class ExportedReference(Schema):
    """The shop, product or fan that a follow, restock alert or block refers to."""

    name: str
    created_at: datetime


class ExportedAbuseReport(Schema):
    target_type: AbuseTargetType
    reason: AbuseReason
    details: str
    created_at: datetime


class ExportedVariant(Schema):
    label: str
    stock: int
    fulfillment_stock: int


class ExportedProduct(Schema):
    title: str
    description: str
    status: ProductStatus
    price_minor: int
    currency: Currency
    variants: list[ExportedVariant]
    created_at: datetime


class ExportedPayoutDestination(Schema):
    method: PayoutMethod
    identifier: str
    holder_name: str


class ExportedPayout(Schema):
    amount_minor: int
    currency: Currency
    status: PayoutStatus
    destination: ExportedPayoutDestination
    created_at: datetime


class ExportedShop(Schema):
    """Omits the shop's orders, which hold the personal data of buyers."""

    profile: CreatorShop
    products: list[ExportedProduct]
    payout_account: ExportedPayoutDestination | None
    payouts: list[ExportedPayout]


class AccountExport(Schema):
    """The sections other than `orders` and `messages`, which are streamed."""

    exported_at: datetime
    account: Account
    signed_up_at: datetime
    sepa_mandates: list[ExportedMandate]
    followed_shops: list[ExportedReference]
    restock_alerts: list[ExportedReference]
    blocks: list[ExportedReference]
    abuse_reports: list[ExportedAbuseReport]
    image_urls: list[str]
    shop: ExportedShop | None
