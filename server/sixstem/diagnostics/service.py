"""Rate limiting and storage of diagnostics events."""

from sixstem.diagnostics.models import DiagnosticsRecord
from sixstem.diagnostics.schemas import DiagnosticsEvent
from sixstem.errors import ApiError, ErrorCode
from sixstem.resources import Resources

_RATE_WINDOW_SECONDS = 60


async def check_rate_limit(resources: Resources, client_address: str) -> None:
    """Count one request. The counter, and with it client_address, expires with its window."""
    key = f"{resources.settings.redis_key_prefix}diagnostics-rate:{client_address}"
    async with resources.redis.pipeline(transaction=True) as transaction:
        transaction.set(key, 0, ex=_RATE_WINDOW_SECONDS, nx=True)
        transaction.incr(key)
        _, request_count = await transaction.execute()
    limit = resources.settings.max_diagnostics_requests_per_minute
    if request_count > limit:
        raise ApiError(ErrorCode.RATE_LIMITED, f"The limit is {limit} requests per minute")


async def store_events(resources: Resources, events: list[DiagnosticsEvent]) -> None:
    async with resources.session_factory.begin() as session:
        session.add_all(DiagnosticsRecord(**event.model_dump(by_alias=False)) for event in events)
