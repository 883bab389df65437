"""SQL conditions for what fans can see and buy."""

from sqlalchemy import bindparam, exists

from fanfold.catalog.models import Product, ProductStatus, Variant
from fanfold.catalog.stock import AVAILABLE_STOCK
from fanfold.core.clock import get_current_time
from fanfold.shops.models import Shop

IS_PUBLISHED = Product.status == ProductStatus.PUBLISHED
# Needs a join with Shop.
IS_PUBLIC = IS_PUBLISHED & Shop.suspended_at.is_(None)
# The parameter calls `get_current_time` on each execution.
IS_RELEASED = Product.release_at.is_(None) | (
    Product.release_at <= bindparam("current_time", callable_=get_current_time)
)
HAS_STOCK = (
    exists()
    .where(Variant.product_id == Product.id, ~Variant.is_archived, AVAILABLE_STOCK > 0)
    .correlate(Product)
)
