from uuid import UUID

from sqlalchemy.orm import Session

from fanfold.ledger.models import EarningsHold, LedgerEntryType
from fanfold.ledger.service import add_ledger_entry, sum_order_entries
from fanfold.orders.models import Order, OrderRefund


def credit_sale(session: Session, order: Order) -> None:
    _add_order_entry(session, order, LedgerEntryType.SALE, order.id, order.earnings_minor)
    session.add(EarningsHold(order_id=order.id, shop_id=order.shop_id))


def debit_refund(session: Session, order: Order, refund: OrderRefund) -> None:
    _add_order_entry(session, order, LedgerEntryType.REFUND, refund.id, -refund.earnings_minor)


def debit_reversal(session: Session, order: Order) -> None:
    remaining_minor = sum_order_entries(session, order.id)
    _add_order_entry(session, order, LedgerEntryType.REVERSAL, order.id, -remaining_minor)


def _add_order_entry(
    session: Session, order: Order, entry_type: LedgerEntryType, source_id: UUID, amount_minor: int
) -> None:
    add_ledger_entry(
        session,
        shop_id=order.shop_id,
        entry_type=entry_type,
        source_id=source_id,
        order_id=order.id,
        currency=order.listing_currency,
        amount_minor=amount_minor,
    )
