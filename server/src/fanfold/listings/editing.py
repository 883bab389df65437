"""Creates, updates and deletes the products of a shop."""

from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.auth.users import lock_user
from fanfold.catalog.events import VariantRestocked
from fanfold.catalog.models import Product, ProductStatus, Variant
from fanfold.catalog.status import invalidate_product, set_product_status
from fanfold.catalog.stock import get_available_stock
from fanfold.core.clock import get_current_time
from fanfold.core.database import fetch_one, select_for_update
from fanfold.core.errors import ConflictError
from fanfold.core.outbox import publish_event
from fanfold.listings.schemas import CreateProductRequest, SaveProductRequest
from fanfold.listings.usage import CAN_DELETE, evaluate_condition
from fanfold.listings.validation import (
    check_edition_size,
    check_locked_fields,
    check_product_fields,
)
from fanfold.listings.variants import replace_variants
from fanfold.media.service import require_own_images
from fanfold.shops.models import Shop


class ProductInUseError(ConflictError):
    code = "product_in_use"
    message = "This product has orders or warehouse shipments, so it can only be archived."


def lock_shop_product(session: Session, shop: Shop, product_id: UUID) -> Product:
    """Lock the product and its variants, or raise NotFoundError.

    Every sale and cancellation writes a variant, so stock and orders stay consistent until commit.
    """
    product = fetch_one(
        session,
        select_for_update(Product).where(Product.id == product_id, Product.shop_id == shop.id),
    )
    session.execute(
        select_for_update(Variant).where(Variant.product_id == product_id).order_by(Variant.id)
    )
    session.refresh(product, ["variants"])
    return product


def add_product(session: Session, shop: Shop, request: CreateProductRequest) -> Product:
    """Create the product, or replace the one that an earlier attempt with its id created."""
    # Waits for an earlier attempt that has not committed, whose row cannot be locked yet.
    lock_user(session, shop.owner_id)
    if session.get(Product, request.id) is None:
        product = Product(id=request.id, shop_id=shop.id, status=ProductStatus.DRAFT, variants=[])
    else:
        product = lock_shop_product(session, shop, request.id)
        if not evaluate_condition(session, product.id, CAN_DELETE):
            raise ProductInUseError("This product is already saved. Open it from Products to edit.")
    _save_product(session, shop, product, request)
    return product


def edit_product(
    session: Session, shop: Shop, product: Product, request: SaveProductRequest
) -> None:
    check_locked_fields(session, product, request)
    sold_out_variants = [
        variant
        for variant in product.variants
        if variant.is_archived or not get_available_stock(product, variant)
    ]
    _save_product(session, shop, product, request)
    for variant in product.active_variants:
        if variant in sold_out_variants and get_available_stock(product, variant):
            publish_event(session, VariantRestocked(variant_id=variant.id))


def delete_unused_product(session: Session, product: Product) -> None:
    if not evaluate_condition(session, product.id, CAN_DELETE):
        raise ProductInUseError
    session.delete(product)
    invalidate_product(session, product)


def _save_product(
    session: Session, shop: Shop, product: Product, request: SaveProductRequest
) -> None:
    check_product_fields(request)
    require_own_images(session, shop.owner_id, request.image_ids, "imageIds")
    replace_variants(session, product, request.variants)
    _copy_request_fields(product, request)
    set_product_status(session, product, request.status)
    session.add(product)
    session.flush()
    check_edition_size(session, product)


def _copy_request_fields(product: Product, request: SaveProductRequest) -> None:
    product.title = request.title
    product.description = request.description
    product.image_ids = request.image_ids
    product.price_minor = request.price_minor
    product.currency = request.currency
    product.tier = request.tier
    product.weight_grams = request.weight_grams
    product.is_sold_internationally = request.is_sold_internationally
    product.tariff_code = request.tariff_code
    product.origin_country = request.origin_country
    product.personalization_prompt = request.personalization_prompt
    product.release_at = request.release_at
    product.purchase_limit = request.purchase_limit
    product.edition_size = request.edition_size
    # An edit of only the variants would not trigger the column's `onupdate`.
    product.updated_at = get_current_time()
