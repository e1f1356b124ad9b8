"""Converts every failure to the `{code, message, fields?}` response."""

from collections.abc import Mapping, Sequence
from typing import Any

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from sahul.core.errors import DomainError, UnavailableError
from sahul.core.schemas import ErrorResponse
from sahul.core.translation import Language, get_request_language, load_catalog, translate

logger = structlog.get_logger()

_CODE_BY_PYDANTIC_TYPE = {
    "missing": "field_required",
    "string_too_short": "field_required",
    "string_too_long": "text_too_long",
    "string_unicode": "text_invalid",
    "too_long": "list_too_long",
    "greater_than_equal": "number_too_small",
    "less_than_equal": "number_too_large",
    "int_parsing": "number_invalid",
    "int_from_float": "number_invalid",
    "int_type": "number_invalid",
    "date_parsing": "date_invalid",
    "date_from_datetime_parsing": "date_invalid",
    "json_invalid": "request_invalid",
}
_CODE_BY_STATUS = {404: "not_found", 413: "request_too_large"}


def _describe_field_error(language: Language, error: Mapping[str, Any]) -> str:
    key = f"errors.{_CODE_BY_PYDANTIC_TYPE.get(error['type'], error['type'])}"
    if key not in load_catalog(language):
        return translate(language, "errors.field_invalid")
    return translate(language, key, **error.get("ctx", {}))


def build_validation_response(
    language: Language, errors: Sequence[Mapping[str, Any]]
) -> ErrorResponse:
    """Describe Pydantic's `errors`, whose `loc` is the path of a field."""
    fields = {
        ".".join(map(str, error["loc"])): _describe_field_error(language, error) for error in errors
    }
    return ErrorResponse(code="invalid_input", message=next(iter(fields.values())), fields=fields)


def create_json_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code)


def create_error_response(error: DomainError) -> JSONResponse:
    return create_json_response(error.status_code, error.build_response(get_request_language()))


def _is_database_outage(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or isinstance(
            error, exc.InterfaceError | exc.OperationalError
        )
    return isinstance(
        error, ConnectionError | TimeoutError | exc.TimeoutError | asyncpg.PostgresError
    )


def create_failure_response(error: Exception) -> JSONResponse:
    """Answer an exception that no handler expected."""
    if _is_database_outage(error):
        logger.error("database unavailable", error_type=type(error).__name__)
        return create_error_response(UnavailableError("service_unavailable"))
    logger.error("request failed", exc_info=error)
    body = DomainError("internal_error").build_response(get_request_language())
    return create_json_response(500, body)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI prefixes each location with its source: body, query or path.
        errors = [{**item, "loc": item["loc"][1:] or item["loc"]} for item in error.errors()]
        return create_json_response(422, build_validation_response(get_request_language(), errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_STATUS.get(error.status_code, "request_invalid")
        response = create_json_response(
            error.status_code, DomainError(code).build_response(get_request_language())
        )
        response.headers.update(error.headers or {})
        return response
