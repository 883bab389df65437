from contextlib import redirect_stdout
from io import StringIO

import click

from dev.mail_inbox import MailInbox
from dev.seed.history.creator_activity import create_creator_scenarios
from dev.seed.history.fan_activity import create_fan_scenarios
from dev.seed.history.sales import create_sales_scenarios
from dev.seed.history.simulation import run_scenarios


def seed_history(inbox: MailInbox) -> None:
    click.echo("Seeding 90 days of orders. This takes up to a minute, once.")
    scenarios = [
        *create_sales_scenarios(),
        *create_fan_scenarios(),
        *create_creator_scenarios(inbox),
    ]
    # Hundreds of request logs and email notices would hide the startup message.
    with redirect_stdout(StringIO()):
        run_scenarios(scenarios)
