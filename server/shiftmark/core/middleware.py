import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftmark.core.error_handlers import handle_exception
from shiftmark.core.errors import TooLargeError
from shiftmark.core.translation import negotiate_language, use_language

logger = structlog.get_logger()


class LanguageMiddleware:
    """Selects the language of `translate` from the Accept-Language header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        with use_language(negotiate_language(Headers(scope=scope).get("accept-language", ""))):
            return await self.app(scope, receive, send)


class RequestLogMiddleware:
    """Logs each request under an id. It logs the route's name: a URL can hold search text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
                logger.info(
                    "request",
                    route=getattr(scope.get("route"), "name", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        return await self.app(scope, receive, send_and_log)


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, which is on disk and outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_uncacheable(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_uncacheable)


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                response = await handle_exception(HTTPConnection(scope), TooLargeError())
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message.get("status") == TooLargeError.status_code
        and Headers(raw=message["headers"]).get("content-type") != "application/json"
    )
