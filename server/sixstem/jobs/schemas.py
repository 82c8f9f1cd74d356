"""Response bodies of the job routes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from sixstem.analysis.schemas import Analysis
from sixstem.progress import Stage
from sixstem.schemas import Schema
from sixstem.stems import StemKind


class JobStatus(StrEnum):
    QUEUED = "queued"
    SEPARATING = "separating"
    ANALYSING = "analysing"
    DONE = "done"
    FAILED = "failed"


class JobErrorCode(StrEnum):
    UNSUPPORTED_FORMAT = "unsupported_format"
    CORRUPT_FILE = "corrupt_file"
    DURATION_EXCEEDED = "duration_exceeded"
    MODEL_UNAVAILABLE = "model_unavailable"
    SERVER_STORAGE_FULL = "server_storage_full"
    WORKER_LOST = "worker_lost"
    PROCESSING_FAILED = "processing_failed"


class JobCreated(Schema):
    job_id: UUID


class JobProgress(Schema):
    """State of a job. Also the message format of the events WebSocket."""

    status: JobStatus
    progress: int = Field(ge=0, le=100)
    stage: Stage | None
    error: JobErrorCode | None
    queue_position: int | None = Field(description="1 for the next job; null unless queued.")


class JobDetails(Analysis, JobProgress):
    """State of a job and, once its status is done, its results."""

    stem_keys: dict[StemKind, str] | None
    sample_rate: int | None
    duration_ms: int | None
    expires_at: datetime
