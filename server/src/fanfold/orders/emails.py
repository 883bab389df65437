"""Emails about an order. Those to the creator hold no more of the address than its country."""

from collections.abc import Mapping
from uuid import UUID

from fanfold.catalog.models import Tier
from fanfold.core.app_links import build_app_link
from fanfold.core.countries import COUNTRY_NAMES
from fanfold.core.money import format_money
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.orders.carriers import Tracking
from fanfold.orders.models import CancellationSource, Order, OrderRefund
from fanfold.payments.models import PaymentMethod

NEXT_STEP_BY_TIER = {
    Tier.BASIC: "Print the label in the app, post the parcel and enter its tracking number.",
    Tier.PREMIUM: "We ship this order from our warehouse. There is nothing for you to do.",
}
REFUND_DESTINATION_BY_METHOD = {
    PaymentMethod.CARD: "your card",
    PaymentMethod.SEPA: "your bank account",
    PaymentMethod.PAYPAL: "your PayPal account",
}
RETURN_CAUSE = "Your return has arrived at our warehouse."
CAUSE_FOR_BUYER_BY_SOURCE: dict[CancellationSource | None, str] = {
    CancellationSource.BUYER: "We have cancelled your order, as you asked.",
    CancellationSource.CREATOR: "We're sorry: the shop had to cancel your order.",
    CancellationSource.STAFF: "We're sorry: we had to cancel your order.",
}
CAUSE_FOR_CREATOR_BY_SOURCE = {
    CancellationSource.BUYER: "The buyer cancelled this order.",
    CancellationSource.STAFF: "Our warehouse had to cancel this order.",
    CancellationSource.PAYMENT_REVERSAL: "The buyer's payment for this order was reversed.",
}


def build_new_order_email(order: Order) -> Email:
    return Email(
        subject=f"New order #{order.number}",
        heading="You made a sale",
        paragraphs=[NEXT_STEP_BY_TIER[order.tier]],
        rows=[
            *build_item_rows(order, order.quantity_by_item_id),
            ("Ships to", COUNTRY_NAMES[order.ship_to_country]),
            ("You earn", format_money(order.earnings_minor, order.listing_currency)),
        ],
        button=build_creator_button(order),
    )


def build_cancelled_sale_email(order: Order, source: CancellationSource) -> Email:
    return Email(
        subject=f"Order #{order.number} was cancelled",
        heading="Don't ship this order" if order.tier is Tier.BASIC else "An order was cancelled",
        paragraphs=[CAUSE_FOR_CREATOR_BY_SOURCE[source], "Its items are back in stock."],
        rows=build_item_rows(order, order.quantity_by_item_id),
        button=build_creator_button(order),
    )


def build_reversed_sale_email(order: Order) -> Email:
    return Email(
        subject=f"The payment for order #{order.number} was reversed",
        heading="A payment was reversed",
        paragraphs=[
            "The buyer's bank or payment service took this payment back after the order shipped.",
            "We have deducted the order's earnings from your balance.",
        ],
        rows=build_item_rows(order, order.quantity_by_item_id),
        button=build_creator_button(order),
    )


def build_reversed_purchase_email(order: Order) -> Email:
    return Email(
        subject=f"Your order #{order.number} was cancelled",
        heading="Your order was cancelled",
        paragraphs=[
            "Your bank or payment service took your payment back, so we won't ship this order.",
            "If you still want the items, you can order them again.",
        ],
        rows=build_item_rows(order, order.quantity_by_item_id),
        button=build_buyer_button(order),
    )


def build_shipped_email(order: Order) -> Email:
    return Email(
        subject=f"Order #{order.number} has shipped",
        heading="Your order is on its way",
        paragraphs=[f"Your order from {order.shop.display_name} has shipped."],
        rows=[
            *build_item_rows(order, order.quantity_by_item_id),
            *build_tracking_rows(order.tracking),
        ],
        button=build_buyer_button(order, "Track order"),
    )


def build_tracking_corrected_email(order: Order) -> Email:
    return Email(
        subject=f"New tracking number for order #{order.number}",
        heading="Your tracking details have changed",
        paragraphs=["Use these details instead of the ones we sent you earlier."],
        rows=build_tracking_rows(order.tracking),
        button=build_buyer_button(order, "Track order"),
    )


def build_refunded_email(order: Order, refund: OrderRefund) -> Email:
    amount = format_money(refund.total_minor, order.currency)
    destination = REFUND_DESTINATION_BY_METHOD[order.payment.method]
    return Email(
        subject=f"Your refund for order #{order.number}",
        heading="Your refund is on its way",
        paragraphs=[
            CAUSE_FOR_BUYER_BY_SOURCE.get(order.cancellation_source, RETURN_CAUSE),
            f"We are sending {amount} back to {destination}. It can take several days to arrive.",
        ],
        rows=build_item_rows(order, {item.order_item_id: item.quantity for item in refund.items}),
        button=build_buyer_button(order),
    )


def build_item_rows(order: Order, quantity_by_item_id: Mapping[UUID, int]) -> list[tuple[str, str]]:
    return [
        (item.display_name, f"Quantity {quantity_by_item_id[item.id]}")
        for item in order.items
        if item.id in quantity_by_item_id
    ]


def build_tracking_rows(tracking: Tracking | None) -> list[tuple[str, str]]:
    if tracking is None:
        return []
    return [("Carrier", tracking.carrier_name), ("Tracking number", tracking.tracking_number)]


def build_buyer_button(order: Order, label: str = "View order") -> EmailButton:
    return EmailButton(label, build_app_link(f"orders/{order.id}"))


def build_creator_button(order: Order) -> EmailButton:
    return EmailButton("View order", build_app_link(f"sales/{order.id}"))
