import json
from uuid import uuid4

import pytest
from sqlalchemy import select

from sixstem.diagnostics.models import DiagnosticsRecord
from tests.support.device import get_error

VALUES = {"format": "mp3_320", "durationMs": 1250, "isRetry": True}
EVENT = {"name": "export_failed", "appVersion": "1.0.0", "platform": "ios", "values": VALUES}
INVALID_FIELDS = {
    "sentence_as_name": {"name": "Export failed"},
    "sentence_as_value": {"values": {"title": "My favourite song"}},
    "sentence_as_key": {"values": {"My favourite song": 1}},
    "file_name": {"values": {"file": "song.mp3"}},
    "uuid": {"values": {"device": str(uuid4())}},
    "nested_value": {"values": {"song": {"title": "x"}}},
    "nan": {"values": {"driftMs": float("nan")}},
    "17_values": {"values": {f"key{index}": index for index in range(17)}},
}


def post_events(client, events):
    body = json.dumps({"events": events})
    return client.post("/diagnostics", content=body, headers={"Content-Type": "application/json"})


def test_only_declared_fields_of_event_are_stored(device, engine):
    event = {**EVENT, "deviceId": device.id, "title": "Song"}

    response = device.send_request("POST", "/diagnostics", json={"events": [event]})

    assert response.status_code == 204
    with engine.connect() as connection:
        row = dict(connection.execute(select(DiagnosticsRecord)).mappings().one())
    del row["id"], row["created_at"]
    assert row == {
        "name": "export_failed",
        "app_version": "1.0.0",
        "platform": "ios",
        "values": VALUES,
    }


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_event_is_rejected(client, fields):
    assert get_error(post_events(client, [{**EVENT, **fields}])) == (422, "invalid_request")


def test_batch_of_51_events_is_rejected(client):
    assert get_error(post_events(client, [EVENT] * 51)) == (422, "invalid_request")


def test_oversized_body_is_rejected(client):
    assert get_error(post_events(client, [EVENT] * 1000)) == (413, "request_too_large")


def test_request_over_rate_limit_is_rejected(create_client):
    client = create_client(max_diagnostics_requests_per_minute=2)

    status_codes = [post_events(client, [EVENT]).status_code for _ in range(3)]

    assert status_codes == [204, 204, 429]


def test_rate_limit_counter_expires_within_a_minute(client, redis, settings):
    post_events(client, [EVENT])

    (key,) = redis.keys(f"{settings.redis_key_prefix}*")
    assert 0 < redis.ttl(key) <= 60
