"""Routes that create, read and delete a job."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Header, Request, Response

from sixstem.errors import ErrorCode, describe_errors
from sixstem.jobs import service
from sixstem.jobs.admission import admit_job
from sixstem.jobs.parameters import NO_STORE_HEADERS, DeviceId, JobId
from sixstem.jobs.schemas import JobCreated, JobDetails
from sixstem.jobs.uploads import UploadForm
from sixstem.resources import ResourcesDependency
from sixstem.task_queue import notify_workers

router = APIRouter(prefix="/jobs", tags=["jobs"])

IdempotencyKey = Annotated[
    UUID | None,
    Header(alias="Idempotency-Key", description="The same device and key get the same jobId."),
]


@router.post(
    "",
    status_code=202,
    responses=describe_errors(
        ErrorCode.MALFORMED_REQUEST,
        ErrorCode.FILE_TOO_LARGE,
        ErrorCode.UNSUPPORTED_FORMAT,
        ErrorCode.CORRUPT_FILE,
        ErrorCode.DURATION_EXCEEDED,
        ErrorCode.TOO_MANY_JOBS,
        ErrorCode.QUEUE_FULL,
        ErrorCode.SERVER_STORAGE_FULL,
    ),
    # With a Form parameter, FastAPI would read the whole body before any limit is checked.
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
        }
    },
)
async def create_job(
    request: Request,
    resources: ResourcesDependency,
    background_tasks: BackgroundTasks,
    device_id: DeviceId,
    idempotency_key: IdempotencyKey = None,
) -> JobCreated:
    job_id = await admit_job(resources, request, device_id, idempotency_key)
    background_tasks.add_task(notify_workers, resources.celery_app)
    return JobCreated(job_id=job_id)


@router.get("/{id}", responses=describe_errors(ErrorCode.JOB_NOT_FOUND))
async def get_job(
    response: Response, resources: ResourcesDependency, job_id: JobId, device_id: DeviceId
) -> JobDetails:
    response.headers.update(NO_STORE_HEADERS)
    return await service.get_job_details(resources, job_id, device_id)


@router.delete("/{id}", status_code=204, responses=describe_errors(ErrorCode.JOB_NOT_FOUND))
async def delete_job(resources: ResourcesDependency, job_id: JobId, device_id: DeviceId) -> None:
    """Stop the job if it is running, and delete it with its files."""
    await service.delete_job(resources, job_id, device_id)
