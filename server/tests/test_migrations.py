import alembic.command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from fanfold.core.database import Base, create_database_engine
from fanfold.operations.database_commands import create_alembic_config
from fanfold.settings import get_settings


def test_migrations_have_one_head(session):
    config = create_alembic_config(get_settings().database_url)

    assert len(ScriptDirectory.from_config(config).get_heads()) == 1


def test_migrated_schema_matches_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        alembic.command.downgrade(create_alembic_config(database_url), "base")

        assert inspect(create_database_engine(database_url)).get_table_names() == [
            "alembic_version"
        ]
