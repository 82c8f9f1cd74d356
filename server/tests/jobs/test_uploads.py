import errno

import aiofiles
import pytest

from tests.support.device import SHORT_WAV, Device, create_wav, get_error

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
REJECTED_FILES = {
    "text": (b"These are lyrics, not audio.\n" * 100, (415, "unsupported_format")),
    "empty": (b"", (415, "unsupported_format")),
    "truncated_header": (SHORT_WAV[:20], (422, "corrupt_file")),
    "16_minutes": (create_wav(frame_count=16 * 60 * 8000), (422, "duration_exceeded")),
}


def test_upload_creates_queued_job(device):
    response = device.upload_file()

    assert response.status_code == 202
    job = device.get_job(response.json()["jobId"])
    assert (job["status"], job["progress"], job["stemKeys"]) == ("queued", 0, None)


def test_upload_stores_file_unchanged(device, settings):
    content = create_wav(frame_count=3_000_000)

    job_id = device.create_job(content)

    assert (settings.storage_directory / "jobs" / job_id / "source").read_bytes() == content


def test_file_name_and_title_reach_no_path(device, list_stored_paths):
    job_id = device.create_job(name="../../name.flac", title="../AC/DC\r\n\x00 🎸")

    assert [path.name for path in list_stored_paths()] == [job_id, "source"]


@pytest.mark.parametrize(("content", "expected"), REJECTED_FILES.values(), ids=REJECTED_FILES)
def test_upload_rejects_file_by_content(device, content, expected):
    assert get_error(device.upload_file(content, name="song.mp3")) == expected


def test_rejected_upload_leaves_no_files(device, list_stored_paths):
    device.upload_file(b"not audio")

    assert list_stored_paths() == []


@pytest.mark.parametrize("title", ["", "x" * 121], ids=["empty", "121_characters"])
def test_upload_rejects_title_of_invalid_length(device, title):
    assert get_error(device.upload_file(title=title)) == (422, "invalid_request")


def test_title_limit_counts_characters_not_bytes(device):
    assert device.upload_file(title="🎸" * 120).status_code == 202


def test_upload_requires_file(device):
    response = device.send_request("POST", "/jobs", data={"title": "Song"})

    assert get_error(response) == (422, "invalid_request")


def test_upload_rejects_malformed_multipart_body(device):
    response = device.send_request("POST", "/jobs", MULTIPART_HEADERS, content=b"no boundary")

    assert get_error(response) == (400, "malformed_request")


def test_upload_accepts_file_at_size_limit(create_client):
    device = Device(create_client(max_upload_bytes=len(SHORT_WAV)))

    assert device.upload_file(SHORT_WAV).status_code == 202


def test_upload_rejects_file_one_byte_over_size_limit(create_client):
    device = Device(create_client(max_upload_bytes=len(SHORT_WAV) - 1))

    assert get_error(device.upload_file(SHORT_WAV)) == (413, "file_too_large")


def test_upload_rejects_oversized_content_length(device):
    headers = {**MULTIPART_HEADERS, "Content-Length": str(10**10)}

    assert get_error(device.send_request("POST", "/jobs", headers)) == (413, "file_too_large")


def test_upload_reports_full_disk(device, monkeypatch):
    def raise_no_space(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(aiofiles, "open", raise_no_space)

    assert get_error(device.upload_file()) == (507, "server_storage_full")
