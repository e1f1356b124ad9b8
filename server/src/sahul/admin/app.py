"""The agents' console: a server-rendered application, mounted at /admin."""

from urllib.parse import urlencode

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_snake
from starlette.exceptions import HTTPException
from starlette.middleware.base import RequestResponseEndpoint

from sahul.admin.labels import get_label
from sahul.admin.pages import (
    audit_log,
    chats,
    disputes,
    overview,
    payouts,
    reports,
    sign_in,
    tickets,
    users,
    verifications,
    wage_rates,
)
from sahul.admin.rendering import redirect_to, render_page
from sahul.admin.security import check_csrf_token, get_agent
from sahul.core.context import Runtime
from sahul.core.error_handlers import build_validation_response
from sahul.core.errors import DomainError, UnauthenticatedError
from sahul.core.translation import Language, request_language

AGENT_ROUTERS = [
    overview.router,
    verifications.router,
    disputes.router,
    tickets.router,
    payouts.router,
    reports.router,
    chats.router,
    users.router,
    wage_rates.router,
    audit_log.router,
]

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


async def prepare_request(request: Request, call_next: RequestResponseEndpoint) -> Response:
    request_language.set(Language.ENGLISH)
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    return response


def _render_error(request: Request, status_code: int, message: str) -> Response:
    return render_page(request, "error.html", status_code, message=message)


def _add_error_pages(console: FastAPI) -> None:
    @console.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> Response:
        # A form gets the message instead, so that the agent keeps what was typed.
        if isinstance(error, UnauthenticatedError) and request.method == "GET":
            return redirect_to(f"/sign-in?{urlencode({'next': request.url.path})}")
        message = error.build_response(Language.ENGLISH).message
        return _render_error(request, error.status_code, message)

    @console.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        field_label = get_label(to_snake(str(first_error["loc"][-1])))
        message = build_validation_response(Language.ENGLISH, [first_error]).message
        return _render_error(request, 422, f"{field_label}: {message}")

    @console.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        return _render_error(
            request, error.status_code, "This address is not a page of the console."
        )


def create_console(runtime: Runtime) -> FastAPI:
    console = FastAPI(openapi_url=None, docs=None, dependencies=[Depends(check_csrf_token)])
    console.state.runtime = runtime
    console.middleware("http")(prepare_request)
    _add_error_pages(console)
    console.mount("/static", StaticFiles(packages=[("sahul.admin", "static")]))
    console.include_router(sign_in.router)
    for router in AGENT_ROUTERS:
        console.include_router(router, dependencies=[Depends(get_agent)])
    return console
