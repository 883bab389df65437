"""Runs operations that move money in random order, and verifies the ledger after each."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from fanfold.catalog.models import Tier
from fanfold.checkout.settlement import fail_payment, record_collection, reverse_payment
from fanfold.core.database import get_engine
from fanfold.core.errors import ConflictError
from fanfold.core.money import Currency
from fanfold.ledger.balances import get_balances
from fanfold.ledger.models import LedgerEntry, LedgerEntryType
from fanfold.order_returns.models import OrderReturn, OrderReturnStatus
from fanfold.order_returns.processing import refund_return, reject_return
from fanfold.order_returns.queries import lock_return
from fanfold.order_returns.withdrawal import withdraw_items
from fanfold.orders.cancellation import cancel_and_refund_order
from fanfold.orders.carriers import Carrier
from fanfold.orders.locks import lock_order
from fanfold.orders.models import CancellationSource, Order, OrderStatus
from fanfold.orders.shipping import mark_order_delivered, mark_order_shipped
from fanfold.payouts.models import Payout
from fanfold.payouts.service import create_payout, mark_payout_failed
from fanfold.reports.ledger_verification import verify_ledger
from tests.factories.catalog import create_variant
from tests.factories.discounts import create_discount_code
from tests.factories.orders import TRACKING_NUMBER
from tests.factories.payouts import (
    build_paypal_destination,
    create_cleared_order,
    set_payout_account,
)
from tests.factories.shops import create_shop
from tests.factories.users import create_user
from tests.support.accounting import disable_email_and_pdf_handlers
from tests.support.api_client import create_client
from tests.support.background import run_outbox
from tests.support.checkout import build_line, start_payment
from tests.support.database import delete_all_rows

# The prices divide evenly by no rate, discount or fee, so that every calculation rounds.
PRODUCTS = [
    {"tier": Tier.BASIC, "currency": Currency.EUR, "price_minor": 1999},
    {"tier": Tier.BASIC, "currency": Currency.EUR, "price_minor": 307},
    {"tier": Tier.PREMIUM, "currency": Currency.EUR, "price_minor": 3343},
    {"tier": Tier.PREMIUM, "currency": Currency.JPY, "price_minor": 2477},
]
CHECKOUTS = st.fixed_dictionaries(
    {
        "quantity_by_index": st.dictionaries(
            st.integers(0, len(PRODUCTS) - 1), st.integers(1, 3), min_size=1
        ),
        "currency": st.sampled_from(["EUR", "USD", "JPY"]),
        "discount_code": st.sampled_from([None, "TOUR13"]),
    }
)
INDEXES = st.sampled_from(range(12))
RESOLUTIONS = [OrderReturnStatus.REFUNDED, OrderReturnStatus.REJECTED]


class LedgerStateMachine(RuleBasedStateMachine):
    """A rule picks a record in any state. A refused operation raises ConflictError."""

    def __init__(self, session, time_machine, entry_types):
        super().__init__()
        self.session = session
        self.time_machine = time_machine
        self.entry_types = entry_types
        time_machine.move_to(datetime(2027, 12, 1, tzinfo=UTC), tick=False)
        self.shop = create_shop(session)
        self.variants = [
            create_variant(session, self.shop, stock=500, fulfillment_stock=500, **product)
            for product in PRODUCTS
        ]
        create_discount_code(session, self.shop, code="TOUR13", percent=13)
        set_payout_account(session, self.shop, build_paypal_destination())

    @initialize(checkout=CHECKOUTS)
    def create_history(self, checkout):
        """Start with a payout and a returnable order, which few random sequences reach."""
        create_cleared_order(self.session, self.shop)
        create_payout(self.session, self.shop, Currency.EUR)
        self.place_order(checkout, step_count=3)

    @rule(checkout=CHECKOUTS, step_count=st.integers(0, 3))
    def place_order(self, checkout, step_count):
        lines = [
            build_line(self.variants[index], quantity)
            for index, quantity in checkout["quantity_by_index"].items()
        ]
        client = create_client(self.session, create_user(self.session).id)
        start_payment(
            client, *lines, currency=checkout["currency"], discountCode=checkout["discount_code"]
        )
        self.advance_order(index=0, step_count=step_count)

    @rule(index=INDEXES, step_count=st.integers(1, 3))
    def advance_order(self, index, step_count):
        """Collect, ship and deliver. The collection can also be late or repeated."""
        for _ in range(step_count):
            order = self.get_order_from_end(index)
            if order.status is OrderStatus.PAID:
                mark_order_shipped(self.session, order, Carrier.DHL, TRACKING_NUMBER)
            elif order.status is OrderStatus.SHIPPED:
                mark_order_delivered(self.session, order)
            else:
                record_collection(self.session, order.payment_id)

    @rule(index=INDEXES)
    def decline_payment(self, index):
        fail_payment(self.session, self.get_order_from_end(index).payment_id, "Declined")

    @rule(index=INDEXES)
    def charge_back_payment(self, index):
        reverse_payment(self.session, self.get_order_from_end(index).payment_id, "Chargeback")

    @rule(index=INDEXES)
    def cancel_order(self, index):
        with suppress(ConflictError):
            cancel_and_refund_order(
                self.session, self.get_order_from_end(index), CancellationSource.BUYER
            )

    @rule(
        index=INDEXES,
        item_index=st.none() | INDEXES,
        resolution=st.sampled_from([*RESOLUTIONS, None]),
    )
    def request_return(self, index, item_index, resolution):
        """Return one unit or, if `item_index` is None, the whole order."""
        order = self.get_order_from_end(index)
        quantity_by_item_id = order.quantity_by_item_id
        if item_index is not None:
            quantity_by_item_id = {get_element_from_end(order.items, item_index).id: 1}
        # Distinct creation times keep the order of `list_returns` reproducible.
        self.time_machine.shift(timedelta(seconds=1))
        with suppress(ConflictError):
            withdraw_items(self.session, order, quantity_by_item_id)
        if resolution is not None and self.list_returns():
            self.resolve_return(index=0, resolution=resolution)

    @precondition(lambda self: self.list_returns())
    @rule(index=INDEXES, resolution=st.sampled_from(RESOLUTIONS))
    def resolve_return(self, index, resolution):
        order_return = lock_return(
            self.session, get_element_from_end(self.list_returns(), index).id
        )
        with suppress(ConflictError):
            if resolution is OrderReturnStatus.REFUNDED:
                refund_return(self.session, order_return)
            else:
                reject_return(self.session, order_return, "Worn")

    @rule(
        currency=st.sampled_from([Currency.EUR, Currency.JPY]),
        delay_days=st.sampled_from([15, 5]),
    )
    def request_payout(self, currency, delay_days):
        self.time_machine.shift(timedelta(days=delay_days))
        with suppress(ConflictError):
            create_payout(self.session, self.shop, currency)
            balances = get_balances(self.session, self.shop.id)
            assert min(balance.available_minor for balance in balances) == 0

    @precondition(lambda self: self.list_payouts())
    @rule(index=INDEXES)
    def fail_payout(self, index):
        mark_payout_failed(
            self.session, get_element_from_end(self.list_payouts(), index).id, "Returned"
        )

    @invariant()
    def check_ledger(self):
        run_outbox(self.session)
        assert verify_ledger(self.session, invoice_grace_period=timedelta(0)) == []

    def teardown(self):
        self.session.rollback()
        self.entry_types.update(self.session.scalars(select(LedgerEntry.type)))
        self.session.close()
        delete_all_rows(get_engine())

    def get_order_from_end(self, index):
        order_ids = self.session.scalars(select(Order.id).order_by(Order.number)).all()
        return lock_order(self.session, get_element_from_end(order_ids, index))

    def list_returns(self):
        return self.session.scalars(select(OrderReturn).order_by(OrderReturn.created_at)).all()

    def list_payouts(self):
        return self.session.scalars(select(Payout).order_by(Payout.number)).all()


def get_element_from_end(elements, index):
    """Count from the end, so that index 0 is the newest record."""
    return elements[-1 - index % len(elements)]


def test_ledger_is_consistent_after_any_sequence_of_operations(session, time_machine, monkeypatch):
    disable_email_and_pdf_handlers(monkeypatch)
    entry_types = set()

    @seed(2027)
    def create_machine():
        return LedgerStateMachine(session, time_machine, entry_types)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=12,
            stateful_step_count=25,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )

    # A seed whose sequences never write a type of entry would verify nothing about it.
    assert entry_types == set(LedgerEntryType)
