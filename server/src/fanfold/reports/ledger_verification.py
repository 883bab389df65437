from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import text
from sqlalchemy.orm import Session

from fanfold.core.clock import get_current_time
from fanfold.reports.ledger_checks import QUERY_BY_CHECK_NAME

INVOICE_GRACE_PERIOD = timedelta(minutes=15)
DIFFERENCES_TEMPLATE = """
    SELECT subject, expected::bigint, actual::bigint
    FROM ({query}) AS comparisons (subject, expected, actual)
    WHERE expected IS DISTINCT FROM actual
    ORDER BY subject
"""


@dataclass(frozen=True)
class Difference:
    check_name: str
    subject: str
    # An amount in minor units, or a count. None means no record.
    expected: int | None
    actual: int | None


def verify_ledger(
    session: Session, invoice_grace_period: timedelta = INVOICE_GRACE_PERIOD
) -> list[Difference]:
    """Compare ledger, payments, refunds, payouts and invoices, and return what differs."""
    parameters = {"invoice_cutoff": get_current_time() - invoice_grace_period}
    return [
        Difference(check_name, row.subject, row.expected, row.actual)
        for check_name, query in QUERY_BY_CHECK_NAME.items()
        for row in session.execute(text(DIFFERENCES_TEMPLATE.format(query=query)), parameters)
    ]
