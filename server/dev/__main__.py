"""Starts the API, the worker, the scheduler and the local stand-ins: `python -m dev`."""

import json
import signal
import subprocess
import sys
import tempfile
import time
from contextlib import ExitStack
from functools import partial
from pathlib import Path

import click

from dev.databases import (
    check_prerequisites,
    create_temporary_database,
    drop_database,
    prepare_database,
)
from dev.environment import DATABASE_URL, LocalEnvironment
from dev.fake_bank import run_fake_bank
from dev.fake_paypal.server import FakePayPalServer
from dev.local_servers import LOOPBACK_HOST, find_free_port, serve_in_thread
from dev.mail_inbox import MailInbox, ReceivedEmail
from dev.processes import run_python_module, wait_until_ready
from dev.seed.history.run import seed_history
from dev.seed.run import is_seed_incomplete, seed_empty_database
from dev.tools import create_tools_app
from fanfold.app import create_app
from fanfold.core.database import create_session
from fanfold.integrations.services import create_services


@click.command()
@click.option("--host", envvar="DEV_HOST", default=LOOPBACK_HOST, help="Address that phones use.")
@click.option("--port", envvar="DEV_PORT", default=8000, help="First of four consecutive ports.")
@click.option("--reset", "should_reset", is_flag=True, help="Drop the database first.")
@click.option("--temporary", "is_temporary", is_flag=True, help="Use a new database, free ports.")
@click.option("--seed/--no-seed", "should_seed", default=True, help="Seed an empty database.")
def main(host: str, port: int, should_reset: bool, is_temporary: bool, should_seed: bool) -> None:
    check_prerequisites()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, handle_exit_signal)
    ports = [find_free_port() if is_temporary else port + index for index in range(4)]
    api_port, paypal_port, tools_port, smtp_port = ports
    api_url = f"http://{host}:{api_port}"

    with ExitStack() as stack:
        database_url, data_directory = prepare_storage(stack, is_temporary, should_reset)
        inbox = MailInbox(smtp_port, on_email=print_email)
        stack.enter_context(inbox.serve_smtp())
        paypal = FakePayPalServer()
        paypal_url = stack.enter_context(serve_in_thread(paypal.app, host=host, port=paypal_port))
        environment = LocalEnvironment(
            database_url=database_url,
            public_url=api_url,
            paypal_url=paypal_url,
            smtp_port=smtp_port,
            data_directory=data_directory,
            rate_table_directory=Path(__file__).parent / "rate_tables",
        )
        settings = environment.build_settings()
        app = create_app(settings, create_services(settings))
        tools_app = create_tools_app(app, inbox)
        tools_url = stack.enter_context(serve_in_thread(tools_app, port=tools_port))
        if should_seed:
            with app.app_context(), create_session() as session:
                seed_empty_database(session, partial(seed_history, inbox))
        if settings.sepa:
            stack.enter_context(run_fake_bank(app, settings.sepa, data_directory / "bank"))

        processes = start_processes(stack, environment, host, api_port)
        wait_until_ready(api_url, *processes)
        paypal.webhooks.url = f"{api_url}/webhooks/paypal"
        urls = {"apiUrl": api_url, "inboxUrl": tools_url, "paypalUrl": paypal_url}
        click.echo(f"Fanfold is ready: {json.dumps(urls)}")
        if not is_temporary:
            click.echo("Open the app's preview at http://127.0.0.1:8082")
        while all(process.poll() is None for process in processes):
            time.sleep(1)
        sys.exit("A server process exited.")


def handle_exit_signal(_signal_number: int, _frame: object) -> None:
    """Exit, and ignore the further signals that would interrupt the cleanup."""
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def prepare_storage(stack: ExitStack, is_temporary: bool, should_reset: bool) -> tuple[str, Path]:
    """Return the URL of a migrated database and the directory for its files."""
    if is_temporary:
        data_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        return stack.enter_context(create_temporary_database()), data_directory
    if should_reset:
        drop_database(DATABASE_URL)
    prepare_database(DATABASE_URL)
    if is_seed_incomplete(DATABASE_URL):
        click.echo("The previous seed was interrupted. Recreating the database.")
        drop_database(DATABASE_URL)
        prepare_database(DATABASE_URL)
    return DATABASE_URL, LocalEnvironment.data_directory


def start_processes(
    stack: ExitStack, environment: LocalEnvironment, host: str, api_port: int
) -> list[subprocess.Popen[bytes]]:
    is_development_database = environment.database_url == DATABASE_URL
    reload_option = "--reload" if is_development_database else "--no-reload"
    commands = [
        f"flask --app dev.wsgi run --host {host} --port {api_port} {reload_option}",
        "celery --quiet --app fanfold.worker worker --pool threads --concurrency 4"
        " --without-mingle --without-gossip --beat --scheduler celery.beat:Scheduler",
    ]
    variables = environment.build_variables()
    return [
        stack.enter_context(run_python_module(command.split(), variables)) for command in commands
    ]


def print_email(email: ReceivedEmail) -> None:
    click.echo(f"Email to {email.recipient}: {email.subject}")


main()
