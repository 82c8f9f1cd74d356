"""Request parameters that the job routes share."""

from typing import Annotated
from uuid import UUID

from fastapi import Header, Path

JobId = Annotated[UUID, Path(alias="id")]
DeviceId = Annotated[
    UUID, Header(alias="X-Device-Id", description="Random ID of the install that owns the job.")
]
