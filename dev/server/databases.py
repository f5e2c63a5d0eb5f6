"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from lunula.database import CONNECT_TIMEOUT_SECONDS, create_database_engine, migrate_database

DEFAULT_DATABASE_URL = "postgresql:///lunula_dev"


class DatabaseSetupError(Exception):
    """Its message is one line that says what to start or set."""


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        _open_connection(database_url).close()
    except psycopg.OperationalError:
        _create_database(database_url)
    engine = create_database_engine(database_url)
    migrate_database(engine)
    engine.dispose()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database on the server that DATABASE_URL names."""
    database_name = f"lunula_tmp_{uuid4().hex[:12]}"
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    database_url = server_url.set(database=database_name).render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with _open_connection(database_url, "postgres") as connection:
            # DROP DATABASE WITH (FORCE) fails for an ordinary role while autovacuum is connected.
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [database_name],
            )
            connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))


def _create_database(database_url: str) -> None:
    database_name = make_url(database_url).database or ""
    try:
        with _open_connection(database_url, "postgres") as connection:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    except psycopg.errors.InsufficientPrivilege:
        raise DatabaseSetupError(
            f"The PostgreSQL role cannot create database {database_name}: "
            "grant it CREATEDB, or set DATABASE_URL to an existing database."
        ) from None
    except psycopg.Error as error:
        raise DatabaseSetupError(_describe_connection_error(str(error))) from None


def _describe_connection_error(error_text: str) -> str:
    if "role" in error_text and "does not exist" in error_text:
        return (
            "PostgreSQL has no role for this user: "
            'run `sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL.'
        )
    reason = error_text.splitlines()[0].rpartition("failed: ")[2]
    return f"Cannot connect to PostgreSQL ({reason}): start it, or set DATABASE_URL."


def _open_connection(database_url: str, database_name: str | None = None) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
