from datetime import timedelta
from functools import partial

import pytest

from fanfold.order_returns.tasks import reject_overdue_returns
from tests.support.background import run_in_transaction, run_task
from tests.support.concurrency import run_concurrently
from tests.support.payouts import get_available_minor
from tests.support.user_emails import read_user_emails


@pytest.mark.parametrize(("day_count", "expected_available_minor"), [(59, 0), (60, 4500)])
def test_open_return_holds_the_earnings_for_60_days(
    session, shop, order_return, time_machine, day_count, expected_available_minor
):
    time_machine.shift(timedelta(days=day_count))

    run_task(session, reject_overdue_returns)

    assert get_available_minor(session, shop) == expected_available_minor


def test_refunded_return_does_not_time_out(session, order_return, staff_client, time_machine):
    staff_client.post(f"/staff/returns/{order_return.id}/refund")
    time_machine.shift(timedelta(days=60))

    run_task(session, reject_overdue_returns)

    assert order_return.status == "refunded"


def test_concurrent_tasks_email_the_buyer_once(session, inbox, fan, order_return, time_machine):
    time_machine.shift(timedelta(days=60))
    tasks = [partial(run_in_transaction, reject_overdue_returns) for _ in range(2)]

    run_concurrently(session, tasks)

    assert len(read_user_emails(session, inbox, fan.id, "couldn't accept")) == 1


def test_withdrawal_receipt_states_the_timeout(session, inbox, fan, order_return):
    (email,) = read_user_emails(session, inbox, fan.id, "your withdrawal")

    assert "within 60 days" in email.text
