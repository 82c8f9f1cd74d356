"""Parsing, storing and probing the multipart body of POST /jobs."""

from pathlib import Path

import aiofiles
import aiofiles.os
from fastapi import Request, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError

from sixstem.audio.errors import AudioError
from sixstem.audio.probing import probe_audio
from sixstem.errors import ApiError, ErrorCode
from sixstem.jobs.error_codes import get_job_error_code
from sixstem.jobs.schemas import JobErrorCode
from sixstem.schemas import Schema
from sixstem.settings import MEBIBYTE


class UploadForm(Schema):
    file: UploadFile = Field(description="MP3, WAV, M4A or AIFF. Its name and type are ignored.")
    title: str = Field(min_length=1, max_length=120, description="Validated but not stored.")


async def receive_upload(request: Request, source_path: Path, max_upload_bytes: int) -> None:
    """Write the uploaded file to source_path and verify that it holds supported audio."""
    try:
        async with request.form(max_files=1, max_fields=8) as fields:
            form = UploadForm.model_validate(dict(fields))
            if (form.file.size or 0) > max_upload_bytes:
                raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {max_upload_bytes} bytes")
            await _write_file(form.file, source_path)
        await run_in_threadpool(probe_audio, source_path)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    except AudioError as error:
        raise ApiError(ErrorCode(get_job_error_code(error)), str(error)) from error
    except OSError as error:
        if get_job_error_code(error) is JobErrorCode.SERVER_STORAGE_FULL:
            raise ApiError(ErrorCode.SERVER_STORAGE_FULL, "The disk is full") from error
        raise


async def _write_file(upload: UploadFile, path: Path) -> None:
    await aiofiles.os.makedirs(path.parent)
    async with aiofiles.open(path, "wb") as file:
        while chunk := await upload.read(MEBIBYTE):
            await file.write(chunk)
