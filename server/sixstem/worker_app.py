"""The Celery worker's configuration, schedule and tasks.

PostgreSQL holds the queue. A Celery message carries no job ID and only tells a worker to claim
the oldest queued job, so a lost message costs one sweep interval and a duplicate does nothing.
"""

import os
from datetime import timedelta

from celery import Celery
from celery.signals import worker_process_init
from kombu import Queue
from redis import Redis

from sixstem.cleanup import delete_stale_data
from sixstem.database import create_database_engine
from sixstem.heartbeat import HeartbeatThread, get_models_key, get_workers_key
from sixstem.jobs.pipeline_loader import PipelineFactory, PipelineLoader
from sixstem.jobs.queue import JobQueue
from sixstem.jobs.runner import JobRunner
from sixstem.settings import WorkerSettings
from sixstem.task_queue import (
    JOB_QUEUE,
    PROCESS_NEXT_JOB_TASK,
    REDIS_OPTIONS,
    create_celery_app,
    notify_workers,
)

_CLEANUP_TASK = "delete_stale_data"
# Workers alternate between their queues, so a backlog of jobs cannot starve the cleanup.
_CLEANUP_QUEUE = "cleanup"
# Covers the download of the weights on a slow connection.
_PROCESS_START_TIMEOUT_SECONDS = 3600
_KILL_DELAY_SECONDS = 60
# A job uses every core, so it yields to an API and a database on the same machine.
_JOB_NICENESS = 10


def create_worker_app(module_name: str, create_pipeline: PipelineFactory) -> Celery:
    """Create the app. module_name is the calling module, which each pool process imports."""
    settings = WorkerSettings()
    app = create_celery_app(settings)
    app.conf.update(
        include=[module_name],
        # A job uses every core, in a child process that Celery replaces if the job kills it.
        worker_pool="prefork",
        worker_concurrency=1,
        # CUDA and MPS are not fork-safe.
        worker_pool_start_method="spawn",
        worker_proc_alive_timeout=_PROCESS_START_TIMEOUT_SECONDS,
        # With these two, a busy worker reserves no message that an idle worker could take.
        worker_prefetch_multiplier=1,
        task_acks_late=True,
        task_soft_time_limit=settings.job_timeout_seconds,
        task_time_limit=settings.job_timeout_seconds + _KILL_DELAY_SECONDS,
        task_queues=[Queue(name, routing_key=name) for name in (JOB_QUEUE, _CLEANUP_QUEUE)],
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_enable_remote_control=False,
        worker_redirect_stdouts=False,
        # The in-memory scheduler writes no schedule file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            "sweep": {"task": PROCESS_NEXT_JOB_TASK, "schedule": settings.sweep_interval_seconds},
            "cleanup": {
                "task": _CLEANUP_TASK,
                "schedule": settings.cleanup_interval_seconds,
                "options": {"queue": _CLEANUP_QUEUE},
            },
        },
    )
    _register_tasks(app, settings, create_pipeline)
    return app


def _register_tasks(
    app: Celery, settings: WorkerSettings, create_pipeline: PipelineFactory
) -> None:
    engine = create_database_engine(settings.database_url)
    redis = Redis.from_url(settings.redis_url, **REDIS_OPTIONS)
    loader = PipelineLoader(create_pipeline, settings)
    runner = JobRunner(settings, JobQueue(engine, settings), redis, loader)

    def send_worker_heartbeat() -> None:
        timeout = timedelta(seconds=settings.heartbeat_timeout_seconds)
        redis.set(get_workers_key(settings), "", px=timeout)
        if loader.is_loaded:
            redis.set(get_models_key(settings), "", px=timeout)

    @worker_process_init.connect(weak=False)
    def initialize_process(**_: object) -> None:
        HeartbeatThread(send_worker_heartbeat, settings.heartbeat_interval_seconds).start()
        os.nice(_JOB_NICENESS)
        loader.preload_pipeline()

    @app.task(name=PROCESS_NEXT_JOB_TASK)
    def process_next_job() -> None:
        runner.recover_stalled_jobs()
        if runner.run_next_job():
            # The messages for the remaining jobs are gone if Redis has restarted.
            notify_workers(app)
        loader.preload_pipeline()

    @app.task(name=_CLEANUP_TASK)
    def run_cleanup() -> None:
        delete_stale_data(engine, settings)
