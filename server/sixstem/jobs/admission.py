"""Admission of new jobs: idempotency and capacity limits."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sixstem.errors import ApiError, ErrorCode
from sixstem.jobs.models import IS_QUEUED, IS_RUNNING, Job
from sixstem.jobs.service import is_visible_to
from sixstem.jobs.uploads import receive_upload
from sixstem.resources import Resources
from sixstem.settings import Settings

# PostgreSQL advisory lock that makes the final checks and the insert atomic.
_ADMISSION_LOCK_ID = 1


async def admit_job(
    resources: Resources, request: Request, device_id: UUID, idempotency_key: UUID | None
) -> UUID:
    """Queue the upload in request and return the job's ID, or that of the job it repeats.

    The checks run before the body is read, to refuse quickly, and again at the insert, because
    other uploads can complete in between.
    """
    job = Job(id=uuid4(), device_id=device_id, idempotency_key=idempotency_key)
    async with resources.session_factory() as session:
        if original_id := await _find_original_job_id(session, job):
            return original_id
        await _check_job_limits(session, resources.settings, device_id)
    await run_in_threadpool(_check_free_disk, resources)

    try:
        source_path = resources.storage.get_source_path(job.id)
        await receive_upload(request, source_path, resources.settings.max_upload_bytes)
        admitted_id = await _insert_job(resources, job)
    except Exception:
        await run_in_threadpool(resources.storage.delete_job_files, job.id)
        raise
    if admitted_id != job.id:
        await run_in_threadpool(resources.storage.delete_job_files, job.id)
    return admitted_id


async def _insert_job(resources: Resources, job: Job) -> UUID:
    async with resources.session_factory.begin() as session:
        await session.execute(select(func.pg_advisory_xact_lock(_ADMISSION_LOCK_ID)))
        if original_id := await _find_original_job_id(session, job):
            return original_id
        await _check_job_limits(session, resources.settings, job.device_id)
        job.expires_at = func.now() + timedelta(days=resources.settings.result_retention_days)
        session.add(job)
    return job.id


async def _find_original_job_id(session: AsyncSession, job: Job) -> UUID | None:
    if job.idempotency_key is None:
        return None
    statement = select(Job.id).where(
        is_visible_to(job.device_id), Job.idempotency_key == job.idempotency_key
    )
    return (await session.scalars(statement)).first()


async def _check_job_limits(session: AsyncSession, settings: Settings, device_id: UUID) -> None:
    active_count = await _count_jobs(session, is_visible_to(device_id), IS_QUEUED | IS_RUNNING)
    if active_count >= settings.max_active_jobs_per_device:
        raise ApiError(ErrorCode.TOO_MANY_JOBS, f"The device has {active_count} active jobs")
    queued_count = await _count_jobs(session, IS_QUEUED)
    if queued_count >= settings.max_queued_jobs:
        raise ApiError(ErrorCode.QUEUE_FULL, f"The queue holds {queued_count} jobs")


async def _count_jobs(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(*conditions))).scalar_one()


def _check_free_disk(resources: Resources) -> None:
    if resources.storage.get_free_bytes() < resources.settings.min_free_disk_bytes:
        raise ApiError(ErrorCode.SERVER_STORAGE_FULL, "Free space is below MIN_FREE_DISK_BYTES")
