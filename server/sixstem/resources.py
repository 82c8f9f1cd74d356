"""The clients that an API process shares between requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from sixstem.database import create_async_database_engine
from sixstem.jobs.storage import JobStorage
from sixstem.settings import Settings
from sixstem.task_queue import REDIS_OPTIONS, create_celery_app

# Every open events WebSocket holds one Redis connection.
_MAX_REDIS_CONNECTIONS = 2000


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    # For single reads: saves the BEGIN and ROLLBACK round trips.
    autocommit_session_factory: async_sessionmaker[AsyncSession]
    redis: Redis
    celery_app: Celery
    storage: JobStorage


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    """Create the clients. They connect on first use, so the API starts during an outage."""
    engine = create_async_database_engine(settings.database_url)
    resources = Resources(
        settings=settings,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        autocommit_session_factory=async_sessionmaker(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        ),
        redis=Redis.from_url(
            settings.redis_url, max_connections=_MAX_REDIS_CONNECTIONS, **REDIS_OPTIONS
        ),
        celery_app=create_celery_app(settings),
        storage=JobStorage(settings.storage_directory),
    )
    try:
        yield resources
    finally:
        resources.celery_app.close()
        await resources.redis.aclose()
        await engine.dispose()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
