from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.database import create_session, select_for_update
from fanfold.core.money import format_money
from fanfold.core.outbox import publish_event
from fanfold.payments.events import RefundRequested
from fanfold.payments.models import Payment, Refund, RefundStatus

commands = AppGroup("refunds", help="Follow up refunds that buyers are still owed.")


@commands.command("list")
def list_open_refunds() -> None:
    """List the refunds that are pending or have failed, oldest first."""
    with create_session() as session:
        rows = session.execute(
            select(Refund, Payment)
            .join(Payment)
            .where(Refund.status.in_([RefundStatus.PENDING, RefundStatus.FAILED]))
            .order_by(Refund.created_at)
        ).all()
    for refund, payment in rows:
        amount = format_money(refund.amount_minor, payment.currency)
        columns = [refund.id, refund.created_at.date(), payment.method, amount, refund.status]
        click.echo("\t".join(map(str, [*columns, refund.failure_reason or ""])))
    if not rows:
        click.echo("No refund is pending or has failed.")


@commands.command("retry")
@click.argument("refund_id", type=click.UUID)
def retry_refund(refund_id: UUID) -> None:
    """Send a failed refund again."""
    with create_session() as session, session.begin():
        _clear_refund_failure(session, refund_id, RefundStatus.PENDING)
        publish_event(session, RefundRequested(refund_id=refund_id))
    click.echo(f"Refund {refund_id} is queued.")


@commands.command("complete")
@click.argument("refund_id", type=click.UUID)
def complete_refund(refund_id: UUID) -> None:
    """Record that the buyer received the amount of a failed refund in another way."""
    with create_session() as session, session.begin():
        _clear_refund_failure(session, refund_id, RefundStatus.COMPLETED)
    click.echo(f"Refund {refund_id} is completed.")


def _clear_refund_failure(session: Session, refund_id: UUID, status: RefundStatus) -> None:
    refund = session.scalar(
        select_for_update(Refund).filter_by(id=refund_id, status=RefundStatus.FAILED)
    )
    if refund is None:
        raise click.ClickException(f"{refund_id} is not a failed refund")
    refund.status = status
    refund.retry_count += 1
    refund.paypal_refund_id = None
    refund.failure_reason = None
