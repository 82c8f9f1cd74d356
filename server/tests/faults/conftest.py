import pytest

from tests.support.deployment import Deployment
from tests.support.device import Device


@pytest.fixture
def deployment(database, engine, tmp_path):
    with Deployment(database.url, tmp_path) as deployment:
        yield deployment


@pytest.fixture
def worker(deployment):
    return deployment.start_worker()


@pytest.fixture
def device(deployment):
    deployment.wait_for_api()
    return Device(deployment.client)


@pytest.fixture
def running_job_id(deployment, worker, device):
    """A job that runs until deployment.resume_jobs() is called."""
    deployment.pause_jobs()
    job_id = device.create_job()
    deployment.wait_for_run_count(1)
    return job_id
