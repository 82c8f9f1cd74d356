"""Behaviour of the API that only real sockets and real logs show."""

import json
from contextlib import closing, contextmanager
from http.client import HTTPConnection

from redis import Redis
from websockets.sync.client import connect

from tests.support.device import SHORT_WAV
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

MULTIPART_PREFIX = (
    b'--boundary\r\nContent-Disposition: form-data; name="title"\r\n\r\nSong\r\n'
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="song.wav"\r\n\r\n'
)


@contextmanager
def start_upload(device, content):
    """Send the first chunk of a chunked upload and leave the request unfinished."""
    url = device.client.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", "/jobs")
        connection.putheader("X-Device-Id", device.id)
        connection.putheader("Content-Type", "multipart/form-data; boundary=boundary")
        connection.putheader("Transfer-Encoding", "chunked")
        chunk = MULTIPART_PREFIX + content
        connection.endheaders(b"%x\r\n%b\r\n" % (len(chunk), chunk))
        yield connection


@contextmanager
def subscribe_to_job(device, job_id):
    url = device.client.base_url.copy_with(scheme="ws", path=f"/jobs/{job_id}/events")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(json.dumps({"deviceId": device.id}))
        websocket.recv(TIMEOUT_SECONDS)
        yield websocket


def test_oversized_upload_is_rejected_before_it_ends(device):
    with start_upload(device, bytes(2_000_000)) as connection:
        assert json.load(connection.getresponse())["code"] == "file_too_large"


def test_upload_over_device_limit_is_rejected_before_it_ends(device, settings):
    for _ in range(settings.max_active_jobs_per_device):
        device.create_job()

    with start_upload(device, b"") as connection:
        assert json.load(connection.getresponse())["code"] == "too_many_jobs"


def test_interrupted_upload_creates_no_job(deployment, device, list_stored_paths):
    with start_upload(device, SHORT_WAV):
        pass

    job_id = device.create_job()

    assert [path.name for path in list_stored_paths()] == [job_id, "source"]
    assert "Traceback" not in deployment.read_log()


def test_closed_websocket_releases_its_subscription(deployment, device):
    with Redis.from_url(deployment.redis_url) as redis:
        with subscribe_to_job(device, device.create_job()):
            wait_until(redis.pubsub_channels)

        wait_until(lambda: redis.pubsub_channels() == [])


def test_websocket_closes_with_1013_in_redis_outage(deployment, device):
    with subscribe_to_job(device, device.create_job()) as websocket:
        deployment.redis.kill()

        wait_until(lambda: websocket.close_code == 1013)


def test_logs_omit_device_id(deployment, running_job_id, device, database):
    with subscribe_to_job(device, running_job_id), database.simulate_outage():
        device.upload_file()
        device.send_request("GET", f"/jobs/{running_job_id}")
    device.delete_job(running_job_id)

    assert running_job_id in deployment.read_log()
    assert device.id not in deployment.read_log()
