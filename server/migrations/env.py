"""Runs the migrations on the database that DATABASE_URL names."""

from alembic import context

import sixstem.diagnostics.models
import sixstem.jobs.models  # noqa: F401 (importing a model adds its table to Base.metadata)
from sixstem.database import Base, create_database_engine
from sixstem.settings import DatabaseSettings

engine = create_database_engine(DatabaseSettings().database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
