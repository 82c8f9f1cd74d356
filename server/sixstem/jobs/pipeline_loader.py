"""Loading of the pipeline, once per worker process."""

import logging
import math
import time
from collections.abc import Callable
from pathlib import Path
from typing import Protocol

from sixstem.progress import ProgressCallback
from sixstem.settings import WorkerSettings
from sixstem.song_result import SongResult
from sixstem.weights import ModelUnavailableError

logger = logging.getLogger(__name__)


class SongPipeline(Protocol):
    def process_song(
        self, source_path: Path, result_directory: Path, report_progress: ProgressCallback
    ) -> SongResult: ...


PipelineFactory = Callable[[Path], SongPipeline]
"""Receives the model directory. Raises ModelUnavailableError if a weight file is missing."""


class PipelineLoader:
    def __init__(self, create_pipeline: PipelineFactory, settings: WorkerSettings) -> None:
        self._create_pipeline = create_pipeline
        self._settings = settings
        self._pipeline: SongPipeline | None = None
        self._next_preload_time = -math.inf
        self._has_logged_failure = False

    @property
    def is_loaded(self) -> bool:
        return self._pipeline is not None

    def load_pipeline(self) -> SongPipeline:
        if self._pipeline is None:
            self._pipeline = self._create_pipeline(self._settings.model_directory)
        return self._pipeline

    def preload_pipeline(self) -> None:
        """Load the pipeline ahead of the next job, trying at most once per retry interval."""
        if time.monotonic() < self._next_preload_time:
            return
        try:
            self.load_pipeline()
        except ModelUnavailableError as error:
            if not self._has_logged_failure:
                logger.error("%s", error)
                self._has_logged_failure = True
        finally:
            self._next_preload_time = time.monotonic() + self._settings.model_retry_interval_seconds
