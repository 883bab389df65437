"""Emails the buyer about the status of their payment."""

from collections.abc import Sequence

from babel.dates import format_date
from sqlalchemy.orm import Session

from fanfold.auth.notifications import send_user_email
from fanfold.checkout.payment_states import get_debit_notice, load_payment_orders
from fanfold.core.money import format_money
from fanfold.core.outbox import subscribe_to
from fanfold.integrations.mail.email import Email
from fanfold.orders.emails import build_buyer_button
from fanfold.orders.models import Order
from fanfold.payments.events import (
    PaymentCollectedLate,
    PaymentFailed,
    PaymentSucceeded,
    SepaMandateSigned,
)
from fanfold.settings import get_settings


@subscribe_to(PaymentSucceeded)
def send_order_confirmation_email(session: Session, event: PaymentSucceeded) -> None:
    orders = load_payment_orders(session, event.payment_id)
    shipping_text = (
        "We'll email you when it ships."
        if len(orders) == 1
        else f"It ships in {len(orders)} parcels, and we'll email you as each one leaves."
    )
    email = Email(
        subject=f"Your order from {orders[0].shop.display_name} is confirmed",
        heading="Thanks for your order",
        paragraphs=[
            f"We've received your payment for {_format_order_numbers(orders)}. {shipping_text}"
        ],
        rows=_build_receipt_rows(orders),
        button=build_buyer_button(orders[0]),
    )
    send_user_email(session, orders[0].buyer_id, email)


@subscribe_to(PaymentFailed)
def send_payment_failed_email(session: Session, event: PaymentFailed) -> None:
    orders = load_payment_orders(session, event.payment_id)
    email = Email(
        subject=f"Your order from {orders[0].shop.display_name} didn't go through",
        heading="Your payment didn't go through",
        paragraphs=[
            event.reason,
            f"We won't ship {_format_order_numbers(orders)}. "
            "If your money still reaches us, we'll refund it in full.",
        ],
        button=build_buyer_button(orders[0]),
    )
    send_user_email(session, orders[0].buyer_id, email)


@subscribe_to(PaymentCollectedLate)
def send_late_payment_email(session: Session, event: PaymentCollectedLate) -> None:
    orders = load_payment_orders(session, event.payment_id)
    total = _format_total(orders)
    email = Email(
        subject=f"We're refunding your payment of {total}",
        heading="We're refunding your payment",
        paragraphs=[
            f"Your payment for {_format_order_numbers(orders)} from {orders[0].shop.display_name} "
            "reached us after we had released the items, so nothing will ship.",
            f"We're sending {total} back the way you paid. You don't need to do anything.",
        ],
        button=build_buyer_button(orders[0]),
    )
    send_user_email(session, orders[0].buyer_id, email)


@subscribe_to(SepaMandateSigned)
def send_sepa_prenotification_email(session: Session, event: SepaMandateSigned) -> None:
    orders = load_payment_orders(session, event.payment_id)
    debit = get_debit_notice(session, event.payment_id)
    total = _format_total(orders)
    collection_date = format_date(debit.collection_date, "long", locale="en")
    email = Email(
        subject=f"Direct debit of {total} on {collection_date}",
        heading="Your direct debit is scheduled",
        paragraphs=[
            f"We'll debit your account for {_format_order_numbers(orders)} from "
            f"{orders[0].shop.display_name} on {collection_date} or shortly after.",
            "Your items are held for you, and they ship once the money arrives.",
        ],
        rows=[
            ("Account", debit.masked_iban),
            ("Mandate reference", debit.mandate_reference),
            ("Creditor", get_settings().company.legal_address.name),
            ("Creditor ID", event.creditor_id),
            ("Amount", total),
        ],
        button=build_buyer_button(orders[0]),
    )
    send_user_email(session, orders[0].buyer_id, email)


def _format_order_numbers(orders: Sequence[Order]) -> str:
    numbers = ", ".join(f"#{order.number}" for order in orders)
    return f"order {numbers}" if len(orders) == 1 else f"orders {numbers}"


def _format_total(orders: Sequence[Order]) -> str:
    return format_money(orders[0].payment.total_minor, orders[0].currency)


def _build_receipt_rows(orders: Sequence[Order]) -> list[tuple[str, str]]:
    item_amounts = [
        (f"{item.quantity} x {item.display_name}", item.unit_price_minor * item.quantity)
        for order in orders
        for item in order.items
    ]
    other_amounts = [
        ("Discount", -sum(order.discount_minor for order in orders)),
        ("Shipping", sum(order.shipping_minor for order in orders)),
        ("VAT", sum(order.vat_minor for order in orders)),
        ("Duties", sum(order.duties_minor for order in orders)),
        ("Total", sum(order.total_minor for order in orders)),
    ]
    return [
        (label, format_money(amount_minor, orders[0].currency))
        for label, amount_minor in item_amounts + other_amounts
        if amount_minor != 0
    ]
