"""Celery and Redis configuration that the API and the worker share."""

import logging
from typing import Any

from celery import Celery
from kombu.exceptions import OperationalError

from sixstem.settings import Settings

logger = logging.getLogger(__name__)

JOB_QUEUE = "jobs"
PROCESS_NEXT_JOB_TASK = "process_next_job"

REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 5, "socket_timeout": 5}


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("sixstem", broker=settings.redis_url)
    app.conf.update(
        task_default_queue=JOB_QUEUE,
        # The periodic sweep replaces a lost message, so publishing fails without retrying.
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "max_retries": 0,
            **REDIS_OPTIONS,
        },
    )
    return app


def notify_workers(celery_app: Celery) -> None:
    """Have an idle worker claim the oldest queued job now instead of at the next sweep."""
    try:
        celery_app.send_task(PROCESS_NEXT_JOB_TASK)
    except OperationalError as error:
        logger.warning("Publishing %s failed: %r", PROCESS_NEXT_JOB_TASK, error)
