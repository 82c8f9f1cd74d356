"""Reading and deleting the jobs of a device."""

from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import BindParameter, ColumnElement, bindparam, case, delete, func, select
from sqlalchemy.orm import aliased

from sixstem.errors import ApiError, ErrorCode
from sixstem.jobs.models import IS_EXPIRED, IS_QUEUED, Job
from sixstem.jobs.schemas import JobDetails, JobStatus
from sixstem.resources import Resources
from sixstem.stems import StemKind


class JobNotFoundError(ApiError):
    """The job does not exist, has expired or belongs to another device."""

    def __init__(self, job_id: UUID) -> None:
        super().__init__(ErrorCode.JOB_NOT_FOUND, f"Job {job_id} does not exist")


def is_visible_to(device_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return (Job.device_id == device_id) & ~IS_EXPIRED


_other_job = aliased(Job)
_QUEUE_POSITION = select(func.count()).where(
    _other_job.status == JobStatus.QUEUED, _other_job.created_at <= Job.created_at
)
# Built once, because every poll runs it.
_SELECT_JOB = select(Job, case((IS_QUEUED, _QUEUE_POSITION.scalar_subquery()))).where(
    Job.id == bindparam("job_id"), is_visible_to(bindparam("device_id"))
)


async def get_job_details(resources: Resources, job_id: UUID, device_id: UUID) -> JobDetails:
    job, queue_position = await _get_job_and_queue_position(resources, job_id, device_id)
    stem_keys = {kind: f"jobs/{job.id}/stems/{kind}" for kind in StemKind}
    return JobDetails(
        status=job.status,
        progress=job.progress,
        stage=job.stage,
        error=job.error,
        queue_position=queue_position,
        stem_keys=stem_keys if job.status is JobStatus.DONE else None,
        sample_rate=job.sample_rate,
        duration_ms=job.duration_ms,
        expires_at=job.expires_at,
        **(job.analysis or {}),
    )


async def get_result_directory(resources: Resources, job_id: UUID, device_id: UUID) -> Path:
    job, _ = await _get_job_and_queue_position(resources, job_id, device_id)
    if job.status is not JobStatus.DONE:
        raise ApiError(ErrorCode.JOB_NOT_DONE, f"Job {job_id} has status {job.status}")
    return resources.storage.get_result_directory(job.id, job.attempt_count)


async def delete_job(resources: Resources, job_id: UUID, device_id: UUID) -> None:
    """Delete the row and the files. A worker running the job stops at its next progress update."""
    async with resources.session_factory.begin() as session:
        deleted_id = await session.scalar(
            delete(Job).where(Job.id == job_id, is_visible_to(device_id)).returning(Job.id)
        )
    if deleted_id is None:
        raise JobNotFoundError(job_id)
    await run_in_threadpool(resources.storage.delete_job_files, job_id)


async def _get_job_and_queue_position(
    resources: Resources, job_id: UUID, device_id: UUID
) -> tuple[Job, int | None]:
    async with resources.autocommit_session_factory() as session:
        result = await session.execute(_SELECT_JOB, {"job_id": job_id, "device_id": device_id})
        row = result.one_or_none()
    if row is None:
        raise JobNotFoundError(job_id)
    job, queue_position = row
    return job, queue_position
