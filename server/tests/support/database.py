"""A database that exists for the duration of the tests."""

import os
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import alembic.config
from sqlalchemy import func, make_url, text, update

from sixstem.database import create_database_engine
from sixstem.jobs.models import Job

SERVER_DIRECTORY = Path(__file__).parents[2]


def replace_database(url, database_name):
    return make_url(url).set(database=database_name).render_as_string(hide_password=False)


class TemporaryDatabase:
    """A uniquely named database on the PostgreSQL server at server_url."""

    def __init__(self, server_url):
        self._name = f"sixstem_test_{uuid4().hex}"
        self._server_engine = create_database_engine(replace_database(server_url, "postgres"))
        self.url = replace_database(server_url, self._name)

    def __enter__(self):
        self._execute(f"CREATE DATABASE {self._name}")
        return self

    def __exit__(self, *_):
        self._execute(f"DROP DATABASE {self._name} WITH (FORCE)")
        self._server_engine.dispose()

    def run_alembic(self, *arguments):
        with patch.dict(os.environ, DATABASE_URL=self.url):
            config_path = SERVER_DIRECTORY / "alembic.ini"
            alembic.config.main(["--raiseerr", f"--config={config_path}", *arguments])

    @contextmanager
    def simulate_outage(self):
        """Terminate this database's connections and refuse new ones, as a server restart does."""
        self._execute(f"ALTER DATABASE {self._name} ALLOW_CONNECTIONS false")
        self._execute(
            f"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            f"WHERE datname = '{self._name}' AND usename = current_user"
        )
        try:
            yield
        finally:
            self._execute(f"ALTER DATABASE {self._name} ALLOW_CONNECTIONS true")

    def _execute(self, statement):
        with self._server_engine.connect() as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT").execute(text(statement))


def expire_job(engine, job_id):
    _update_job(engine, job_id, expires_at=func.now())


def expire_heartbeat(engine, job_id):
    _update_job(engine, job_id, heartbeat_at=func.now() - timedelta(hours=1))


def _update_job(engine, job_id, **values):
    with engine.begin() as connection:
        connection.execute(update(Job).where(Job.id == job_id).values(values))
