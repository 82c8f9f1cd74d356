"""Error codes of the HTTP API, and the handlers that render every error as {code, message}."""

import logging
from collections import defaultdict
from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from sixstem.schemas import Schema

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, RedisError)


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformed_request"
    NOT_FOUND = "not_found"
    JOB_NOT_FOUND = "job_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    JOB_NOT_DONE = "job_not_done"
    FILE_TOO_LARGE = "file_too_large"
    REQUEST_TOO_LARGE = "request_too_large"
    UNSUPPORTED_FORMAT = "unsupported_format"
    RANGE_NOT_SATISFIABLE = "range_not_satisfiable"
    INVALID_REQUEST = "invalid_request"
    CORRUPT_FILE = "corrupt_file"
    DURATION_EXCEEDED = "duration_exceeded"
    TOO_MANY_JOBS = "too_many_jobs"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    QUEUE_FULL = "queue_full"
    SERVICE_UNAVAILABLE = "service_unavailable"
    SERVER_STORAGE_FULL = "server_storage_full"


_STATUS_CODES = {
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.JOB_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.JOB_NOT_DONE: 409,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_FORMAT: 415,
    ErrorCode.RANGE_NOT_SATISFIABLE: 416,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.CORRUPT_FILE: 422,
    ErrorCode.DURATION_EXCEEDED: 422,
    ErrorCode.TOO_MANY_JOBS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.QUEUE_FULL: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.SERVER_STORAGE_FULL: 507,
}

# Codes for the HTTPExceptions that carry only a status.
_FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    416: ErrorCode.RANGE_NOT_SATISFIABLE,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(HTTPException):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(_STATUS_CODES[code], message)
        self.code = code


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI responses for codes and for the codes common to all routes."""
    codes_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.INVALID_REQUEST, ErrorCode.SERVICE_UNAVAILABLE):
        codes_by_status[_STATUS_CODES[code]].append(code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(error_codes)}
        for status_code, error_codes in sorted(codes_by_status.items())
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _render_error(error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.MALFORMED_REQUEST)
        return _render_error(code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        return _render_error(
            ErrorCode.INVALID_REQUEST, f"{first_error['msg']} at {list(first_error['loc'])}"
        )

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, error: ClientDisconnect) -> JSONResponse:
        return _render_error(ErrorCode.MALFORMED_REQUEST, "The request body is incomplete")

    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("PostgreSQL or Redis is unavailable: %r", error)
        return _render_error(ErrorCode.SERVICE_UNAVAILABLE, "A backing service is unavailable")

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return _render_error(ErrorCode.INTERNAL_ERROR, "Internal server error")


def _render_error(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), _STATUS_CODES[code], headers)
