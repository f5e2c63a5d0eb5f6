import time
from collections.abc import Collection
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lunula.errors import ApiError, ErrorCode
from lunula.web.error_handlers import create_error_response

REQUEST_ID_HEADER = "X-Request-ID"
MAX_JSON_BYTES = 128 * 1024

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id and one log line, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp):
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers[REQUEST_ID_HEADER] = request_id
                # Phones cache responses on disk, and these hold tokens, balances and photos.
                headers["Cache-Control"] = "no-store"
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("request_failed")
            if status_code is None:
                error = ApiError(ErrorCode.INTERNAL_ERROR, f"request {request_id} failed")
                await create_error_response(error)(scope, receive, send_with_headers)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The route's template, since a client may put anything in a URL.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class BodyLimitMiddleware:
    """Limits request bodies to `MAX_JSON_BYTES`. Starlette's own limit answers in plain text."""

    def __init__(self, app: ASGIApp, exempt_paths: Collection[str]):
        self._app = app
        self._exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] in self._exempt_paths:
            await self._app(scope, receive, send)
            return
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_JSON_BYTES:
                detail = f"request body exceeds max_json_bytes={MAX_JSON_BYTES}"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
            return message

        await self._app(scope, receive_with_limit, send)
