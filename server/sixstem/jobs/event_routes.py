"""The WebSocket route that streams the progress of a job."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from sixstem.errors import OUTAGE_ERRORS, ErrorCode
from sixstem.jobs.channels import get_job_channel
from sixstem.jobs.parameters import JobId
from sixstem.jobs.schemas import JobProgress, JobStatus
from sixstem.jobs.service import JobNotFoundError, get_job_details
from sixstem.resources import Resources, ResourcesDependency
from sixstem.schemas import Schema

router = APIRouter()

_FIRST_MESSAGE_TIMEOUT_SECONDS = 10
# Bounds the delay of the changes that are not published: queue position, deletion and expiry.
_REFRESH_INTERVAL_SECONDS = 2
_JOB_NOT_FOUND_CLOSE_CODE = 4404


class Subscription(Schema):
    """The first client message. A URL parameter would put the device ID in access logs."""

    device_id: UUID


@router.websocket("/jobs/{id}/events")
async def stream_job_events(
    websocket: WebSocket, resources: ResourcesDependency, job_id: JobId
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            device_id = await _receive_device_id(websocket)
            await _send_progress(websocket, resources, job_id, device_id)
        except (ValidationError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_REQUEST)
        except JobNotFoundError:
            await websocket.close(_JOB_NOT_FOUND_CLOSE_CODE, ErrorCode.JOB_NOT_FOUND)
        except OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)
        else:
            await websocket.close()


async def _receive_device_id(websocket: WebSocket) -> UUID:
    async with asyncio.timeout(_FIRST_MESSAGE_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return Subscription.model_validate_json(message.get("text") or "").device_id


async def _send_progress(
    websocket: WebSocket, resources: Resources, job_id: UUID, device_id: UUID
) -> None:
    """Send the current JobProgress and each change until the job ends."""
    disconnection = asyncio.create_task(_wait_for_disconnect(websocket))
    try:
        async with resources.redis.pubsub() as pubsub:
            await pubsub.subscribe(get_job_channel(job_id))
            previous_message = None
            while not disconnection.done():
                details = await get_job_details(resources, job_id, device_id)
                message = details.model_dump_json(include=set(JobProgress.model_fields))
                if message != previous_message:
                    await websocket.send_text(message)
                    previous_message = message
                if details.status in (JobStatus.DONE, JobStatus.FAILED):
                    return
                await pubsub.get_message(timeout=_REFRESH_INTERVAL_SECONDS)
        raise WebSocketDisconnect
    finally:
        disconnection.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
