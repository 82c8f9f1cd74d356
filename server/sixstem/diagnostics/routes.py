"""The diagnostics route."""

from fastapi import APIRouter, Request

from sixstem.diagnostics.schemas import DiagnosticsBatch
from sixstem.diagnostics.service import check_rate_limit, store_events
from sixstem.errors import ErrorCode, describe_errors
from sixstem.resources import ResourcesDependency

router = APIRouter(tags=["diagnostics"])


@router.post(
    "/diagnostics",
    status_code=204,
    responses=describe_errors(
        ErrorCode.MALFORMED_REQUEST, ErrorCode.REQUEST_TOO_LARGE, ErrorCode.RATE_LIMITED
    ),
)
async def record_diagnostics(
    request: Request, resources: ResourcesDependency, batch: DiagnosticsBatch
) -> None:
    await check_rate_limit(resources, request.client.host if request.client else "unknown")
    await store_events(resources, batch.events)
