from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from sixstem.database import Base, create_database_engine
from tests.support.database import TemporaryDatabase


def test_migrated_schema_matches_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_drops_all_tables(database_server_url):
    with TemporaryDatabase(database_server_url) as database:
        database.run_alembic("upgrade", "head")

        database.run_alembic("downgrade", "base")

        engine = create_database_engine(database.url)
        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
