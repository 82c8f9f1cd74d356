import hashlib
from dataclasses import replace
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest

from sixstem.weights import WEIGHT_FILES, ModelUnavailableError, WeightFile, fetch_weight_file

CONTENT = b"model weights"


@pytest.fixture
def weight_file(tmp_path_factory, monkeypatch):
    """A weight file that an HTTP server on loopback serves."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    served_directory = tmp_path_factory.mktemp("served")
    (served_directory / "model.th").write_bytes(CONTENT)
    handler = partial(SimpleHTTPRequestHandler, directory=served_directory)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever).start()
        base_url = f"http://127.0.0.1:{server.server_port}"
        yield WeightFile("model.th", base_url, hashlib.sha256(CONTENT).hexdigest())
        server.shutdown()


@pytest.fixture
def unavailable_weight_file(weight_file):
    return replace(weight_file, base_url=f"{weight_file.base_url}/missing")


def test_missing_file_is_downloaded(weight_file, tmp_path):
    assert fetch_weight_file(weight_file, tmp_path / "models").read_bytes() == CONTENT


def test_existing_file_needs_no_download(unavailable_weight_file, tmp_path):
    (tmp_path / "model.th").write_bytes(CONTENT)

    assert fetch_weight_file(unavailable_weight_file, tmp_path) == tmp_path / "model.th"


def test_truncated_file_is_downloaded_again(weight_file, tmp_path):
    (tmp_path / "model.th").write_bytes(CONTENT[:5])

    assert fetch_weight_file(weight_file, tmp_path).read_bytes() == CONTENT


def test_download_with_wrong_hash_is_discarded(weight_file, tmp_path):
    with pytest.raises(ModelUnavailableError):
        fetch_weight_file(replace(weight_file, sha256="0" * 64), tmp_path)

    assert list(tmp_path.iterdir()) == []


def test_failed_download_names_all_files_and_their_directory(unavailable_weight_file, tmp_path):
    with pytest.raises(ModelUnavailableError) as error:
        fetch_weight_file(unavailable_weight_file, tmp_path)

    assert str(tmp_path) in str(error.value)
    assert all(file.name in str(error.value) for file in WEIGHT_FILES)
