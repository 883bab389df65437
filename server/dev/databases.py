"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import DATABASE_URL, REDIS_URL
from fanfold.operations.database_commands import apply_migrations


def check_prerequisites() -> None:
    """Exit with one line if PostgreSQL or Redis is unreachable."""
    try:
        _connect_to_server().close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL at DATABASE_URL={make_url(DATABASE_URL)}: {cause}")
    try:
        redis.Redis.from_url(REDIS_URL).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis at REDIS_URL: {error}")


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and migrate it."""
    name = _get_database_name(database_url)
    with _connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    apply_migrations(database_url)


def drop_database(database_url: str) -> None:
    """Drop the database, and the Redis keys that have its name as their prefix."""
    name = _get_database_name(database_url)
    with _connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
    delete_redis_keys(name)


def delete_redis_keys(prefix: str) -> None:
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"{prefix}:*", count=1000):
            client.delete(key)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database, and drop it afterwards."""
    database_url = build_database_url(f"fanfold_test_{uuid4().hex[:12]}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        sys.exit("DATABASE_URL must end with a database name, such as /fanfold")
    return name


def build_database_url(name: str) -> str:
    return make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)


def _connect_to_server() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
