import alembic.command
from alembic.config import Config
from flask.cli import AppGroup

from fanfold.settings import get_settings

commands = AppGroup("db", help="Manage the database schema.")


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "fanfold:migrations")
    return config


def apply_migrations(database_url: str) -> None:
    alembic.command.upgrade(create_alembic_config(database_url), "head")


@commands.command("upgrade")
def upgrade_database() -> None:
    """Apply the pending migrations."""
    apply_migrations(get_settings().database_url)
