"""Entry point of the `fanfold` command."""

from flask.cli import FlaskGroup

from fanfold.app import load_app

main = FlaskGroup(
    name="fanfold",
    help="Operate a Fanfold server.",
    create_app=load_app,
    add_default_commands=False,
    add_version_option=False,
    load_dotenv=False,
)
