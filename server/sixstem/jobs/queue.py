"""The worker's state transitions on the jobs table."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Engine, func, select, update

from sixstem.jobs.models import IS_EXPIRED, IS_QUEUED, IS_RUNNING, Job
from sixstem.jobs.schemas import JobErrorCode, JobStatus
from sixstem.progress import Stage
from sixstem.settings import WorkerSettings
from sixstem.song_result import SongResult


@dataclass(frozen=True)
class Attempt:
    job_id: UUID
    number: int


class JobQueue:
    """Each record_ method returns False if the job was deleted or the attempt was superseded."""

    def __init__(self, engine: Engine, settings: WorkerSettings) -> None:
        self._engine = engine
        self._settings = settings

    def claim_next_job(self) -> Attempt | None:
        oldest_id = (
            select(Job.id)
            .where(IS_QUEUED, ~IS_EXPIRED)
            .order_by(Job.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
            .scalar_subquery()
        )
        statement = (
            update(Job)
            .where(Job.id == oldest_id)
            .values(
                status=JobStatus.SEPARATING,
                stage=Stage.SEPARATION,
                attempt_count=Job.attempt_count + 1,
                heartbeat_at=func.now(),
            )
            .returning(Job.id, Job.attempt_count)
        )
        with self._engine.begin() as connection:
            row = connection.execute(statement).one_or_none()
        return Attempt(row.id, row.attempt_count) if row else None

    def requeue_stalled_jobs(self) -> list[UUID]:
        has_attempts_left = Job.attempt_count < self._settings.max_job_attempts
        return self._update_jobs(
            self._is_stalled() & has_attempts_left, status=JobStatus.QUEUED, stage=None, progress=0
        )

    def fail_stalled_jobs(self) -> list[UUID]:
        has_no_attempts_left = Job.attempt_count >= self._settings.max_job_attempts
        return self._update_jobs(
            self._is_stalled() & has_no_attempts_left,
            status=JobStatus.FAILED,
            stage=None,
            error=JobErrorCode.WORKER_LOST,
        )

    def record_heartbeat(self, attempt: Attempt) -> bool:
        return self._update_attempt(attempt)

    def record_progress(self, attempt: Attempt, stage: Stage, fraction: float) -> bool:
        return self._update_attempt(
            attempt,
            status=JobStatus.SEPARATING if stage is Stage.SEPARATION else JobStatus.ANALYSING,
            stage=stage,
            progress=min(round(fraction * 100), 99),
        )

    def record_result(self, attempt: Attempt, result: SongResult) -> bool:
        return self._update_attempt(
            attempt,
            status=JobStatus.DONE,
            stage=None,
            progress=100,
            sample_rate=result.sample_rate,
            duration_ms=result.duration_ms,
            analysis=result.analysis.model_dump(mode="json"),
        )

    def record_failure(self, attempt: Attempt, error_code: JobErrorCode) -> bool:
        return self._update_attempt(attempt, status=JobStatus.FAILED, stage=None, error=error_code)

    def _is_stalled(self) -> ColumnElement[bool]:
        timeout = timedelta(seconds=self._settings.heartbeat_timeout_seconds)
        return IS_RUNNING & (Job.heartbeat_at < func.now() - timeout)

    def _update_attempt(self, attempt: Attempt, **values: object) -> bool:
        is_current = (Job.id == attempt.job_id) & (Job.attempt_count == attempt.number) & IS_RUNNING
        return bool(self._update_jobs(is_current, heartbeat_at=func.now(), **values))

    def _update_jobs(self, condition: ColumnElement[bool], **values: object) -> list[UUID]:
        statement = update(Job).where(condition).values(values).returning(Job.id)
        with self._engine.begin() as connection:
            return list(connection.scalars(statement))
