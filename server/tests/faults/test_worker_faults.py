import time

from tests.support.database import expire_job
from tests.support.deployment import HEARTBEAT_TIMEOUT_SECONDS
from tests.support.device import create_wav
from tests.support.waiting import wait_until


def test_upload_starts_job_without_sweep(deployment, device):
    deployment.start_worker(SWEEP_INTERVAL_SECONDS="3600")

    assert device.wait_for_job_end(device.create_job())["status"] == "done"


def test_two_workers_share_one_queue(deployment, worker, device):
    deployment.start_worker()
    deployment.pause_jobs()

    job_ids = [device.create_job() for _ in range(6)]
    deployment.wait_for_run_count(2)
    deployment.resume_jobs()

    assert [device.wait_for_job_end(job_id)["status"] for job_id in job_ids] == ["done"] * 6
    assert len(deployment.get_run_pids()) == 6
    assert len(set(deployment.get_run_pids())) == 2


def test_job_of_killed_worker_is_retried(
    deployment, worker, device, running_job_id, list_stored_paths
):
    worker.kill()
    deployment.resume_jobs()
    worker.start()

    assert device.wait_for_job_end(running_job_id)["status"] == "done"
    assert "attempt-1" not in [path.name for path in list_stored_paths()]


def test_job_that_kills_its_worker_fails_without_blocking_queue(deployment, device):
    crashing_file = create_wav(frame_count=1234)
    (deployment.control_directory / "crash").write_bytes(crashing_file)
    crashing_job_id = device.create_job(crashing_file)
    next_job_id = device.create_job()

    deployment.start_worker(MAX_JOB_ATTEMPTS="2")

    assert device.wait_for_job_end(crashing_job_id)["error"] == "worker_lost"
    assert device.wait_for_job_end(next_job_id)["status"] == "done"


def test_job_without_progress_updates_is_not_taken_by_idle_worker(
    deployment, running_job_id, device
):
    deployment.start_worker(CELERY_WORKER_LOGLEVEL="INFO")
    wait_until(lambda: "succeeded" in deployment.read_log())

    time.sleep(HEARTBEAT_TIMEOUT_SECONDS + 1)
    deployment.resume_jobs()

    assert device.wait_for_job_end(running_job_id)["status"] == "done"
    assert len(deployment.get_run_pids()) == 1


def test_job_over_timeout_fails(deployment, device):
    deployment.pause_jobs()
    deployment.start_worker(JOB_TIMEOUT_SECONDS="2")

    assert device.wait_for_job_end(device.create_job())["error"] == "processing_failed"


def test_busy_worker_is_healthy(deployment, running_job_id):
    time.sleep(HEARTBEAT_TIMEOUT_SECONDS + 1)

    assert deployment.client.get("/health").status_code == 200


def test_health_reports_killed_worker(deployment, worker):
    deployment.wait_until_healthy()

    worker.kill()

    wait_until(lambda: deployment.get_health().get("message") == "Unavailable: workers, models")


def test_worker_without_weights_recovers_when_they_appear(deployment, device):
    weights_path = deployment.control_directory / "weights"
    weights_path.unlink()
    deployment.start_worker()
    job_without_weights = device.wait_for_job_end(device.create_job())

    weights_path.touch()
    deployment.wait_until_healthy()

    assert job_without_weights["error"] == "model_unavailable"
    assert device.wait_for_job_end(device.create_job())["status"] == "done"


def test_scheduled_cleanup_deletes_expired_job(deployment, device, engine, list_stored_paths):
    expire_job(engine, device.create_job())
    assert list_stored_paths()

    deployment.start_worker(CLEANUP_INTERVAL_SECONDS="0.5")

    wait_until(lambda: list_stored_paths() == [])
