"""Tells the fakes whose request they are serving, which the production interfaces do not."""

from contextvars import ContextVar

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

request_token: ContextVar[str] = ContextVar("request_token", default="")


class RequestTokenMiddleware:
    def __init__(self, app: ASGIApp):
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request_token.set(Headers(scope=scope).get("authorization", "").rpartition(" ")[2])
        await self._app(scope, receive, send)
