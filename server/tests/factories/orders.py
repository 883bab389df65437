from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from fanfold.catalog.models import Product, Tier
from fanfold.catalog.stock import StockKey, reserve_stock
from fanfold.core.clock import get_current_time
from fanfold.core.money import calculate_percentage
from fanfold.orders.cancellation import cancel_and_refund_order
from fanfold.orders.carriers import Carrier
from fanfold.orders.locks import lock_order
from fanfold.orders.models import CancellationSource, Order, OrderItem
from fanfold.orders.refunds import refund_items
from fanfold.orders.settlement import mark_orders_paid
from fanfold.orders.shipping import mark_order_delivered, mark_order_shipped
from fanfold.payments.models import Payment, PaymentMethod, PaymentStatus
from tests.factories.addresses import build_address
from tests.factories.users import create_user
from tests.support.database import save_entity

SHIPPING_MINOR = 500
VAT_RATE = Decimal(19)
TRACKING_NUMBER = "00340434161094042557"


def create_pending_order(
    session,
    variant,
    *,
    quantity=1,
    buyer=None,
    address=None,
    personalization_text=None,
    **overrides,
):
    """Create an order in the listing currency, with shipping of 500 and 19% VAT."""
    product = session.get_one(Product, variant.product_id)
    buyer = buyer or create_user(session)
    address = address or build_address()
    values = {
        "shop_id": product.shop_id,
        "buyer_id": buyer.id,
        "tier": product.tier,
        "shipping_address": address,
        "ship_from_country": "DE",
        "ship_to_country": address.country,
        "crosses_customs_border": False,
        "items": [build_order_item(product, variant, quantity, personalization_text)],
        **_calculate_amounts(product, quantity),
        **overrides,
    }
    payment = Payment(
        buyer_id=buyer.id,
        shop_id=product.shop_id,
        idempotency_key=uuid4().hex,
        method=PaymentMethod.PAYPAL,
        currency=values["currency"],
        total_minor=values["total_minor"],
        expires_at=get_current_time() + timedelta(minutes=30),
    )
    reserve_stock(session, {StockKey(variant.id, product.tier): quantity})
    return save_entity(session, Order(payment=payment, **values))


def create_paid_order(session, variant, **options):
    order = create_pending_order(session, variant, **options)
    _collect_payment(session, session.get_one(Payment, order.payment_id))
    return order


def create_paid_orders(session, variants):
    """Create one order for each variant, all covered by one payment."""
    buyer = create_user(session)
    orders = [create_pending_order(session, variant, buyer=buyer) for variant in variants]
    payment, *unused_payments = [session.get_one(Payment, order.payment_id) for order in orders]
    payment.total_minor = sum(order.total_minor for order in orders)
    for order in orders:
        order.payment_id = payment.id
    for unused_payment in unused_payments:
        session.delete(unused_payment)
    _collect_payment(session, payment)
    return orders


def _collect_payment(session, payment):
    payment.status = PaymentStatus.PAID
    payment.collected_at = get_current_time()
    payment.paypal_capture_id = uuid4().hex[:17].upper()
    mark_orders_paid(session, payment.id)
    session.commit()


def create_shipped_order(session, variant, *, tracking_number=TRACKING_NUMBER, **options):
    order = create_paid_order(session, variant, **options)
    mark_order_shipped(session, lock_order(session, order.id), Carrier.DHL, tracking_number)
    session.commit()
    return order


def create_delivered_order(session, variant, **options):
    order = create_shipped_order(session, variant, **options)
    mark_order_delivered(session, lock_order(session, order.id))
    session.commit()
    return order


def create_cancelled_order(session, variant, **options):
    """Create an order that its buyer cancelled. Its refund is pending."""
    order = create_paid_order(session, variant, **options)
    cancel_and_refund_order(session, lock_order(session, order.id), CancellationSource.BUYER)
    session.commit()
    return order


def refund_units(session, order, quantity):
    """Refund units of the order's first item, without committing."""
    locked_order = lock_order(session, order.id)
    return refund_items(session, locked_order, {locked_order.items[0].id: quantity})


def build_order_item(product, variant, quantity, personalization_text=None):
    return OrderItem(
        position=0,
        product_id=product.id,
        variant_id=variant.id,
        title=product.title,
        variant_label=variant.label,
        image_id=product.image_ids[0],
        quantity=quantity,
        unit_price_minor=product.price_minor,
        revenue_minor=product.price_minor * quantity,
        weight_grams=product.weight_grams,
        tariff_code=product.tariff_code,
        origin_country=product.origin_country,
        personalization_text=personalization_text,
        edition_size=product.edition_size,
    )


def _calculate_amounts(product, quantity):
    currency = product.currency
    subtotal_minor = product.price_minor * quantity
    vat_minor = calculate_percentage(subtotal_minor + SHIPPING_MINOR, VAT_RATE, currency)
    is_basic = product.tier is Tier.BASIC
    fee_minor = 0 if is_basic else calculate_percentage(subtotal_minor, 10, currency)
    return {
        "currency": currency,
        "subtotal_minor": subtotal_minor,
        "shipping_minor": SHIPPING_MINOR,
        "vat_minor": vat_minor,
        "duties_minor": 0,
        "total_minor": subtotal_minor + SHIPPING_MINOR + vat_minor,
        "vat_rate": VAT_RATE,
        "vat_country": "DE",
        "listing_currency": currency,
        "fx_rate": Decimal(1),
        "revenue_minor": subtotal_minor,
        "fee_minor": fee_minor,
        "earnings_minor": subtotal_minor - fee_minor + (SHIPPING_MINOR if is_basic else 0),
    }
