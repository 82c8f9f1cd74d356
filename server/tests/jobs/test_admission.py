from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.database import expire_job
from tests.support.device import Device, get_error

KEY = uuid4()


def call_concurrently(function, call_count=8):
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
    return [future.result() for future in futures]


def test_repeated_idempotency_key_returns_same_job(device):
    assert device.create_job(idempotency_key=KEY) == device.create_job(idempotency_key=KEY)


def test_uploads_without_idempotency_key_create_separate_jobs(device):
    assert device.create_job() != device.create_job()


def test_idempotency_key_is_scoped_to_device(client, device):
    assert device.create_job(idempotency_key=KEY) != Device(client).create_job(idempotency_key=KEY)


def test_idempotency_key_of_expired_job_creates_new_job(device, engine):
    expired_id = device.create_job(idempotency_key=KEY)
    expire_job(engine, expired_id)

    assert device.create_job(idempotency_key=KEY) != expired_id


def test_concurrent_uploads_with_one_idempotency_key_store_one_job(device, list_stored_paths):
    job_ids = call_concurrently(lambda: device.create_job(idempotency_key=KEY))

    assert len(set(job_ids)) == 1
    assert [path.name for path in list_stored_paths()] == [job_ids[0], "source"]


def test_repeated_idempotency_key_is_exempt_from_limits(create_client):
    device = Device(create_client(max_active_jobs_per_device=1))
    job_id = device.create_job(idempotency_key=KEY)

    assert device.create_job(idempotency_key=KEY) == job_id


def test_device_limit_rejects_upload(create_client):
    device = Device(create_client(max_active_jobs_per_device=1))
    device.create_job()

    assert get_error(device.upload_file()) == (429, "too_many_jobs")


def test_device_limit_ignores_other_devices(create_client):
    client = create_client(max_active_jobs_per_device=1)
    Device(client).create_job()

    assert Device(client).upload_file().status_code == 202


def test_device_limit_ignores_done_jobs(create_client, runner):
    device = Device(create_client(max_active_jobs_per_device=1))
    device.create_job()
    runner.run_next_job()

    assert device.upload_file().status_code == 202


def test_device_limit_holds_for_concurrent_uploads(create_client):
    device = Device(create_client(max_active_jobs_per_device=2))

    responses = call_concurrently(device.upload_file, call_count=8)

    assert sorted(response.status_code for response in responses) == [202] * 2 + [429] * 6


def test_full_queue_rejects_upload(create_client):
    client = create_client(max_queued_jobs=1)
    Device(client).create_job()

    assert get_error(Device(client).upload_file()) == (503, "queue_full")


def test_low_disk_space_rejects_upload(create_client):
    device = Device(create_client(min_free_disk_bytes=2**62))

    assert get_error(device.upload_file()) == (507, "server_storage_full")
