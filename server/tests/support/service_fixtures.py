"""Fixtures that run the API and the job runner in process, on real PostgreSQL and Redis."""

import os
from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from sixstem.api import create_app
from sixstem.database import Base, create_database_engine
from sixstem.jobs.pipeline_loader import PipelineLoader
from sixstem.jobs.queue import JobQueue
from sixstem.jobs.runner import JobRunner
from sixstem.settings import WorkerSettings
from tests.support.database import TemporaryDatabase
from tests.support.device import Device
from tests.support.fake_pipeline import FakePipeline


def get_required_variable(name):
    if name not in os.environ:
        pytest.fail(f"{name} is not set", pytrace=False)
    return os.environ[name]


@pytest.fixture(scope="session")
def database_server_url():
    return get_required_variable("DATABASE_URL")


@pytest.fixture(scope="session")
def database(database_server_url):
    with TemporaryDatabase(database_server_url) as database:
        database.run_alembic("upgrade", "head")
        yield database


@pytest.fixture
def engine(database):
    engine = create_database_engine(database.url)
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def redis():
    with Redis.from_url(get_required_variable("REDIS_URL")) as redis:
        yield redis


@pytest.fixture
def settings(database, engine, redis, tmp_path):
    """Settings with empty tables, empty storage and a Redis key prefix unique to the test."""
    key_prefix = f"sixstem-test-{uuid4()}:"
    yield WorkerSettings(
        database_url=database.url,
        redis_key_prefix=key_prefix,
        storage_directory=tmp_path / "storage",
        model_directory=tmp_path / "models",
        cors_origins=[],
        min_free_disk_bytes=0,
    )
    for key in redis.scan_iter(f"{key_prefix}*"):
        redis.delete(key)


@pytest.fixture
def create_client(settings):
    with ExitStack() as stack:

        def create_client(**overrides):
            app = create_app(settings.model_copy(update=overrides))
            return stack.enter_context(TestClient(app))

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
def job_queue(engine, settings):
    return JobQueue(engine, settings)


@pytest.fixture
def create_runner(settings, job_queue, redis):
    def create_runner(pipeline):
        return JobRunner(settings, job_queue, redis, PipelineLoader(lambda _: pipeline, settings))

    return create_runner


@pytest.fixture
def runner(create_runner):
    return create_runner(FakePipeline())


@pytest.fixture
def done_job_id(device, runner):
    job_id = device.create_job()
    runner.run_next_job()
    return job_id


@pytest.fixture
def list_stored_paths(settings):
    """Return a function that lists every file and directory of every job."""
    return lambda: sorted((settings.storage_directory / "jobs").rglob("*"))
