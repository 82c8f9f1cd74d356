"""Routes that serve the result files of a job."""

from pathlib import Path
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Depends, HTTPException
from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

from sixstem.analysis.schemas import Waveforms
from sixstem.errors import ApiError, ErrorCode, describe_errors
from sixstem.jobs import service
from sixstem.jobs.parameters import NO_STORE_HEADERS, DeviceId, JobId
from sixstem.resources import ResourcesDependency
from sixstem.result_files import get_spectrogram_path, get_stem_path, get_waveforms_path
from sixstem.stems import StemKind

router = APIRouter(
    prefix="/jobs/{id}",
    tags=["jobs"],
    responses=describe_errors(
        ErrorCode.MALFORMED_REQUEST,
        ErrorCode.JOB_NOT_FOUND,
        ErrorCode.JOB_NOT_DONE,
        ErrorCode.RANGE_NOT_SATISFIABLE,
    ),
)


class ResultFileResponse(FileResponse):
    """Raises the Range errors that FileResponse sends as plain text, so that they get a code."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_or_raise(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] >= 400:
                content_range = Headers(raw=message["headers"]).get("Content-Range")
                headers = {"Content-Range": content_range} if content_range else None
                raise HTTPException(message["status"], "Invalid Range header", headers)
            await send(message)

        await super().__call__(scope, receive, send_or_raise)


async def get_result_directory(
    resources: ResourcesDependency, job_id: JobId, device_id: DeviceId
) -> Path:
    return await service.get_result_directory(resources, job_id, device_id)


ResultDirectory = Annotated[Path, Depends(get_result_directory)]


@router.get(
    "/stems/{kind}",
    response_class=FileResponse,
    responses={200: {"content": {"audio/wav": {}}}, 206: {"content": {"audio/wav": {}}}},
)
async def get_stem(result_directory: ResultDirectory, kind: StemKind) -> FileResponse:
    """Download one stem as 16-bit stereo WAV. Supports range requests."""
    return await _serve_file(get_stem_path(result_directory, kind), "audio/wav")


@router.get("/waveforms", response_model=Waveforms)
async def get_waveforms(result_directory: ResultDirectory) -> FileResponse:
    return await _serve_file(get_waveforms_path(result_directory), "application/json")


@router.get(
    "/spectrogram", response_class=FileResponse, responses={200: {"content": {"image/png": {}}}}
)
async def get_spectrogram(result_directory: ResultDirectory) -> FileResponse:
    """Download the spectrogram of the mix, with a logarithmic frequency axis."""
    return await _serve_file(get_spectrogram_path(result_directory), "image/png")


async def _serve_file(path: Path, media_type: str) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.JOB_NOT_FOUND, f"{path.name} has been deleted") from error
    return ResultFileResponse(
        path, headers=NO_STORE_HEADERS, media_type=media_type, stat_result=stat_result
    )
