"""Parameters and headers that the job routes share."""

from typing import Annotated
from uuid import UUID

from fastapi import Header, Path

# HTTP caches ignore X-Device-Id, so they could serve a job to another device or a stale poll.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

JobId = Annotated[UUID, Path(alias="id")]
DeviceId = Annotated[
    UUID, Header(alias="X-Device-Id", description="Random ID of the install that owns the job.")
]
