"""Loads a payment with its orders, and presents them to the buyer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from fanfold.checkout.schemas import (
    CheckoutItem,
    CheckoutOrder,
    CheckoutShop,
    PaymentState,
    SepaDebitNotice,
)
from fanfold.checkout.urls import build_payment_page_url
from fanfold.core.clock import get_current_time
from fanfold.integrations.sepa.accounts import mask_iban
from fanfold.orders.models import Order, OrderItem
from fanfold.orders.views import build_edition
from fanfold.payments.models import PaymentMethod, SepaMandate
from fanfold.shops.models import Shop

# Built once, because every checkout runs it and its options are slow to compose.
PAYMENT_ORDERS_QUERY = (
    select(Order)
    .where(Order.payment_id == bindparam("payment_id"))
    .order_by(Order.number)
    .options(
        joinedload(Order.payment, innerjoin=True),
        joinedload(Order.shop, innerjoin=True).load_only(Shop.slug, Shop.display_name),
        joinedload(Order.items).joinedload(OrderItem.edition_numbers),
    )
    .execution_options(populate_existing=True)
)


def load_payment_orders(session: Session, payment_id: UUID) -> Sequence[Order]:
    """Return the orders with their payment, shop, items and edition numbers."""
    return session.scalars(PAYMENT_ORDERS_QUERY, {"payment_id": payment_id}).unique().all()


def build_payment_state(session: Session, orders: Sequence[Order]) -> PaymentState:
    payment = orders[0].payment
    is_sepa = payment.method is PaymentMethod.SEPA
    return PaymentState(
        order_id=orders[0].id,
        method=payment.method,
        status=payment.status,
        failure_reason=payment.failure_reason,
        currency=payment.currency,
        total_minor=payment.total_minor,
        paypal_order_id=payment.paypal_order_id,
        approval_url=payment.approval_url if payment.is_approvable else None,
        return_url=build_payment_page_url(payment.id, "return"),
        cancel_url=build_payment_page_url(payment.id, "cancel"),
        expires_at=payment.expires_at,
        server_time=get_current_time(),
        sepa_debit=get_debit_notice(session, payment.id) if is_sepa else None,
        shop=CheckoutShop.model_validate(orders[0].shop),
        orders=[_build_order(order) for order in orders],
    )


def get_debit_notice(session: Session, payment_id: UUID) -> SepaDebitNotice:
    mandate = session.get_one(SepaMandate, payment_id)
    return SepaDebitNotice(
        mandate_reference=mandate.reference,
        masked_iban=mask_iban(mandate.bank_account.iban),
        collection_date=mandate.collection_date,
    )


def _build_order(order: Order) -> CheckoutOrder:
    return CheckoutOrder(
        id=order.id,
        number=order.number,
        status=order.status,
        total_minor=order.total_minor,
        items=[_build_item(item) for item in order.items],
    )


def _build_item(item: OrderItem) -> CheckoutItem:
    return CheckoutItem(
        title=item.title,
        variant_label=item.variant_label,
        image_url=item.image_url,
        quantity=item.quantity,
        personalization_text=item.personalization_text,
        edition=build_edition(item),
    )
