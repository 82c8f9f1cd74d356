"""Heartbeats: the thread that sends them and the expiring Redis keys that /health reads."""

import logging
import threading
from collections.abc import Callable

from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from sixstem.settings import Settings

logger = logging.getLogger(__name__)


def get_workers_key(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}heartbeat:workers"


def get_models_key(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}heartbeat:models"


class HeartbeatThread(threading.Thread):
    """Calls send_heartbeat every interval_seconds, through outages, until stopped."""

    def __init__(self, send_heartbeat: Callable[[], object], interval_seconds: float) -> None:
        super().__init__(daemon=True)
        self._send_heartbeat = send_heartbeat
        self._interval_seconds = interval_seconds
        self._stop_event = threading.Event()

    def run(self) -> None:
        while not self._stop_event.is_set():
            try:
                self._send_heartbeat()
            except (RedisError, SQLAlchemyError) as error:
                logger.warning("Heartbeat failed: %r", error)
            self._stop_event.wait(self._interval_seconds)

    def stop(self) -> None:
        self._stop_event.set()
