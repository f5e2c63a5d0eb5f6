"""The SQLAlchemy base class, the engine and the migration entry point."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from alembic import command
from alembic.config import Config
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, exc, make_url, select
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 16
# The idle timeout releases the row locks of a server process that stops responding.
CONNECTION_OPTIONS = "-c timezone=UTC -c idle_in_transaction_session_timeout=30s"
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda enum_type: [member.value for member in enum_type],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    """Return an engine that uses psycopg, whichever driver `database_url` names."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": CONNECTION_OPTIONS},
        hide_parameters=True,
        max_overflow=0,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def is_database_available(session_factory: SessionFactory) -> bool:
    try:
        with session_factory() as session:
            session.execute(select(1))
    except DATABASE_UNAVAILABLE_ERRORS:
        return False
    return True


def migrate_database(engine: Engine) -> None:
    """Apply all pending migrations in one transaction."""
    config = Config()
    config.set_main_option("script_location", "lunula:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
