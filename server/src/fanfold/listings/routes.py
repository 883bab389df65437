from http import HTTPStatus
from uuid import UUID

from flask import Blueprint
from sqlalchemy.orm import Session

from fanfold.catalog.models import ProductStatus
from fanfold.catalog.status import set_product_status
from fanfold.core.api import api_route
from fanfold.listings.editing import (
    add_product,
    delete_unused_product,
    edit_product,
    lock_shop_product,
)
from fanfold.listings.queries import fetch_creator_product, fetch_product_page
from fanfold.listings.schemas import (
    CreateProductRequest,
    CreatorProduct,
    CreatorProductPage,
    CreatorProductQuery,
    SaveProductRequest,
)
from fanfold.listings.variants import ProductConflictResponse
from fanfold.shops.access import require_own_shop

blueprint = Blueprint("listings", __name__)


@api_route(blueprint, "GET", "/products")
def list_own_products(session: Session, query: CreatorProductQuery) -> CreatorProductPage:
    """List the caller's products, newest first."""
    return fetch_product_page(session, require_own_shop(session), query)


@api_route(blueprint, "POST", "/products", status=HTTPStatus.CREATED)
def create_product(session: Session, json: CreateProductRequest) -> CreatorProduct:
    """Add a product to the caller's shop. A repeated `id` replaces it unless it is in use."""
    shop = require_own_shop(session)
    product = add_product(session, shop, json)
    return fetch_creator_product(session, shop, product.id)


@api_route(blueprint, "GET", "/products/<uuid:product_id>")
def get_own_product(session: Session, product_id: UUID) -> CreatorProduct:
    """Return one of the caller's products for the editor."""
    return fetch_creator_product(session, require_own_shop(session), product_id)


@api_route(
    blueprint,
    "PUT",
    "/products/<uuid:product_id>",
    error_schemas={HTTPStatus.CONFLICT: ProductConflictResponse},
)
def update_product(session: Session, product_id: UUID, json: SaveProductRequest) -> CreatorProduct:
    """Replace a product's fields, status and variants."""
    shop = require_own_shop(session)
    edit_product(session, shop, lock_shop_product(session, shop, product_id), json)
    return fetch_creator_product(session, shop, product_id)


@api_route(blueprint, "POST", "/products/<uuid:product_id>/archive")
def archive_product(session: Session, product_id: UUID) -> CreatorProduct:
    """Take a product off sale. Its orders are unaffected."""
    shop = require_own_shop(session)
    product = lock_shop_product(session, shop, product_id)
    set_product_status(session, product, ProductStatus.ARCHIVED)
    return fetch_creator_product(session, shop, product_id)


@api_route(blueprint, "POST", "/products/<uuid:product_id>/unarchive")
def unarchive_product(session: Session, product_id: UUID) -> CreatorProduct:
    """Turn an archived product into a draft. Any other product is unchanged."""
    shop = require_own_shop(session)
    product = lock_shop_product(session, shop, product_id)
    if product.status is ProductStatus.ARCHIVED:
        set_product_status(session, product, ProductStatus.DRAFT)
    return fetch_creator_product(session, shop, product_id)


@api_route(blueprint, "DELETE", "/products/<uuid:product_id>")
def delete_product(session: Session, product_id: UUID) -> None:
    """Delete a product that has no orders and no inbound shipments."""
    shop = require_own_shop(session)
    delete_unused_product(session, lock_shop_product(session, shop, product_id))
