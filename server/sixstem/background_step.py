"""A pipeline step that runs on its own thread."""

from collections.abc import Callable
from concurrent.futures import CancelledError, Future, ThreadPoolExecutor, wait
from typing import Generic, Self, TypeVar

from sixstem.progress import FractionCallback

Result = TypeVar("Result")

_REPORT_INTERVAL_SECONDS = 0.5


class BackgroundStep(Generic[Result]):
    """A context manager whose exit cancels the step at its next progress report and joins it."""

    def __init__(self, run_step: Callable[[FractionCallback], Result]) -> None:
        self._run_step = run_step
        self._executor = ThreadPoolExecutor(thread_name_prefix="background-step")
        self._future: Future[Result] | None = None
        self._completed_fraction = 0.0
        self._is_cancelled = False

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._is_cancelled = True
        self._executor.shutdown()

    def start(self) -> Future[Result]:
        """Start the step unless it has started."""
        if self._future is None:
            self._future = self._executor.submit(self._run_step, self._record_progress)
        return self._future

    def wait_for_result(self, on_progress: FractionCallback) -> Result:
        """Return the result of the step, reporting its progress on the calling thread."""
        future = self.start()
        on_progress(self._completed_fraction)
        while wait([future], _REPORT_INTERVAL_SECONDS).not_done:
            on_progress(self._completed_fraction)
        return future.result()

    def _record_progress(self, fraction: float) -> None:
        if self._is_cancelled:
            raise CancelledError
        self._completed_fraction = fraction
