"""Copies a parcel's prices and product data into a new order."""

from uuid import UUID

from sqlalchemy import select

from fanfold.catalog.models import Product
from fanfold.checkout.schemas import CreateOrderRequest
from fanfold.orders.models import Order, OrderItem
from fanfold.payments.models import Payment
from fanfold.pricing.quotes import ItemQuote, ParcelQuote
from fanfold.shops.models import Shop
from fanfold.shops.urls import parse_traffic_source


def build_order(
    payment: Payment,
    shop: Shop,
    parcel: ParcelQuote,
    request: CreateOrderRequest,
    discount_code_id: UUID | None,
) -> Order:
    return Order(
        payment=payment,
        shop=shop,
        buyer_id=payment.buyer_id,
        discount_code_id=discount_code_id,
        traffic_source=parse_traffic_source(request.ref),
        tier=parcel.tier,
        currency=parcel.currency,
        subtotal_minor=parcel.subtotal_minor,
        discount_minor=parcel.discount_minor,
        shipping_minor=parcel.shipping_minor,
        vat_minor=parcel.vat_minor,
        duties_minor=parcel.duties_minor,
        total_minor=parcel.total_minor,
        vat_rate=parcel.vat_rate,
        vat_country=parcel.vat_country,
        listing_currency=parcel.listing_currency,
        fx_rate=parcel.fx_rate,
        revenue_minor=parcel.revenue_minor,
        fee_minor=parcel.fee_minor,
        earnings_minor=parcel.earnings_minor,
        shipping_address=request.shipping_address,
        ship_from_country=parcel.ship_from_country,
        ship_to_country=request.shipping_address.country,
        crosses_customs_border=parcel.crosses_customs_border,
        items=[_build_item(position, item) for position, item in enumerate(parcel.items)],
    )


def _build_item(position: int, item: ItemQuote) -> OrderItem:
    product, variant = item.line.product, item.line.variant
    return OrderItem(
        position=position,
        product_id=product.id,
        variant_id=variant.id,
        title=product.title,
        variant_label=variant.label,
        image_id=product.image_ids[0],
        quantity=item.line.quantity,
        unit_price_minor=item.unit_price_minor,
        discount_minor=item.discount_minor,
        revenue_minor=item.revenue_minor,
        weight_grams=product.weight_grams,
        tariff_code=product.tariff_code,
        origin_country=product.origin_country,
        personalization_text=item.line.personalization_text,
        # Read by the INSERT, because an edit can change it until the stock is reserved.
        edition_size=select(Product.edition_size).filter_by(id=product.id).scalar_subquery(),
        edition_numbers=[],
    )
