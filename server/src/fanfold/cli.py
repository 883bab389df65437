"""Entry point of the `fanfold` command."""

from flask import Flask
from flask.cli import FlaskGroup

from fanfold.app import create_app
from fanfold.core.request_logging import configure_logging
from fanfold.integrations.services import create_services
from fanfold.settings import load_settings


def load_app() -> Flask:
    configure_logging()
    settings = load_settings()
    return create_app(settings, create_services(settings))


main = FlaskGroup(
    name="fanfold",
    help="Operate a Fanfold server.",
    create_app=load_app,
    add_default_commands=False,
    add_version_option=False,
    load_dotenv=False,
)
