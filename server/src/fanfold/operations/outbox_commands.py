import click
from flask.cli import AppGroup
from sqlalchemy import func, select, update

from fanfold.core.background import trigger_task
from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.core.outbox import OutboxMessage, process_outbox

ROW_FORMAT = "{:>8}  {:<8}  {:>8}  {:<16}  {:<40}  {}"
POSITIVE_BIGINT = click.IntRange(1, 2**63 - 1)

commands = AppGroup("outbox", help="Inspect and retry background jobs.")


@commands.command("list")
@click.option("--all", "includes_pending", is_flag=True, help="Include jobs without an error.")
@click.option("--limit", type=click.IntRange(1, 100_000), default=100, show_default=True)
def list_messages(includes_pending: bool, limit: int) -> None:
    """List the jobs whose last attempt raised an error, oldest first."""
    # The payload is not selected, because it holds personal data.
    statement = select(
        OutboxMessage.id,
        OutboxMessage.handler_name,
        OutboxMessage.attempt_count,
        OutboxMessage.last_error,
        OutboxMessage.failed_at,
        OutboxMessage.created_at,
        func.count().over().label("total_count"),
    )
    if not includes_pending:
        statement = statement.where(OutboxMessage.last_error.is_not(None))
    with create_session() as session:
        rows = session.execute(statement.order_by(OutboxMessage.id).limit(limit)).all()
    if not rows:
        click.echo("No jobs." if includes_pending else "No jobs with errors.")
        return

    click.echo(ROW_FORMAT.format("ID", "STATUS", "ATTEMPTS", "CREATED (UTC)", "HANDLER", "ERROR"))
    for row in rows:
        active_status = "retrying" if row.last_error else "pending"
        click.echo(
            ROW_FORMAT.format(
                row.id,
                "failed" if row.failed_at else active_status,
                row.attempt_count,
                f"{row.created_at:%Y-%m-%d %H:%M}",
                row.handler_name,
                row.last_error or "-",
            )
        )
    click.echo(f"Listed {len(rows)} of {rows[0].total_count}.")


@commands.command("retry")
@click.argument("message_ids", metavar="[ID]...", type=POSITIVE_BIGINT, nargs=-1)
@click.option("--all", "retries_all", is_flag=True, help="Retry every job with an error.")
def retry_messages(message_ids: tuple[int, ...], retries_all: bool) -> None:
    """Run jobs with an error again now, and reset their attempt count."""
    if bool(message_ids) == retries_all:
        raise click.UsageError("pass either job IDs or --all")
    statement = (
        update(OutboxMessage)
        .where(OutboxMessage.last_error.is_not(None))
        .values(due_at=get_current_time(), attempt_count=0, last_error=None, failed_at=None)
        .returning(OutboxMessage.id)
    )
    if message_ids:
        statement = statement.where(OutboxMessage.id.in_(message_ids))
    with create_session() as session, session.begin():
        queued_ids = set(session.scalars(statement))
        if unknown_ids := sorted(set(message_ids) - queued_ids):
            raise click.ClickException(
                f"no job with an error has an ID in {unknown_ids}; nothing was retried"
            )
    trigger_task(process_outbox)
    click.echo(f"Jobs queued: {len(queued_ids)}")
