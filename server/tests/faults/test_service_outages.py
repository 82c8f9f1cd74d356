from tests.support.device import get_error
from tests.support.waiting import wait_until


def test_jobs_finish_after_redis_restarts_empty(deployment, running_job_id, device):
    queued_job_id = device.create_job()

    deployment.redis.kill()
    wait_until(lambda: "Heartbeat failed" in deployment.read_log())
    deployment.redis.start()
    deployment.resume_jobs()

    assert device.wait_for_job_end(running_job_id)["status"] == "done"
    assert device.wait_for_job_end(queued_job_id)["status"] == "done"


def test_job_uploaded_during_redis_outage_finishes(deployment, worker, device):
    deployment.wait_until_healthy()

    deployment.redis.kill()
    job_id = device.create_job()
    deployment.redis.start()

    assert device.wait_for_job_end(job_id)["status"] == "done"


def test_one_message_drains_queue_whose_messages_were_lost(deployment, device):
    device.create_job()
    deployment.redis.kill()
    deployment.redis.start()
    deployment.wait_for_api()
    last_job_id = device.create_job()

    deployment.start_worker(SWEEP_INTERVAL_SECONDS="3600")

    assert device.wait_for_job_end(last_job_id)["status"] == "done"


def test_health_reports_redis_outage(deployment, device):
    deployment.redis.kill()

    assert deployment.get_health()["message"] == "Unavailable: redis, workers, models"


def test_job_whose_result_is_lost_in_database_outage_is_retried(
    deployment, running_job_id, device, database
):
    with database.simulate_outage():
        deployment.resume_jobs()
        wait_until(lambda: "record_result" in deployment.read_log())

    assert device.wait_for_job_end(running_job_id)["status"] == "done"


def test_api_returns_503_only_during_database_outage(deployment, device, database):
    job_id = device.create_job()

    with database.simulate_outage():
        response = device.send_request("GET", f"/jobs/{job_id}")
        health = deployment.get_health()

    assert get_error(response) == (503, "service_unavailable")
    assert health["database"] is False
    assert device.get_job(job_id)["status"] == "queued"


def test_job_finishes_across_api_restart(deployment, running_job_id, device):
    deployment.api.kill()
    deployment.resume_jobs()
    deployment.api.start()
    deployment.wait_for_api()

    assert device.wait_for_job_end(running_job_id)["status"] == "done"
