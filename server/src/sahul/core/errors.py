"""Errors that a user sees. `code` is stable; the message is `errors.<code>` in the catalog."""

from typing import Any, ClassVar

from sahul.core.schemas import ErrorResponse
from sahul.core.translation import Language, translate


class DomainError(Exception):
    status_code: ClassVar[int] = 400

    def __init__(self, code: str, *, field: str | None = None, **parameters: Any) -> None:
        """`field` is the camelCase request field under which the app shows the message."""
        super().__init__(code)
        self.code = code
        self.field = field
        self.parameters = parameters

    def build_response(self, language: Language) -> ErrorResponse:
        message = translate(language, f"errors.{self.code}", **self.parameters)
        fields = {self.field: message} if self.field else None
        return ErrorResponse(code=self.code, message=message, fields=fields)


class UnauthenticatedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    """The record does not exist, or belongs to another user."""

    status_code = 404

    def __init__(self, code: str = "not_found", *, field: str | None = None) -> None:
        super().__init__(code, field=field)


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    status_code = 503
