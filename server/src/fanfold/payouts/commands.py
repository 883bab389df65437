from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from fanfold.core.database import create_session, select_for_update
from fanfold.core.money import format_money
from fanfold.payouts.models import Payout, PayoutMethod, PayoutStatus
from fanfold.payouts.paypal_tasks import DEFAULT_FAILURE_REASON
from fanfold.payouts.service import mark_payout_failed, mark_payout_paid

commands = AppGroup("payouts", help="Manage creators' payouts.")


@commands.command("pending")
def list_pending_payouts() -> None:
    """List the payouts that are neither paid nor failed, oldest first."""
    statement = select(Payout).where(Payout.status == PayoutStatus.PENDING).order_by(Payout.number)
    with create_session() as session:
        for payout in session.scalars(statement):
            amount = format_money(payout.amount_minor, payout.currency)
            click.echo(f"{payout.id}  {payout.created_at:%Y-%m-%d}  {payout.method}  {amount}")


@commands.command("resolve")
@click.argument("payout_id", type=click.UUID)
@click.argument("result", type=click.Choice(["paid", "failed"]))
def resolve_payout(payout_id: UUID, result: str) -> None:
    """Record the result of a PayPal payout whose request PayPal never acknowledged."""
    with create_session() as session, session.begin():
        payout = session.scalar(
            select_for_update(Payout).where(
                Payout.id == payout_id,
                Payout.status == PayoutStatus.PENDING,
                Payout.method == PayoutMethod.PAYPAL,
                Payout.paypal_batch_id.is_(None),
            )
        )
        if payout is None:
            raise click.ClickException(f"{payout_id} is not an unacknowledged PayPal payout")
        if result == "paid":
            mark_payout_paid(session, payout.id)
        else:
            mark_payout_failed(session, payout.id, DEFAULT_FAILURE_REASON)
    click.echo(f"Payout {payout.number} is {payout.status}.")
