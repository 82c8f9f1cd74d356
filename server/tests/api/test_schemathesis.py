"""Generated valid and invalid requests for every operation of openapi.json."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.database import SERVER_DIRECTORY
from tests.support.deployment import Deployment

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json", config=schemathesis.Config(seed=1)
)


@pytest.fixture(scope="module")
def base_url(database, tmp_path_factory):
    with Deployment(database.url, tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.start_worker()
        deployment.wait_until_healthy()
        yield str(deployment.client.base_url)


@schema.parametrize()
@hypothesis.settings(max_examples=40, derandomize=True, database=None, deadline=None)
def test_response_conforms_to_schema(case, base_url):
    case.call_and_validate(base_url=base_url, checks=CHECKS)
