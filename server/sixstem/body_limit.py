"""Size limits on request bodies.

Starlette's own limit responds in plain text, and clients need an error code.
"""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sixstem.errors import ApiError, ErrorCode

# Limit of a JSON body, and the allowance for everything in an upload except the file.
MAX_METADATA_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Raises ApiError from receive() once the declared or received size exceeds the limit."""

    def __init__(self, app: ASGIApp, upload_path: str, max_upload_bytes: int) -> None:
        self._app = app
        self._upload_path = upload_path
        self._max_upload_bytes = max_upload_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        if scope["path"].removeprefix(scope["root_path"]) == self._upload_path:
            code, max_bytes = ErrorCode.FILE_TOO_LARGE, self._max_upload_bytes + MAX_METADATA_BYTES
        else:
            code, max_bytes = ErrorCode.REQUEST_TOO_LARGE, MAX_METADATA_BYTES
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise ApiError(code, f"The request body exceeds {max_bytes} bytes")
            return message

        await self._app(scope, receive_within_limit, send)
