from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from sixstem.stems import StemKind
from tests.support.database import expire_job
from tests.support.device import Device, get_error
from tests.support.fake_pipeline import WAVEFORMS

DOWNLOAD_SUFFIXES = ["/stems/vocals", "/waveforms", "/spectrogram"]
for_each_job_route = pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), *[("GET", suffix) for suffix in DOWNLOAD_SUFFIXES]],
)


def test_get_job_returns_results_when_done(device, done_job_id):
    job = device.get_job(done_job_id)

    del job["expiresAt"]
    assert job == {
        "status": "done",
        "progress": 100,
        "stage": None,
        "error": None,
        "queuePosition": None,
        "stemKeys": {kind: f"jobs/{done_job_id}/stems/{kind}" for kind in StemKind},
        "sampleRate": 44100,
        "durationMs": 2000,
        "chords": [
            {"startMs": 0, "endMs": 2000, "symbol": "Bbm7", "root": "Bb", "quality": "min7"}
        ],
        "key": "Bb minor",
        "bpm": 120.0,
        "beatOffsetMs": 250,
        "beatTimesMs": [250, 750],
        "downbeatTimesMs": [250],
    }


def test_job_expires_after_seven_days(device):
    job = device.get_job(device.create_job())

    retention = datetime.fromisoformat(job["expiresAt"]) - datetime.now(UTC)
    assert retention / timedelta(days=1) == pytest.approx(7, abs=0.05)


def test_queue_position_counts_earlier_queued_jobs_of_all_devices(client, device, job_queue):
    for _ in range(3):
        Device(client).create_job()
    job_id = device.create_job()
    Device(client).create_job()

    job_queue.claim_next_job()

    assert device.get_job(job_id)["queuePosition"] == 3


@for_each_job_route
def test_route_returns_404_for_other_device_id(client, done_job_id, method, suffix):
    response = Device(client).send_request(method, f"/jobs/{done_job_id}{suffix}")

    assert get_error(response) == (404, "job_not_found")


@for_each_job_route
def test_route_returns_404_for_expired_job(device, engine, done_job_id, method, suffix):
    expire_job(engine, done_job_id)

    response = device.send_request(method, f"/jobs/{done_job_id}{suffix}")

    assert get_error(response) == (404, "job_not_found")


@for_each_job_route
def test_route_requires_device_id(client, method, suffix):
    assert get_error(client.request(method, f"/jobs/{uuid4()}{suffix}")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("suffix", "media_type", "content"),
    [
        *[(f"/stems/{kind}", "audio/wav", f"{kind} samples") for kind in StemKind],
        ("/waveforms", "application/json", WAVEFORMS.model_dump_json()),
        ("/spectrogram", "image/png", "spectrogram pixels"),
    ],
)
def test_download_returns_result_file(device, done_job_id, suffix, media_type, content):
    response = device.send_request("GET", f"/jobs/{done_job_id}{suffix}")

    assert response.text == content
    assert response.headers["Content-Type"] == media_type
    assert response.headers["Content-Length"] == str(len(content))


@pytest.mark.parametrize("suffix", ["", *DOWNLOAD_SUFFIXES])
def test_response_is_not_cacheable(device, done_job_id, suffix):
    response = device.send_request("GET", f"/jobs/{done_job_id}{suffix}")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("suffix", DOWNLOAD_SUFFIXES)
def test_download_returns_409_before_job_is_done(device, suffix):
    response = device.send_request("GET", f"/jobs/{device.create_job()}{suffix}")

    assert get_error(response) == (409, "job_not_done")


def test_download_returns_404_if_file_is_missing(device, done_job_id, settings):
    next(settings.storage_directory.rglob("bass.wav")).unlink()

    response = device.send_request("GET", f"/jobs/{done_job_id}/stems/bass")

    assert get_error(response) == (404, "job_not_found")


def test_get_stem_returns_requested_range(device, done_job_id):
    response = device.send_request("GET", f"/jobs/{done_job_id}/stems/bass", {"Range": "bytes=5-"})

    assert (response.status_code, response.text) == (206, "samples")


def test_get_stem_rejects_range_past_end_of_file(device, done_job_id):
    response = device.send_request("GET", f"/jobs/{done_job_id}/stems/bass", {"Range": "bytes=99-"})

    assert get_error(response) == (416, "range_not_satisfiable")


def test_get_stem_rejects_unknown_kind(device, done_job_id):
    response = device.send_request("GET", f"/jobs/{done_job_id}/stems/source")

    assert get_error(response) == (422, "invalid_request")


def test_deleted_job_returns_404(device, done_job_id):
    device.delete_job(done_job_id)

    assert get_error(device.send_request("GET", f"/jobs/{done_job_id}")) == (404, "job_not_found")


def test_delete_job_leaves_no_files(device, done_job_id, list_stored_paths):
    device.delete_job(done_job_id)

    assert list_stored_paths() == []


def test_delete_by_other_device_keeps_results(client, device, done_job_id):
    Device(client).send_request("DELETE", f"/jobs/{done_job_id}")

    assert device.send_request("GET", f"/jobs/{done_job_id}/stems/bass").status_code == 200
