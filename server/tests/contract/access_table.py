"""The expected outcome of each operation for each caller. Every operation needs a row."""

from typing import NamedTuple


class Callers(NamedTuple):
    """One value for each caller. The resources belong to `fan` and to the shop of `creator`."""

    anonymous: object
    fan: object
    other_fan: object
    creator: object
    other_creator: object
    staff: object


class Row(NamedTuple):
    # Placeholders are attributes of Resources.
    route: str
    expected: Callers
    # Text that a successful response contains only if the caller may see the resource.
    private_text: str = ""
    # An attribute of Resources that must exist although the request does not name it.
    required_resource: str | None = None


OK = "2xx"
OMITTED = "2xx without private_text"

PUBLIC = Callers(OK, OK, OK, OK, OK, OK)
NOT_FOUND = Callers(404, 404, 404, 404, 404, 404)
SIGNED_REQUEST = Callers(401, 401, 401, 401, 401, 401)
ANY_USER = Callers(401, OK, OK, OK, OK, OK)
ANY_CREATOR = Callers(401, 403, 403, OK, OK, 403)
STAFF = Callers(401, 403, 403, 403, 403, OK)
FAN = Callers(401, OK, 404, 404, 404, 404)
FAN_OR_CREATOR = Callers(401, OK, 404, OK, 404, 404)
CREATOR = Callers(401, 403, 403, OK, 404, 403)
BASIC_SHIPPER = Callers(401, 404, 404, OK, 404, 404)
PREMIUM_SHIPPER = Callers(401, 404, 404, 403, 404, OK)
FAN_DATA = Callers(401, OK, OMITTED, OMITTED, OMITTED, OMITTED)
CREATOR_DATA = Callers(401, 403, 403, OK, OMITTED, 403)

