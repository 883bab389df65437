"""Changes of a product's status. The caller holds the product's lock."""

from sqlalchemy.orm import Session

from fanfold.catalog.events import ProductPublished
from fanfold.catalog.models import Product, ProductStatus
from fanfold.core.errors import ConflictError
from fanfold.core.live_updates import get_shop_room, invalidate_resources
from fanfold.core.outbox import publish_event


class ProductTakenDownError(ConflictError):
    code = "product_taken_down"

    def __init__(self, reason: str) -> None:
        super().__init__(f"Fanfold took this product down, so it can't be published: {reason}")


def set_product_status(session: Session, product: Product, status: ProductStatus) -> None:
    if status is ProductStatus.PUBLISHED and product.status is not ProductStatus.PUBLISHED:
        if product.takedown_reason is not None:
            raise ProductTakenDownError(product.takedown_reason)
        publish_event(session, ProductPublished(product_id=product.id))
    product.status = status
    invalidate_product(session, product)


def take_down_product(session: Session, product: Product, reason: str) -> None:
    """Archive the product and prevent its creator from publishing it again."""
    product.takedown_reason = reason
    set_product_status(session, product, ProductStatus.ARCHIVED)


def invalidate_product(session: Session, product: Product) -> None:
    invalidate_resources(session, [get_shop_room(product.shop_id)], ["products", "stats"])
