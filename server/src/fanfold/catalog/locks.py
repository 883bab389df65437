from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.catalog.models import Product
from fanfold.core.database import select_for_update


def lock_products(session: Session, product_ids: Collection[UUID]) -> Sequence[Product]:
    return session.scalars(
        select_for_update(Product).where(Product.id.in_(product_ids)).order_by(Product.id)
    ).all()
