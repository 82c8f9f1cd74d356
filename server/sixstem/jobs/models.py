"""The jobs table, which is also the queue: workers claim queued rows in order of created_at."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from sixstem.database import Base
from sixstem.jobs.schemas import JobErrorCode, JobStatus
from sixstem.progress import Stage


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (Index("ix_jobs_status_created_at", "status", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(index=True)
    idempotency_key: Mapped[UUID | None]

    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    progress: Mapped[int] = mapped_column(default=0)
    stage: Mapped[Stage | None]
    error: Mapped[JobErrorCode | None]

    # Incremented by every claim. It is the fencing token of the worker that runs the job.
    attempt_count: Mapped[int] = mapped_column(default=0)
    heartbeat_at: Mapped[datetime | None]

    sample_rate: Mapped[int | None]
    duration_ms: Mapped[int | None]
    analysis: Mapped[dict[str, Any] | None]

    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    expires_at: Mapped[datetime]


IS_QUEUED = Job.status == JobStatus.QUEUED
IS_RUNNING = Job.status.in_([JobStatus.SEPARATING, JobStatus.ANALYSING])
IS_EXPIRED = Job.expires_at <= func.now()
