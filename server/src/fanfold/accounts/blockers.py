"""Open obligations that need an account's address or payout details."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.orm import Session

from fanfold.accounts.schemas import DeletionBlocker, DeletionBlockerCode
from fanfold.catalog.models import Product, Variant
from fanfold.fulfillment.warehouse_stock import USES_WAREHOUSE
from fanfold.ledger.balances import select_totals
from fanfold.order_returns.models import IS_RETURN_REQUESTED, OrderReturn
from fanfold.orders.models import Order, OrderStatus
from fanfold.payments.models import Payment, Refund, RefundStatus
from fanfold.payouts.models import Payout, PayoutStatus
from fanfold.shops.models import Shop

MESSAGE_BY_CODE = {
    DeletionBlockerCode.OPEN_PURCHASE: "You have an order that hasn't arrived yet.",
    DeletionBlockerCode.PENDING_REFUND: "You have a return or refund that isn't finished yet.",
    DeletionBlockerCode.OPEN_SALE: "Your shop has orders that haven't been delivered yet.",
    DeletionBlockerCode.OPEN_RETURN: "Your shop has a return that isn't finished yet.",
    DeletionBlockerCode.BALANCE: "Your shop still has earnings. Pay them out first.",
    DeletionBlockerCode.NEGATIVE_BALANCE: "Your shop's balance is negative. Contact support.",
    DeletionBlockerCode.PENDING_PAYOUT: "A payout is still on its way to you.",
    DeletionBlockerCode.WAREHOUSE_STOCK: (
        "You have stock at our warehouse or on its way there. Sell it first, or contact support."
    ),
}
IN_PROGRESS_STATUSES = [OrderStatus.PENDING_PAYMENT, OrderStatus.PAID, OrderStatus.SHIPPED]

ConditionByCode = dict[DeletionBlockerCode, ColumnElement[bool]]


def find_deletion_blockers(session: Session, user_id: UUID) -> list[DeletionBlocker]:
    condition_by_code = _build_buyer_conditions(user_id)
    if shop_id := session.scalar(select(Shop.id).filter_by(owner_id=user_id)):
        condition_by_code |= _build_shop_conditions(shop_id)
    # One statement reads one snapshot, so a balance that is becoming a payout is seen as either.
    results = session.execute(select(*condition_by_code.values())).one()
    return [
        DeletionBlocker(code=code, message=MESSAGE_BY_CODE[code])
        for code, is_blocking in zip(condition_by_code, results, strict=True)
        if is_blocking
    ]


def _build_buyer_conditions(user_id: UUID) -> ConditionByCode:
    is_purchase = Order.buyer_id == user_id
    has_open_purchase = exists().where(is_purchase, Order.status.in_(IN_PROGRESS_STATUSES))
    has_open_return = exists().where(
        OrderReturn.order_id == Order.id, is_purchase, IS_RETURN_REQUESTED
    )
    has_unpaid_refund = exists().where(
        Refund.payment_id == Payment.id,
        Payment.buyer_id == user_id,
        Refund.status != RefundStatus.COMPLETED,
    )
    return {
        DeletionBlockerCode.OPEN_PURCHASE: has_open_purchase,
        DeletionBlockerCode.PENDING_REFUND: has_open_return | has_unpaid_refund,
    }


def _build_shop_conditions(shop_id: UUID) -> ConditionByCode:
    has_sale = exists().where(Order.shop_id == shop_id)
    # One index lookup for each status. With IN, PostgreSQL may filter all of the shop's orders.
    has_open_sale = or_(
        *(has_sale.where(Order.status == status) for status in IN_PROGRESS_STATUSES)
    )
    is_return_open = IS_RETURN_REQUESTED | OrderReturn.is_awaiting_forwarding
    # As a join, PostgreSQL may look for a return for each of the shop's orders.
    return_shop_id = select(Order.shop_id).where(Order.id == OrderReturn.order_id).scalar_subquery()
    total_minor = select_totals(shop_id).c.total_minor
    pending_payouts = select(Payout.id).filter_by(shop_id=shop_id, status=PayoutStatus.PENDING)
    has_warehouse_stock = exists().where(
        Variant.product_id == Product.id, Product.shop_id == shop_id, USES_WAREHOUSE
    )
    return {
        DeletionBlockerCode.OPEN_SALE: has_open_sale,
        DeletionBlockerCode.OPEN_RETURN: exists().where(is_return_open, return_shop_id == shop_id),
        DeletionBlockerCode.BALANCE: exists().where(total_minor > 0),
        DeletionBlockerCode.NEGATIVE_BALANCE: exists().where(total_minor < 0),
        DeletionBlockerCode.PENDING_PAYOUT: pending_payouts.exists(),
        DeletionBlockerCode.WAREHOUSE_STOCK: has_warehouse_stock,
    }
