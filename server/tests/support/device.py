"""An API client with a device ID of its own."""

import io
import wave
from contextlib import contextmanager
from uuid import uuid4

from tests.support.waiting import wait_until


def create_wav(frame_count=800, sample_rate=8000):
    """Return a silent 8-bit mono WAV file."""
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(1)
        file.setframerate(sample_rate)
        file.writeframes(b"\x80" * frame_count)
    return buffer.getvalue()


SHORT_WAV = create_wav()


def get_error(response):
    return response.status_code, response.json()["code"]


class Device:
    def __init__(self, client):
        self.client = client
        self.id = str(uuid4())

    def send_request(self, method, path, headers=None, **options):
        headers = {"X-Device-Id": self.id, **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def upload_file(self, content=SHORT_WAV, name="song.wav", title="Song", idempotency_key=None):
        headers = {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}
        return self.send_request(
            "POST", "/jobs", headers, files={"file": (name, content)}, data={"title": title}
        )

    def create_job(self, content=SHORT_WAV, **options):
        return self.upload_file(content, **options).raise_for_status().json()["jobId"]

    def get_job(self, job_id):
        return self.send_request("GET", f"/jobs/{job_id}").raise_for_status().json()

    def delete_job(self, job_id):
        self.send_request("DELETE", f"/jobs/{job_id}").raise_for_status()

    def wait_for_job_end(self, job_id):
        wait_until(lambda: self.get_job(job_id)["status"] in ("done", "failed"))
        return self.get_job(job_id)

    @contextmanager
    def subscribe_to_job(self, job_id):
        with self.client.websocket_connect(f"/jobs/{job_id}/events") as websocket:
            websocket.send_json({"deviceId": self.id})
            yield websocket
