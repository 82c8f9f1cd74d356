"""Layout of STORAGE_DIRECTORY. Paths contain only values that the server generated."""

import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID


class JobStorage:
    """Holds jobs/<id>/source until a job ends, and its results in jobs/<id>/attempt-<n>/.

    Every attempt has its own directory, so a stalled worker that resumes cannot overwrite the
    results of the worker that replaced it.
    """

    def __init__(self, storage_directory: Path) -> None:
        self._root_directory = storage_directory / "jobs"
        self._root_directory.mkdir(parents=True, exist_ok=True)

    def get_job_directory(self, job_id: UUID) -> Path:
        return self._root_directory / str(job_id)

    def get_source_path(self, job_id: UUID) -> Path:
        return self.get_job_directory(job_id) / "source"

    def get_result_directory(self, job_id: UUID, attempt_number: int) -> Path:
        return self.get_job_directory(job_id) / f"attempt-{attempt_number}"

    def get_free_bytes(self) -> int:
        return shutil.disk_usage(self._root_directory).free

    def list_job_ids(self, modified_before: float) -> set[UUID]:
        """Return the IDs of the job directories last modified before a POSIX timestamp."""
        job_ids = set()
        for directory in self._root_directory.iterdir():
            # Skips names that are not UUIDs, and directories deleted during the scan.
            with suppress(ValueError, FileNotFoundError):
                if directory.stat().st_mtime < modified_before:
                    job_ids.add(UUID(directory.name))
        return job_ids

    def delete_job_files(self, job_id: UUID) -> None:
        shutil.rmtree(self.get_job_directory(job_id), ignore_errors=True)

    def delete_attempt_files(self, job_id: UUID, attempt_number: int) -> None:
        """Delete one result directory, and the job directory if that leaves it empty."""
        shutil.rmtree(self.get_result_directory(job_id, attempt_number), ignore_errors=True)
        with suppress(OSError):
            self.get_job_directory(job_id).rmdir()
