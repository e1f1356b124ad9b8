"""Sets up each HTTP request: its language, its id, its log line and its last-resort error."""

import secrets
import time

import socketio
import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sahul.core.error_handlers import create_error_response, create_failure_response
from sahul.core.errors import TooLargeError
from sahul.core.translation import parse_accept_language, request_language

logger = structlog.get_logger()


class SocketMiddleware:
    """Hands WebSockets to Socket.IO. It is outermost, since an open socket keeps the stack frames
    of every layer above it in memory. HTTP is never handed over: Engine.IO has no body limit."""

    def __init__(self, app: ASGIApp, sockets: socketio.AsyncServer) -> None:
        self.app = app
        self.socket_app = socketio.ASGIApp(sockets, other_asgi_app=app)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.socket_app if scope["type"] == "websocket" else self.app
        await app(scope, receive, send)


class RequestMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        request_id = secrets.token_hex(8)
        status_code = None
        structlog.contextvars.bind_contextvars(request_id=request_id)
        request_language.set(parse_accept_language(Headers(scope=scope).get("accept-language", "")))

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            if status_code is not None:
                raise
            await create_failure_response(error)(scope, receive, send_with_request_id)
        finally:
            # The route template is logged because a path or query can hold a token or a phone.
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                response = create_error_response(TooLargeError("request_too_large"))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