ACCESS_TABLE = [
    # Reference data and health
    Row("GET /health", PUBLIC),
    Row("GET /ready", PUBLIC),
    Row("GET /links", PUBLIC),
    Row("GET /carriers", PUBLIC),
    Row("GET /tariff-presets", PUBLIC),
    Row("GET /countries/{country}/address-format", PUBLIC),
    Row("POST /webhooks/carrier", SIGNED_REQUEST),
    # Accounts
    Row("POST /auth/signup", PUBLIC),
    Row("POST /auth/login", PUBLIC),
    Row("POST /auth/verify", PUBLIC),
    Row("POST /auth/refresh", PUBLIC),
    Row("POST /auth/logout", PUBLIC),
    Row("GET /me", FAN_DATA, "{fan.email}"),
    Row("PATCH /me", ANY_USER),
    Row("DELETE /me", ANY_USER),
    Row("POST /me/roles", ANY_USER),
    Row("DELETE /me/sessions", ANY_USER),
    Row("GET /me/export", FAN_DATA, "{paid_order.shipping_address.line1}"),
    Row("GET /me/deletion-blockers", ANY_USER),
    # Storefront
    Row("GET /shops", PUBLIC),
    Row("GET /shops/{shop.slug}", PUBLIC),
    Row("GET /shops/{shop.slug}/products", PUBLIC),
    Row("GET /shops/{shop.slug}/products/{product.id}", PUBLIC),
    Row("GET /shops/{shop.slug}/products/{archived_product.id}", NOT_FOUND),
    Row("POST /shops/{shop.slug}/views", PUBLIC),
    Row("GET /media/{image_id}/{image_size}.jpg", PUBLIC),
    Row("PUT /shops/{shop.slug}/follow", ANY_USER._replace(creator=409)),
    Row("DELETE /shops/{shop.slug}/follow", ANY_USER),
    Row("PUT /variants/{sold_out_variant.id}/restock-alert", ANY_USER),
    Row("DELETE /variants/{variant.id}/restock-alert", ANY_USER),
    Row("GET /me/followed-shops", FAN_DATA, "{followed_shop.slug}"),
    Row("GET /me/upcoming-releases", FAN_DATA, "{upcoming_product.id}"),
    # Checkout and purchases
    Row("POST /quotes", PUBLIC),
    Row("GET /checkout/address", FAN_DATA, "{paid_order.shipping_address.line1}"),
    Row("POST /checkout/address/normalize", ANY_USER),
    Row("POST /orders", ANY_USER),
    Row("GET /orders", FAN_DATA, "{paid_order.id}"),
    Row("GET /orders/{paid_order.id}", FAN),
    Row("GET /orders/{paid_order.id}/payment", FAN),
    Row("POST /orders/{pending_order.id}/confirm", FAN),
    Row("POST /orders/{pending_order.id}/abandon", FAN),
    Row("POST /orders/{shipped_order.id}/confirm-delivery", FAN),
    Row("GET /orders/{paid_order.id}/invoices", FAN),
    Row("GET /invoices/{invoice.id}/pdf", FAN),
    Row("GET /orders/{shipped_order.id}/returns", FAN),
    Row("POST /orders/{shipped_order.id}/withdraw", FAN),
    Row("GET /returns/{order_return.id}/label", FAN),
    # Shipping and cancellation
    Row("PATCH /orders/{paid_order.id}/ship", BASIC_SHIPPER),
    Row("PATCH /orders/{premium_order.id}/ship", PREMIUM_SHIPPER),
    Row("PATCH /orders/{shipped_order.id}/tracking", BASIC_SHIPPER),
    Row("PATCH /orders/{shipped_premium_order.id}/tracking", PREMIUM_SHIPPER),
    Row("POST /orders/{paid_order.id}/cancel", FAN_OR_CREATOR),
    Row("POST /orders/{premium_order.id}/cancel", PREMIUM_SHIPPER._replace(fan=OK)),
    # Messages and reports
    Row("POST /threads", FAN_OR_CREATOR),
    Row("GET /threads?role=fan", FAN_DATA, "{thread.id}"),
    Row("GET /threads?role=creator", FAN_DATA._replace(fan=OMITTED, creator=OK), "{thread.id}"),
    Row("GET /threads/unread-counts", ANY_USER),
    Row("GET /threads/{thread.id}", FAN_OR_CREATOR),
    Row("GET /threads/{thread.id}/messages", FAN_OR_CREATOR),
    Row("POST /threads/{thread.id}/messages", FAN_OR_CREATOR),
    Row("POST /threads/{thread.id}/read", FAN_OR_CREATOR),
    Row("GET /threads/{thread.id}/orders", FAN_OR_CREATOR),
    Row("PUT /threads/{empty_thread.id}/block", FAN_OR_CREATOR),
    Row("DELETE /threads/{thread.id}/block", FAN_OR_CREATOR),
    Row("GET /blocks", FAN_DATA, "{blocked_thread.id}"),
    Row("POST /abuse-reports", ANY_USER._replace(creator=409)),
    # A creator's shop and products
    Row("GET /me/shop", CREATOR_DATA, "{shop.slug}"),
    Row("PUT /shops/{unused_name}", ANY_CREATOR),
    Row("PUT /shops/{shop.slug}", CREATOR._replace(other_creator=409)),
    Row("POST /media", ANY_CREATOR),
    Row("GET /price-preview?priceMinor=2000&currency=EUR", ANY_CREATOR),
    Row("GET /products", CREATOR_DATA, "{product.id}"),
    Row("POST /products", ANY_CREATOR),
    Row("GET /products/{product.id}", CREATOR),
    Row("PUT /products/{product.id}", CREATOR),
    Row("DELETE /products/{product.id}", CREATOR),
    Row("POST /products/{product.id}/archive", CREATOR),
    Row("POST /products/{archived_product.id}/unarchive", CREATOR),
    Row("GET /discount-codes", CREATOR_DATA, "{discount_code.code}"),
    Row("POST /discount-codes", ANY_CREATOR),
    Row("POST /discount-codes/{discount_code.id}/end", CREATOR),
    # A creator's sales and money
    Row("GET /dashboard", ANY_CREATOR),
    Row("POST /dashboard/link-shared", ANY_CREATOR),
    Row("GET /stats", ANY_CREATOR),
    Row("GET /stats/followers", ANY_CREATOR),
    Row("GET /me/shop/orders", CREATOR_DATA, "{paid_order.id}"),
    Row("GET /me/shop/orders/{paid_order.id}", CREATOR),
    Row("GET /me/shop/orders/{paid_order.id}/documents", CREATOR),
    Row("GET /me/shop/orders/{premium_order.id}/documents", CREATOR._replace(creator=404)),
    Row("GET /me/shop/orders/documents", CREATOR, required_resource="paid_order"),
    Row("GET /me/shop/orders/{shipped_order.id}/returns", CREATOR),
    Row("GET /earnings", CREATOR_DATA, "{paid_order.id}"),
    Row("GET /earnings/export", CREATOR_DATA, "{paid_order.currency}"),
    Row("GET /payouts", CREATOR_DATA, "{payout.id}"),
    Row("POST /payouts", CREATOR._replace(other_creator=409)),
    Row("GET /payouts/overview", ANY_CREATOR),
    Row("POST /payouts/account/code", ANY_CREATOR),
    Row("PUT /payouts/account", CREATOR._replace(other_creator=422)),
    # A creator's warehouse stock
    Row("GET /inbound", CREATOR_DATA, "{requested_kit.id}"),
    Row("POST /inbound", CREATOR._replace(other_creator=422)),
    Row("GET /inbound/{requested_kit.id}", CREATOR),
    Row("DELETE /inbound/{requested_kit.id}", CREATOR),
    Row("PUT /inbound/{sent_kit.id}/tracking", CREATOR),
    Row("GET /inbound/{sent_kit.id}/return-label", CREATOR),
    Row("GET /warehouse-stock", CREATOR_DATA, "{premium_variant.id}"),
    Row("GET /warehouse-stock/corrections", CREATOR_DATA, "{stock_correction_id}"),
    # Staff
    Row("GET /staff/orders", STAFF),
    Row("GET /staff/orders/{premium_order.id}", STAFF),
    Row("GET /staff/orders/{paid_order.id}", STAFF._replace(staff=404)),
    Row("GET /staff/orders/{premium_order.id}/documents", STAFF),
    Row("GET /staff/orders/{paid_order.id}/documents", STAFF._replace(staff=404)),
    Row("GET /staff/orders/documents", STAFF, required_resource="premium_order"),
    Row("GET /staff/inbound", STAFF),
    Row("GET /staff/inbound/{requested_kit.id}", STAFF),
    Row("GET /staff/inbound/{requested_kit.id}/labels", STAFF),
    Row("POST /staff/inbound/{requested_kit.id}/send-kit", STAFF),
    Row("PUT /staff/inbound/{sent_kit.id}/kit-tracking", STAFF),
    Row("POST /staff/inbound/{sent_kit.id}/receive", STAFF),
    Row("GET /staff/warehouse-stock", STAFF),
    Row("GET /staff/warehouse-stock/{premium_variant.id}/corrections", STAFF),
    Row("POST /staff/warehouse-stock/{premium_variant.id}/corrections", STAFF),
    Row("GET /staff/returns", STAFF),
    Row("GET /staff/returns/{order_return.id}", STAFF),
    Row("POST /staff/returns/{order_return.id}/refund", STAFF),
    Row("POST /staff/returns/{order_return.id}/reject", STAFF),
    Row("GET /staff/returns/{refunded_return.id}/forwarding-label", STAFF),
    Row("POST /staff/returns/{refunded_return.id}/forward", STAFF),
    Row("GET /staff/abuse-reports", STAFF),
    Row("GET /staff/abuse-reports/{abuse_report.id}", STAFF),
    Row("POST /staff/abuse-reports/{abuse_report.id}/dismiss", STAFF),
    Row("PUT /staff/products/{product.id}/takedown", STAFF),
    Row("DELETE /staff/products/{product.id}/takedown", STAFF),
    Row("PUT /staff/shops/{shop.id}/suspension", STAFF),
    Row("DELETE /staff/shops/{shop.id}/suspension", STAFF),
]
