"""Entry point of a real Celery worker with a fake pipeline.

Files in MODEL_DIRECTORY control the pipeline:
- without "weights", it cannot be created;
- while "pause" exists, a job keeps running and reports no progress;
- "runs" gets one line with the process ID for every started attempt.
A job whose source file equals the content of "crash" kills its process.
"""

import os
import signal
import time

from sixstem.progress import Stage
from sixstem.weights import ModelUnavailableError
from sixstem.worker_app import create_worker_app
from tests.support.fake_pipeline import FakePipeline


class ControlledPipeline:
    def __init__(self, control_directory):
        if not (control_directory / "weights").exists():
            raise ModelUnavailableError("weights are missing")
        self._control_directory = control_directory

    def process_song(self, source_path, result_directory, report_progress):
        result = FakePipeline().process_song(source_path, result_directory, report_progress)
        crash_path = self._control_directory / "crash"
        if crash_path.exists() and crash_path.read_bytes() == source_path.read_bytes():
            os.kill(os.getpid(), signal.SIGKILL)
        with (self._control_directory / "runs").open("a") as file:
            print(os.getpid(), file=file)
        while (self._control_directory / "pause").exists():
            time.sleep(0.05)
        report_progress(Stage.SEPARATION, 0.5)
        return result


app = create_worker_app(__name__, ControlledPipeline)
