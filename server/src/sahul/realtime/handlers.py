"""Translates Socket.IO events, as a router translates HTTP."""

from typing import Any

import structlog
from pydantic import Field, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from sahul.auth.service import authenticate_token
from sahul.chat.messages import send_message
from sahul.chat.schemas import SocketMessageRequest
from sahul.core.context import Runtime
from sahul.core.error_handlers import build_validation_response
from sahul.core.errors import DomainError, InvalidInputError, UnauthenticatedError, UnavailableError
from sahul.core.schemas import ErrorResponse, Schema
from sahul.core.translation import Language, get_request_language, request_language
from sahul.realtime.connections import admit_socket, get_credentials

logger = structlog.get_logger()


class SocketAuth(Schema):
    token: str = Field(max_length=1000)


def _describe_failure(error: Exception, language: Language) -> dict[str, Any]:
    """Return the body of the equivalent HTTP error, with its `status`."""
    response: ErrorResponse
    if isinstance(error, ValidationError):
        status = InvalidInputError.status_code
        response = build_validation_response(language, error.errors())
    elif isinstance(error, DomainError):
        status, response = error.status_code, error.build_response(language)
    else:
        logger.error("socket event failed", exc_info=error)
        return _describe_failure(UnavailableError("service_unavailable"), language)
    return {"status": status, **response.model_dump(exclude_none=True)}


class _Handlers:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def accept_connection(
        self, socket_id: str, _environ: object, auth: object = None
    ) -> None:
        try:
            await admit_socket(self._runtime, socket_id, SocketAuth.model_validate(auth).token)
        except Exception as error:
            is_malformed = isinstance(error, ValidationError)
            cause = UnauthenticatedError("session_expired") if is_malformed else error
            failure = _describe_failure(cause, Language.ENGLISH)
            raise SocketRefusedError(failure["message"], failure) from None

    async def store_message(self, socket_id: str, payload: object = None, *_: object) -> Any:
        """Acknowledge with the stored message, or with `{error}`."""
        try:
            token = (await get_credentials(self._runtime, socket_id)).token
            async with self._runtime.open_context() as context:
                sender = await authenticate_token(context, token)
                request_language.set(sender.language)
                request = SocketMessageRequest.model_validate(payload)
                message = await send_message(context, sender.id, request.thread_id, request)
        except Exception as error:
            return {"error": _describe_failure(error, get_request_language())}
        return message.model_dump(mode="json")


def add_socket_handlers(runtime: Runtime) -> None:
    handlers = _Handlers(runtime)
    runtime.sockets.on("connect", handlers.accept_connection)
    runtime.sockets.on("message:send", handlers.store_message)
