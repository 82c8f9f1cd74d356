"""Redis pub/sub channels that announce changes to a job. The state itself is in PostgreSQL."""

from contextlib import suppress
from uuid import UUID

from redis import Redis, RedisError


def get_job_channel(job_id: UUID) -> str:
    return f"sixstem:jobs:{job_id}"


def publish_job_change(redis: Redis, job_id: UUID) -> None:
    # Subscribers also read the job periodically, so a lost message only delays an update.
    with suppress(RedisError):
        redis.publish(get_job_channel(job_id), "")
