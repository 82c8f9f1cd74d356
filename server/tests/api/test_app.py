import subprocess
import sys
from uuid import uuid4

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from sixstem.jobs.models import Job
from tests.support.database import SERVER_DIRECTORY
from tests.support.device import get_error

ALLOWED_ORIGIN = "http://localhost:5173"


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "x-device-id,idempotency-key,content-type",
    }
    return client.options("/jobs", headers=headers)


def run_python(*arguments):
    """Return the output of the interpreter, run with no environment variables."""
    return subprocess.check_output([sys.executable, *arguments], env={}, text=True)


def test_cors_allows_configured_origin(create_client):
    response = send_preflight(create_client(cors_origins=[ALLOWED_ORIGIN]), ALLOWED_ORIGIN)

    assert response.is_success
    assert response.headers["Access-Control-Allow-Origin"] == ALLOWED_ORIGIN


def test_cors_rejects_other_origin(create_client):
    response = send_preflight(create_client(cors_origins=[ALLOWED_ORIGIN]), "http://localhost:1")

    assert "Access-Control-Allow-Origin" not in response.headers


def test_unknown_path_has_error_code(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_error_code(client):
    assert get_error(client.put("/jobs")) == (405, "method_not_allowed")


def test_health_returns_503_without_worker(client):
    response = client.get("/health")

    assert response.status_code == 503
    assert response.json() == {
        "code": "service_unavailable",
        "message": "Unavailable: workers, models",
        "database": True,
        "redis": True,
        "workers": False,
        "models": False,
    }


def test_database_error_omits_device_id(engine):
    device_id = uuid4()

    with engine.connect() as connection, pytest.raises(DBAPIError) as error:
        connection.execute(select(text("missing_column")).where(Job.device_id == device_id))

    assert str(device_id) not in str(error.value)


def test_api_does_not_import_torch():
    output = run_python("-c", "import sys, sixstem.api; print('torch' in sys.modules)")

    assert output.strip() == "False"


def test_openapi_file_is_current():
    assert run_python("-m", "sixstem.openapi") == (SERVER_DIRECTORY / "openapi.json").read_text()
