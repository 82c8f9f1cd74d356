from concurrent.futures import ThreadPoolExecutor

from sixstem.jobs.schemas import JobErrorCode
from sixstem.progress import Stage
from tests.support.database import expire_heartbeat, expire_job


def test_jobs_are_claimed_in_upload_order(device, job_queue):
    job_ids = [device.create_job() for _ in range(4)]

    assert [str(job_queue.claim_next_job().job_id) for _ in job_ids] == job_ids


def test_concurrent_claims_get_each_job_once(device, job_queue):
    job_ids = [device.create_job() for _ in range(6)]

    with ThreadPoolExecutor(12) as executor:
        attempts = list(executor.map(lambda _: job_queue.claim_next_job(), range(12)))

    assert sorted(str(attempt.job_id) for attempt in attempts if attempt) == sorted(job_ids)


def test_expired_job_is_not_claimed(device, engine, job_queue):
    expire_job(engine, device.create_job())

    assert job_queue.claim_next_job() is None


def test_job_with_recent_heartbeat_keeps_running(device, job_queue, runner):
    job_id = device.create_job()
    job_queue.claim_next_job()

    runner.recover_stalled_jobs()

    assert device.get_job(job_id)["status"] == "separating"


def test_stalled_job_returns_to_head_of_queue(device, engine, job_queue, runner):
    job_id = device.create_job()
    device.create_job()
    job_queue.record_progress(job_queue.claim_next_job(), Stage.CHORDS, 0.9)
    expire_heartbeat(engine, job_id)

    runner.recover_stalled_jobs()

    job = device.get_job(job_id)
    assert (job["status"], job["progress"], job["queuePosition"]) == ("queued", 0, 1)


def test_job_that_stalls_in_every_attempt_fails(device, engine, job_queue, runner, settings):
    job_id = device.create_job()

    for _ in range(settings.max_job_attempts):
        job_queue.claim_next_job()
        expire_heartbeat(engine, job_id)
        runner.recover_stalled_jobs()

    assert device.get_job(job_id)["error"] == "worker_lost"


def test_superseded_attempt_cannot_change_job(device, engine, job_queue):
    job_id = device.create_job()
    superseded_attempt = job_queue.claim_next_job()
    expire_heartbeat(engine, job_id)
    job_queue.requeue_stalled_jobs()
    job_queue.claim_next_job()

    job_queue.record_failure(superseded_attempt, JobErrorCode.PROCESSING_FAILED)

    assert device.get_job(job_id)["status"] == "separating"
