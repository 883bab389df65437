from uuid import uuid4

from sqlalchemy import select

from fanfold.core.database import create_session
from fanfold.core.money import Currency
from fanfold.ledger.balances import get_balances
from fanfold.ledger.checkpoint_tasks import advance_ledger_checkpoints
from fanfold.ledger.models import LedgerCheckpoint, LedgerEntryType
from fanfold.ledger.service import add_ledger_entry
from tests.factories.shops import create_shop
from tests.support.background import run_task
from tests.support.concurrency import run_concurrently


def insert_entry(session, shop, amount_minor, currency=Currency.EUR):
    add_ledger_entry(
        session,
        shop_id=shop.id,
        entry_type=LedgerEntryType.PAYOUT_FAILURE,
        source_id=uuid4(),
        currency=currency,
        amount_minor=amount_minor,
    )
    session.flush()


def advance_checkpoints():
    with create_session() as task_session:
        run_task(task_session, advance_ledger_checkpoints)


def get_available_amounts(session, shop):
    return {balance.currency: balance.available_minor for balance in get_balances(session, shop.id)}


def test_each_run_adds_only_new_entries(session, shop):
    for amount_minor in (1000, 200):
        insert_entry(session, shop, amount_minor)
        run_task(session, advance_ledger_checkpoints)

    assert session.scalars(select(LedgerCheckpoint.amount_minor)).all() == [1200]


def test_balance_is_the_checkpoint_plus_later_entries(session, shop):
    insert_entry(session, shop, 1000)
    insert_entry(session, shop, 70, Currency.USD)
    run_task(session, advance_ledger_checkpoints)

    insert_entry(session, shop, -300)
    insert_entry(session, shop, 5, Currency.JPY)

    assert get_available_amounts(session, shop) == {"EUR": 700, "JPY": 5, "USD": 70}


def test_balance_ignores_checkpoints_of_other_shops(session, shop):
    insert_entry(session, create_shop(session), 1000)
    run_task(session, advance_ledger_checkpoints)

    assert get_available_amounts(session, shop) == {}


def test_entry_that_commits_after_a_higher_id_is_counted(session, shop):
    with create_session() as slow_session:
        insert_entry(slow_session, shop, 1000)
        insert_entry(session, shop, 200)
        run_task(session, advance_ledger_checkpoints)
        slow_session.commit()

    run_task(session, advance_ledger_checkpoints)

    assert get_available_amounts(session, shop) == {"EUR": 1200}


def test_concurrent_runs_count_each_entry_once(session, shop):
    insert_entry(session, shop, 1000)

    run_concurrently(session, [advance_checkpoints] * 4)

    assert get_available_amounts(session, shop) == {"EUR": 1000}
