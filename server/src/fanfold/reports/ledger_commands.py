import click
from flask.cli import AppGroup

from fanfold.core.database import create_session
from fanfold.reports.ledger_verification import verify_ledger

commands = AppGroup("ledger", help="Check the accounting records.")


@commands.command("verify")
def print_ledger_differences() -> None:
    """Compare ledger, payments, refunds, payouts and invoices. Exit with 1 on a difference."""
    with create_session() as session:
        differences = verify_ledger(session)
    for difference in differences:
        expected, actual = _format_value(difference.expected), _format_value(difference.actual)
        click.echo(
            f"{difference.check_name}: {difference.subject}: expected {expected}, found {actual}"
        )
    if differences:
        raise click.ClickException(f"differences found: {len(differences)}")
    click.echo("No differences.")


def _format_value(value: int | None) -> str:
    return "no record" if value is None else str(value)
