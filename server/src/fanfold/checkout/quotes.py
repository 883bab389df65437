"""Presents a priced cart to the buyer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.checkout.availability import CheckedLine, Offer
from fanfold.checkout.carts import PricedCart
from fanfold.checkout.quote_schemas import (
    AppliedDiscount,
    PaymentMethodOption,
    Quote,
    QuotedLine,
    QuotedParcel,
    QuotedProduct,
    QuoteTotals,
)
from fanfold.checkout.sepa import build_mandate_text, find_sepa_refusal_reason
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.payments.models import PaymentMethod
from fanfold.pricing.catalog_prices import calculate_catalog_price
from fanfold.pricing.config import get_pricing_config
from fanfold.pricing.quotes import ParcelQuote
from fanfold.settings import get_settings


def build_quote(session: Session, buyer_id: UUID | None, cart: PricedCart) -> Quote:
    lines = [_build_line(cart, line) for line in cart.lines]
    destination = cart.destination
    tax_area = get_pricing_config().rates.get_tax_area(destination.country, destination.postal_code)
    discount = cart.discount
    return Quote(
        currency=cart.currency,
        lines=lines,
        cart_total_minor=sum(
            line.product.line_total_minor for line in lines if line.product and not line.problem
        ),
        prices_include_vat=tax_area.vat_country is not None,
        problem=cart.problem,
        parcels=[_build_parcel(parcel) for parcel in cart.parcels],
        totals=_sum_parcels(cart.parcels) if cart.parcels else None,
        discount=AppliedDiscount.model_validate(discount.code) if discount.code else None,
        discount_error=discount.error.message if discount.error else None,
        payment_methods=_list_payment_methods(session, buyer_id, cart),
        seller_name=get_settings().company.legal_address.name,
        return_window_days=get_settings().return_window_days,
    )


def _build_line(cart: PricedCart, line: CheckedLine) -> QuotedLine:
    return QuotedLine(
        variant_id=line.request.variant_id,
        product=_build_product(cart, line.offer, line.request.quantity) if line.offer else None,
        available_quantity=line.available_quantity,
        limit_message=line.limit_message,
        problem=line.problem,
    )


def _build_product(cart: PricedCart, offer: Offer, quantity: int) -> QuotedProduct:
    product = offer.product
    price = calculate_catalog_price(
        get_pricing_config(),
        product.price_minor,
        product.currency,
        country=cart.destination.country,
        postal_code=cart.destination.postal_code,
        currency=cart.currency,
    )
    return QuotedProduct(
        id=product.id,
        title=product.title,
        variant_label=offer.variant.label,
        image_url=build_image_url(product.image_ids[0], ImageSize.THUMBNAIL),
        price_minor=price.amount_minor,
        line_total_minor=price.amount_minor * quantity,
    )


def _build_parcel(parcel: ParcelQuote) -> QuotedParcel:
    return QuotedParcel(
        variant_ids=[item.line.variant.id for item in parcel.items],
        crosses_customs_border=parcel.crosses_customs_border,
        totals=_sum_parcels([parcel]),
    )


def _sum_parcels(parcels: Sequence[ParcelQuote]) -> QuoteTotals:
    return QuoteTotals(
        items_minor=sum(parcel.subtotal_minor + parcel.discount_minor for parcel in parcels),
        discount_minor=sum(parcel.discount_minor for parcel in parcels),
        subtotal_minor=sum(parcel.subtotal_minor for parcel in parcels),
        shipping_minor=sum(parcel.shipping_minor for parcel in parcels),
        vat_minor=sum(parcel.vat_minor for parcel in parcels),
        duties_minor=sum(parcel.duties_minor for parcel in parcels),
        total_minor=sum(parcel.total_minor for parcel in parcels),
        # The rate depends only on the destination, which all parcels share.
        vat_rate=float(parcels[0].vat_rate),
    )


def _list_payment_methods(
    session: Session, buyer_id: UUID | None, cart: PricedCart
) -> list[PaymentMethodOption]:
    options = [
        PaymentMethodOption(method=method, unavailable_reason=None, mandate_text=None)
        for method in (PaymentMethod.CARD, PaymentMethod.PAYPAL)
    ]
    if sepa_settings := get_settings().sepa:
        options.append(
            PaymentMethodOption(
                method=PaymentMethod.SEPA,
                unavailable_reason=find_sepa_refusal_reason(session, buyer_id, cart),
                mandate_text=build_mandate_text(sepa_settings),
            )
        )
    return options
