"""Settings of the API and the worker, read from environment variables."""

from pathlib import Path

from pydantic import NonNegativeInt, PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024**2
GIBIBYTE = 1024**3


class DatabaseSettings(BaseSettings):
    # A validation error would otherwise print the passwords in the URLs.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "sixstem:"
    storage_directory: Path
    cors_origins: list[str] = []

    max_upload_bytes: PositiveInt = 100 * MEBIBYTE
    max_active_jobs_per_device: PositiveInt = 25
    max_queued_jobs: PositiveInt = 200
    min_free_disk_bytes: NonNegativeInt = 4 * GIBIBYTE
    max_diagnostics_requests_per_minute: PositiveInt = 60

    result_retention_days: PositiveInt = 7
    diagnostics_retention_days: PositiveInt = 30


class WorkerSettings(Settings):
    model_directory: Path

    max_job_attempts: PositiveInt = 3
    job_timeout_seconds: PositiveFloat = 1800
    heartbeat_interval_seconds: PositiveFloat = 4
    heartbeat_timeout_seconds: PositiveFloat = 20
    sweep_interval_seconds: PositiveFloat = 5
    cleanup_interval_seconds: PositiveFloat = 600
    model_retry_interval_seconds: PositiveFloat = 60
