"""Creates the PayPal order that the buyer approves with a PayPal account or a card."""

from collections.abc import Sequence

import structlog
from sqlalchemy.orm import Session

from fanfold.checkout import failure_reasons
from fanfold.checkout.capturing import RECONCILIATION_INTERVAL
from fanfold.checkout.errors import PaymentServiceUnavailableError
from fanfold.checkout.settlement import fail_payment
from fanfold.checkout.urls import build_payment_page_url
from fanfold.core.addresses import Address
from fanfold.core.clock import get_current_time
from fanfold.integrations.paypal.amounts import build_amount
from fanfold.integrations.paypal.client import PayPalRefusalError, PayPalUnavailableError
from fanfold.integrations.paypal.orders import create_order
from fanfold.integrations.services import get_services
from fanfold.orders.models import Order
from fanfold.payments.models import Payment, PaymentMethod
from fanfold.settings import get_settings

MAX_SOFT_DESCRIPTOR_LENGTH = 22

logger = structlog.get_logger()


def create_paypal_order(session: Session, orders: Sequence[Order], address: Address) -> None:
    """Create the PayPal order for the payment of `orders`, which the caller has committed."""
    payment = orders[0].payment
    body = {
        "intent": "CAPTURE",
        "purchase_units": [_build_purchase_unit(payment, orders, address)],
        "payment_source": _build_payment_source(payment),
    }
    try:
        paypal_order = create_order(get_services().paypal, body, f"create-{payment.id}")
    except PayPalUnavailableError as error:
        # The reservation stays, and a retry with the same idempotency key continues here.
        logger.warning("paypal_request_failed", payment_id=str(payment.id), error=str(error))
        raise PaymentServiceUnavailableError from error
    except PayPalRefusalError as error:
        logger.error("paypal_order_refused", payment_id=str(payment.id), error=str(error))
        fail_payment(session, payment.id, failure_reasons.NOT_STARTED)
        return

    is_card = payment.method is PaymentMethod.CARD
    payment.paypal_order_id = paypal_order.id
    payment.approval_url = (
        build_payment_page_url(payment.id, "card") if is_card else paypal_order.approval_url
    )
    payment.reconcile_at = get_current_time() + RECONCILIATION_INTERVAL


def _build_purchase_unit(
    payment: Payment, orders: Sequence[Order], address: Address
) -> dict[str, object]:
    currency = payment.currency
    amount_minor_by_part = {
        "item_total": sum(order.subtotal_minor + order.discount_minor for order in orders),
        "discount": sum(order.discount_minor for order in orders),
        "shipping": sum(order.shipping_minor for order in orders),
        "tax_total": sum(order.vat_minor for order in orders),
        # PayPal has no field for duties.
        "handling": sum(order.duties_minor for order in orders),
    }
    breakdown = {
        part: build_amount(amount_minor, currency)
        for part, amount_minor in amount_minor_by_part.items()
    }
    items = [
        {
            "name": item.title,
            "quantity": str(item.quantity),
            "unit_amount": build_amount(item.unit_price_minor, currency),
            "category": "PHYSICAL_GOODS",
        }
        for order in orders
        for item in order.items
    ]
    return {
        "custom_id": str(payment.id),
        # PayPal refuses an invoice id that it has seen, and order numbers restart with a database.
        "invoice_id": f"{orders[0].number}-{payment.id.hex[:8]}",
        "soft_descriptor": get_settings().company.legal_address.name[:MAX_SOFT_DESCRIPTOR_LENGTH],
        "amount": {**build_amount(payment.total_minor, currency), "breakdown": breakdown},
        "items": items,
        "shipping": _build_shipping(address),
    }


def _build_shipping(address: Address) -> dict[str, object]:
    fields = {
        "address_line_1": address.line1,
        "address_line_2": address.line2,
        "admin_area_2": address.city,
        "admin_area_1": address.region,
        "postal_code": address.postal_code,
        "country_code": address.country,
    }
    return {
        "name": {"full_name": address.name},
        "address": {name: value for name, value in fields.items() if value},
    }


def _build_payment_source(payment: Payment) -> dict[str, object]:
    urls = {
        "return_url": build_payment_page_url(payment.id, "return"),
        "cancel_url": build_payment_page_url(payment.id, "cancel"),
    }
    if payment.method is PaymentMethod.CARD:
        attributes = {"verification": {"method": "SCA_WHEN_REQUIRED"}}
        return {"card": {"attributes": attributes, "experience_context": urls}}
    experience_context = {
        **urls,
        "brand_name": get_settings().company.legal_address.name,
        "user_action": "PAY_NOW",
        # Tax and shipping were calculated for this address.
        "shipping_preference": "SET_PROVIDED_ADDRESS",
        "payment_method_preference": "IMMEDIATE_PAYMENT_REQUIRED",
    }
    return {"paypal": {"experience_context": experience_context}}
