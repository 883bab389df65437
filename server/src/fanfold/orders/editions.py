"""Numbers the paid units of limited editions."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from fanfold.catalog.locks import lock_products
from fanfold.orders.models import EditionNumber, Order


def assign_edition_numbers(session: Session, orders: Iterable[Order]) -> None:
    items = [item for order in orders for item in order.items if item.edition_size is not None]
    if not items:
        return
    # Without the lock, concurrent payments would select the same free numbers.
    lock_products(session, {item.product_id for item in items})
    for item in items:
        session.add_all(
            EditionNumber(product_id=item.product_id, number=number, order_item_id=item.id)
            for number in _find_lowest_free_numbers(session, item.product_id, item.quantity)
        )


def release_edition_numbers(session: Session, order: Order) -> None:
    item_ids = [item.id for item in order.items]
    session.execute(delete(EditionNumber).where(EditionNumber.order_item_id.in_(item_ids)))


def _find_lowest_free_numbers(session: Session, product_id: UUID, quantity: int) -> Sequence[int]:
    is_of_product = EditionNumber.product_id == product_id
    assigned_count = select(func.count()).where(is_of_product).scalar_subquery()
    # This range contains at least `quantity` free numbers.
    candidates = select(func.generate_series(1, assigned_count + quantity).label("number"))
    assigned = select(EditionNumber.number).where(is_of_product)
    return session.scalars(candidates.except_(assigned).order_by("number").limit(quantity)).all()
