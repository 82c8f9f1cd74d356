"""Execution of queued jobs in a worker process."""

import logging
from functools import partial

from redis import Redis
from sqlalchemy.exc import OperationalError

from sixstem.heartbeat import HeartbeatThread
from sixstem.jobs.channels import publish_job_change
from sixstem.jobs.error_codes import get_job_error_code
from sixstem.jobs.pipeline_loader import PipelineLoader
from sixstem.jobs.queue import Attempt, JobQueue
from sixstem.jobs.schemas import JobErrorCode
from sixstem.jobs.storage import JobStorage
from sixstem.progress import Stage
from sixstem.settings import WorkerSettings
from sixstem.song_result import SongResult

logger = logging.getLogger(__name__)


class AttemptRevokedError(Exception):
    """The job was deleted, or the attempt was superseded after missing its heartbeats."""


class JobRunner:
    def __init__(
        self, settings: WorkerSettings, queue: JobQueue, redis: Redis, loader: PipelineLoader
    ) -> None:
        self._settings = settings
        self._queue = queue
        self._redis = redis
        self._loader = loader
        self._storage = JobStorage(settings.storage_directory)

    def recover_stalled_jobs(self) -> None:
        for job_id in self._queue.requeue_stalled_jobs():
            logger.warning("Job %s missed its heartbeats and is queued again", job_id)
            publish_job_change(self._redis, job_id)
        for job_id in self._queue.fail_stalled_jobs():
            logger.error("Job %s missed its heartbeats in every attempt", job_id)
            self._storage.delete_job_files(job_id)
            publish_job_change(self._redis, job_id)

    def run_next_job(self) -> bool:
        """Run the oldest queued job to its end. Return False if no job is queued."""
        attempt = self._queue.claim_next_job()
        if attempt is None:
            return False
        heartbeat = HeartbeatThread(
            partial(self._queue.record_heartbeat, attempt),
            self._settings.heartbeat_interval_seconds,
        )
        heartbeat.start()
        try:
            result = self._run_pipeline(attempt)
        except AttemptRevokedError:
            self._storage.delete_attempt_files(attempt.job_id, attempt.number)
        except Exception as error:
            self._fail_job(attempt, error)
        else:
            self._complete_job(attempt, result)
        finally:
            heartbeat.stop()
        publish_job_change(self._redis, attempt.job_id)
        return True

    def _run_pipeline(self, attempt: Attempt) -> SongResult:
        for earlier_number in range(1, attempt.number):
            self._storage.delete_attempt_files(attempt.job_id, earlier_number)
        return self._loader.load_pipeline().process_song(
            self._storage.get_source_path(attempt.job_id),
            self._storage.get_result_directory(attempt.job_id, attempt.number),
            partial(self._report_progress, attempt),
        )

    def _report_progress(self, attempt: Attempt, stage: Stage, fraction: float) -> None:
        try:
            is_current = self._queue.record_progress(attempt, stage, fraction)
        except OperationalError as error:
            # The job continues through a database outage, so that its work is not repeated.
            logger.warning("Progress update of job %s failed: %r", attempt.job_id, error)
            return
        if not is_current:
            raise AttemptRevokedError
        publish_job_change(self._redis, attempt.job_id)

    def _complete_job(self, attempt: Attempt, result: SongResult) -> None:
        if self._queue.record_result(attempt, result):
            self._storage.get_source_path(attempt.job_id).unlink(missing_ok=True)
        else:
            self._storage.delete_attempt_files(attempt.job_id, attempt.number)

    def _fail_job(self, attempt: Attempt, error: Exception) -> None:
        # Partial results are deleted first, because PostgreSQL may share the disk they filled.
        self._storage.delete_attempt_files(attempt.job_id, attempt.number)
        code = get_job_error_code(error)
        if self._queue.record_failure(attempt, code):
            self._storage.delete_job_files(attempt.job_id)
            is_unexpected = code is JobErrorCode.PROCESSING_FAILED
            logger.error(
                "Job %s failed with %s: %s", attempt.job_id, code, error, exc_info=is_unexpected
            )
