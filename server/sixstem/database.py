"""SQLAlchemy engines and the declarative base class."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, Enum, create_engine, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

_ENGINE_OPTIONS: dict[str, Any] = {
    # Replaces the pooled connections that a PostgreSQL restart closed.
    "pool_pre_ping": True,
    # Keeps device IDs out of logged exceptions.
    "hide_parameters": True,
    "connect_args": {"connect_timeout": 5},
}


class Base(DeclarativeBase):
    type_annotation_map: ClassVar = {
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        # Stored as VARCHAR, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(_build_psycopg_url(database_url), **_ENGINE_OPTIONS)


def create_async_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        _build_psycopg_url(database_url), pool_size=10, max_overflow=0, **_ENGINE_OPTIONS
    )


def _build_psycopg_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")
