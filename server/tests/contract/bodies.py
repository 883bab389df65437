"""A valid JSON body for each operation that takes one."""

from sqlalchemy import select

from fanfold.orders.models import OrderItem
from tests.contract.resources import PAYOUT_ACCOUNT, STOCK_CORRECTION
from tests.factories.addresses import build_address
from tests.factories.fulfillment import build_count_request
from tests.support.checkout import build_line, build_order_body
from tests.support.shop_setup import build_shop_body
from tests.support.sockets import sign_in_user

ADDRESS = build_address().model_dump()
REASON = {"reason": "Counterfeit"}
TRACKING = {"carrier": "dhl", "trackingNumber": "00340434161094042564"}
DRAFT_PRODUCT = {
    "status": "draft",
    "title": "Sunrise Tee",
    "description": "Organic cotton",
    "imageIds": [],
    "priceMinor": 2500,
    "currency": "EUR",
    "tier": "basic",
    "variants": [{"label": "M", "stock": 5}],
    "weightGrams": 200,
    "tariffCode": "610910",
    "originCountry": "PT",
    "personalizationPrompt": "Your name",
    "purchaseLimit": 2,
}


def build_refresh_token_body(resources):
    return {"refreshToken": sign_in_user(resources.session, resources.fan.id).refresh_token}


def build_withdrawal_body(resources):
    statement = select(OrderItem.id).filter_by(order_id=resources.shipped_order.id)
    return {"items": [{"orderItemId": str(resources.session.scalar(statement)), "quantity": 1}]}


BODY_BUILDER_BY_OPERATION_ID = {
    "add_role": lambda _: {"role": "fan"},
    "correct_kit_tracking": lambda _: TRACKING,
    "correct_warehouse_stock": lambda _: STOCK_CORRECTION,
    "create_abuse_report": lambda resources: {
        "targetType": "product",
        "targetId": str(resources.product.id),
        "reason": "scam",
        "details": "Never arrives",
    },
    "create_discount_code": lambda _: {"code": "TOUR10", "percent": 10, "maxUseCount": 5},
    "create_order": lambda resources: build_order_body(
        resources.clients.fan, build_line(resources.variant), paymentMethod="sepa"
    ),
    "create_product": lambda _: DRAFT_PRODUCT,
    "create_quote": lambda resources: {
        "lines": [build_line(resources.variant, personalizationText="Sam")],
        "currency": "EUR",
        "country": "DE",
        "postalCode": "10115",
        "discountCode": resources.discount_code.code,
    },
    "forward_order_return": lambda _: TRACKING,
    "mark_thread_read": lambda _: {"sequenceNumber": 1},
    "normalize_shipping_address": lambda _: {"shippingAddress": ADDRESS},
    "open_thread": lambda resources: {"orderId": str(resources.paid_order.id)},
    "receive_carrier_update": lambda _: TRACKING | {"status": "delivered"},
    "receive_inbound_shipment": lambda resources: build_count_request(
        {resources.premium_variant: 10}
    ),
    "record_shop_view": lambda _: {"visitorId": "visitor", "ref": "instagram"},
    "refresh_tokens": build_refresh_token_body,
    "reject_order_return": lambda _: REASON,
    "request_kit": lambda resources: {"lines": [build_line(resources.premium_variant)]},
    "request_payout": lambda resources: {"currency": resources.cleared_order.currency},
    "save_own_shop": lambda _: build_shop_body(),
    "save_payout_account": lambda resources: (
        PAYOUT_ACCOUNT | {"code": resources.payout_account_code}
    ),
    "send_kit": lambda _: TRACKING,
    "send_message": lambda resources: {"clientMessageId": resources.unused_name, "text": "Hello"},
    "send_payout_account_code": lambda _: {
        "bankAccount": {"holderName": "Maya Lindner", "iban": "NL91ABNA0417164300"}
    },
    "set_inbound_tracking": lambda _: TRACKING,
    "ship_order": lambda _: TRACKING,
    "sign_in": lambda resources: {"email": resources.new_email},
    "sign_out": build_refresh_token_body,
    "sign_up": lambda resources: {"email": resources.new_email, "role": "fan"},
    "suspend_shop": lambda _: REASON,
    "take_down_product": lambda _: REASON,
    "update_account": lambda _: {"displayName": "Alex"},
    "update_order_tracking": lambda _: TRACKING,
    "update_product": lambda _: DRAFT_PRODUCT,
    "verify_code": lambda resources: {"email": resources.new_email, "code": resources.sign_in_code},
    "withdraw_from_order": build_withdrawal_body,
}
