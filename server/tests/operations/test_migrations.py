from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from lunula.database import Base, migrate_database

# Alembic's comparison skips check constraints and the predicates of partial indexes.
DEFINITIONS_QUERY = text("""
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'c' AND connamespace = CAST(:schema AS regnamespace)
    UNION ALL
    SELECT indexname, split_part(indexdef, ' USING ', 2) FROM pg_indexes
    WHERE schemaname = CAST(CAST(:schema AS regnamespace) AS text)
        AND tablename <> 'alembic_version'
""")


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_match_check_constraints_and_partial_indexes(engine):
    with engine.connect() as connection:
        connection.execute(text("CREATE SCHEMA expected; SET LOCAL search_path = expected"))
        Base.metadata.create_all(connection)

        expected_definitions, migrated_definitions = (
            set(connection.execute(DEFINITIONS_QUERY, {"schema": schema}))
            for schema in ("expected", "public")
        )

    assert migrated_definitions == expected_definitions


def test_migrating_current_database_keeps_data(engine, pack_user):
    migrate_database(engine)

    assert pack_user.get_balance() == 10
