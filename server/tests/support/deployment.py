"""Redis, Uvicorn and Celery workers as child processes that a test can kill and restart."""

import os
import shutil
import signal
import socket
import subprocess
import sys

import httpx
import pytest

from tests.support.database import SERVER_DIRECTORY
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

HEARTBEAT_TIMEOUT_SECONDS = 4


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class ProcessGroup:
    def __init__(self, command, environment, log_path):
        self._command = command
        self._environment = environment
        self._log_path = log_path

    def start(self):
        with self._log_path.open("a") as log_file:
            self._leader = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def send_signal(self, signal_number):
        os.killpg(self._leader.pid, signal_number)

    def kill(self):
        if self._leader.returncode is None:
            self.send_signal(signal.SIGKILL)
            self._leader.wait()


class Deployment:
    """Entering starts Redis and the API. See fake_worker.py for the files in control_directory."""

    def __init__(self, database_url, directory):
        if not shutil.which("redis-server"):
            pytest.skip("redis-server is not on PATH")
        self._directory = directory
        self._log_path = directory / "processes.log"
        self._redis_port = find_free_port()
        self._api_port = find_free_port()
        self._process_groups = []
        self.control_directory = directory / "control"
        self.redis_url = f"redis://127.0.0.1:{self._redis_port}"
        self.client = httpx.Client(
            base_url=f"http://127.0.0.1:{self._api_port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_keepalive_connections=0),
            trust_env=False,
        )
        self._environment = {
            **os.environ,
            "DATABASE_URL": database_url,
            "REDIS_URL": self.redis_url,
            "STORAGE_DIRECTORY": str(directory / "storage"),
            "MODEL_DIRECTORY": str(self.control_directory),
            "MIN_FREE_DISK_BYTES": "0",
            "MAX_UPLOAD_BYTES": "1000000",
            "MAX_DIAGNOSTICS_REQUESTS_PER_MINUTE": "100000",
            "HEARTBEAT_INTERVAL_SECONDS": "0.25",
            "HEARTBEAT_TIMEOUT_SECONDS": str(HEARTBEAT_TIMEOUT_SECONDS),
            "SWEEP_INTERVAL_SECONDS": "0.5",
            "MODEL_RETRY_INTERVAL_SECONDS": "0.5",
        }

    def __enter__(self):
        self.control_directory.mkdir()
        (self.control_directory / "weights").touch()
        (self.control_directory / "runs").touch()
        redis_options = f"--bind 127.0.0.1 --port {self._redis_port}".split()
        self.redis = self._start_process_group(
            ["redis-server", *redis_options, "--dir", self._directory, "--save", ""]
        )
        api_arguments = f"-m uvicorn sixstem.api:create_app --factory --port {self._api_port}"
        self.api = self._start_process_group([sys.executable, *api_arguments.split()])
        return self

    def __exit__(self, *_):
        self.client.close()
        for process_group in self._process_groups:
            process_group.kill()
        # pytest shows this output for a failed test.
        print(self.read_log())

    def start_worker(self, **variables):
        arguments = "-m celery --app tests.support.fake_worker worker --beat"
        return self._start_process_group([sys.executable, *arguments.split()], **variables)

    def get_health(self):
        """Return the body of /health, or an empty dict while the API is not listening."""
        try:
            return self.client.get("/health").json()
        except httpx.ConnectError:
            return {}

    def wait_for_api(self):
        wait_until(lambda: self.get_health().get("redis"))

    def wait_until_healthy(self):
        healthy = {"database": True, "redis": True, "workers": True, "models": True}
        wait_until(lambda: self.get_health() == healthy)

    def pause_jobs(self):
        (self.control_directory / "pause").touch()

    def resume_jobs(self):
        (self.control_directory / "pause").unlink()

    def get_run_pids(self):
        return (self.control_directory / "runs").read_text().split()

    def wait_for_run_count(self, run_count):
        wait_until(lambda: len(self.get_run_pids()) >= run_count)

    def read_log(self):
        return self._log_path.read_text()

    def _start_process_group(self, command, **variables):
        process_group = ProcessGroup(command, self._environment | variables, self._log_path)
        process_group.start()
        self._process_groups.append(process_group)
        return process_group
