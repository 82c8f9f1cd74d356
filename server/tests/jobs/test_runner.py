import errno

import pytest

from sixstem.audio.errors import CorruptFileError, DurationExceededError, UnsupportedFormatError
from sixstem.progress import Stage
from sixstem.weights import ModelUnavailableError
from tests.support.fake_pipeline import FakePipeline, create_failing_pipeline


@pytest.mark.parametrize(
    ("stage", "fraction", "expected"),
    [
        (Stage.SEPARATION, 0.42, ("separating", "separation", 42)),
        (Stage.CHORDS, 0.9, ("analysing", "chords", 90)),
        (Stage.TEMPO, 1.0, ("analysing", "tempo", 99)),
    ],
)
def test_reported_progress_is_visible_to_device(device, create_runner, stage, fraction, expected):
    job_id = device.create_job()
    job = {}

    def report_and_poll(report_progress):
        report_progress(stage, fraction)
        job.update(device.get_job(job_id))

    create_runner(FakePipeline(report_and_poll)).run_next_job()

    assert (job["status"], job["stage"], job["progress"]) == expected


def test_source_file_is_deleted_when_job_is_done(done_job_id, list_stored_paths):
    assert "source" not in [path.name for path in list_stored_paths()]


def test_job_delivered_twice_runs_once(device, create_runner):
    device.create_job()
    runs = []
    runner = create_runner(FakePipeline(runs.append))

    runner.run_next_job()
    runner.run_next_job()

    assert len(runs) == 1


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (UnsupportedFormatError(), "unsupported_format"),
        (CorruptFileError(), "corrupt_file"),
        (DurationExceededError(), "duration_exceeded"),
        (ModelUnavailableError(), "model_unavailable"),
        (OSError(errno.ENOSPC, "No space left on device"), "server_storage_full"),
        (OSError(errno.EIO, "Input/output error"), "processing_failed"),
        (MemoryError(), "processing_failed"),
    ],
)
def test_pipeline_error_fails_job_with_code(device, create_runner, error, expected_code):
    job_id = device.create_job()

    create_runner(create_failing_pipeline(error)).run_next_job()

    job = device.get_job(job_id)
    assert (job["status"], job["error"]) == ("failed", expected_code)


def test_error_during_cleanup_keeps_code_of_original_error(device, create_runner):
    job_id = device.create_job()

    def fail_to_write_and_close(_):
        try:
            raise OSError(errno.ENOSPC, "No space left on device")
        finally:
            raise RuntimeError("close failed")

    create_runner(FakePipeline(fail_to_write_and_close)).run_next_job()

    assert device.get_job(job_id)["error"] == "server_storage_full"


def test_failed_job_leaves_no_files(device, create_runner, list_stored_paths):
    device.create_job()

    create_runner(create_failing_pipeline(RuntimeError())).run_next_job()

    assert list_stored_paths() == []


def test_delete_stops_running_job_at_next_progress_update(device, create_runner):
    job_id = device.create_job()
    segment_indexes = []

    def delete_during_second_segment(report_progress):
        for index in range(10):
            segment_indexes.append(index)
            if index == 1:
                device.delete_job(job_id)
            report_progress(Stage.SEPARATION, index / 10)

    create_runner(FakePipeline(delete_during_second_segment)).run_next_job()

    assert segment_indexes == [0, 1]


def test_files_written_after_delete_are_removed(device, create_runner, list_stored_paths):
    job_id = device.create_job()

    class DeletingPipeline(FakePipeline):
        def process_song(self, *arguments):
            device.delete_job(job_id)
            return super().process_song(*arguments)

    create_runner(DeletingPipeline()).run_next_job()

    assert list_stored_paths() == []


def test_job_continues_through_database_outage(device, create_runner, database):
    job_id = device.create_job()

    def report_during_outage(report_progress):
        with database.simulate_outage():
            report_progress(Stage.SEPARATION, 0.5)

    create_runner(FakePipeline(report_during_outage)).run_next_job()

    assert device.get_job(job_id)["status"] == "done"
