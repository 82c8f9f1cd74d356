import pytest
from fastapi import WebSocketDisconnect

from sixstem.jobs import event_routes
from sixstem.jobs.channels import get_job_channel
from sixstem.progress import Stage
from tests.support.device import Device
from tests.support.fake_pipeline import FakePipeline, create_failing_pipeline
from tests.support.waiting import TIMEOUT_SECONDS


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_first_event_is_current_progress(device):
    with device.subscribe_to_job(device.create_job()) as websocket:
        assert websocket.receive_json() == {
            "status": "queued",
            "progress": 0,
            "stage": None,
            "error": None,
            "queuePosition": 1,
        }


def test_progress_update_is_published_on_job_channel(device, create_runner, redis):
    messages = []

    def report_and_receive(report_progress):
        report_progress(Stage.SEPARATION, 0.4)
        messages.append(pubsub.get_message(timeout=TIMEOUT_SECONDS))

    with redis.pubsub() as pubsub:
        pubsub.subscribe(get_job_channel(device.create_job()))
        messages.append(pubsub.get_message(timeout=TIMEOUT_SECONDS))
        create_runner(FakePipeline(report_and_receive)).run_next_job()

    assert [message["type"] for message in messages] == ["subscribe", "message"]


def test_published_change_is_sent_without_periodic_refresh(device, job_queue, redis, monkeypatch):
    monkeypatch.setattr(event_routes, "_REFRESH_INTERVAL_SECONDS", None)
    job_id = device.create_job()
    attempt = job_queue.claim_next_job()

    with device.subscribe_to_job(job_id) as websocket:
        percentages = [websocket.receive_json()["progress"]]
        for fraction in (0.2, 0.4, 0.6):
            job_queue.record_progress(attempt, Stage.SEPARATION, fraction)
            redis.publish(get_job_channel(job_id), "")
            percentages.append(websocket.receive_json()["progress"])

    assert percentages == [0, 20, 40, 60]


def test_queue_position_change_is_sent(device, job_queue):
    device.create_job()
    with device.subscribe_to_job(device.create_job()) as websocket:
        websocket.receive_json()

        job_queue.claim_next_job()

        assert websocket.receive_json()["queuePosition"] == 1


def test_websocket_closes_after_done(device, done_job_id):
    with device.subscribe_to_job(done_job_id) as websocket:
        assert websocket.receive_json()["status"] == "done"
        assert receive_close_code(websocket) == 1000


def test_websocket_closes_after_failed(device, create_runner):
    job_id = device.create_job()
    create_runner(create_failing_pipeline(RuntimeError())).run_next_job()

    with device.subscribe_to_job(job_id) as websocket:
        assert websocket.receive_json()["error"] == "processing_failed"
        assert receive_close_code(websocket) == 1000


def test_websocket_closes_with_4404_for_other_device_id(client, device):
    with Device(client).subscribe_to_job(device.create_job()) as websocket:
        assert receive_close_code(websocket) == 4404


def test_websocket_closes_with_4404_when_job_is_deleted(device):
    job_id = device.create_job()
    with device.subscribe_to_job(job_id) as websocket:
        websocket.receive_json()

        device.delete_job(job_id)

        assert receive_close_code(websocket) == 4404


@pytest.mark.parametrize(
    "payload", [{"text": "not JSON"}, {"text": '{"deviceId": 1}'}, {"bytes": b"\xff"}]
)
def test_websocket_closes_with_1008_for_invalid_first_message(client, device, payload):
    with client.websocket_connect(f"/jobs/{device.create_job()}/events") as websocket:
        websocket.send({"type": "websocket.receive", **payload})

        assert receive_close_code(websocket) == 1008
