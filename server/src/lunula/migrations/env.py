"""Alembic's entry point, for `lunula migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

import lunula.services  # noqa: F401  (imports every model)
from lunula.database import Base, create_database_engine
from lunula.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if shared_connection := context.config.attributes.get("connection"):
    run_migrations(shared_connection)
else:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    with engine.begin() as new_connection:
        run_migrations(new_connection)
