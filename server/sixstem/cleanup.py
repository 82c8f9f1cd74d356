"""Deletion of data that has outlived its retention period."""

import time
from datetime import timedelta

from sqlalchemy import Engine, delete, func, select

from sixstem.diagnostics.models import DiagnosticsRecord
from sixstem.jobs.models import IS_EXPIRED, Job
from sixstem.jobs.storage import JobStorage
from sixstem.settings import Settings

# An upload's directory exists before its row does.
ORPHAN_GRACE_SECONDS = 3600


def delete_stale_data(engine: Engine, settings: Settings) -> None:
    storage = JobStorage(settings.storage_directory)
    _delete_expired_jobs(engine, storage)
    _delete_orphaned_files(engine, storage)
    _delete_old_diagnostics(engine, timedelta(days=settings.diagnostics_retention_days))


def _delete_expired_jobs(engine: Engine, storage: JobStorage) -> None:
    with engine.begin() as connection:
        job_ids = connection.scalars(delete(Job).where(IS_EXPIRED).returning(Job.id)).all()
    for job_id in job_ids:
        storage.delete_job_files(job_id)


def _delete_orphaned_files(engine: Engine, storage: JobStorage) -> None:
    stored_ids = storage.list_job_ids(modified_before=time.time() - ORPHAN_GRACE_SECONDS)
    with engine.connect() as connection:
        existing_ids = set(connection.scalars(select(Job.id)))
    for job_id in stored_ids - existing_ids:
        storage.delete_job_files(job_id)


def _delete_old_diagnostics(engine: Engine, retention: timedelta) -> None:
    is_old = DiagnosticsRecord.created_at < func.now() - retention
    with engine.begin() as connection:
        connection.execute(delete(DiagnosticsRecord).where(is_old))
