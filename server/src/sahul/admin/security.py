"""The console's cookie, its CSRF token and the signed-in agent.

The cookie holds a random value before sign-in and a session token after it. The CSRF token is an
HMAC of the cookie, so it covers the sign-in form too and changes with each session.
"""

import hmac
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, Response

from sahul.admin.errors import ConsoleAccessError
from sahul.auth.service import authenticate_token
from sahul.core.dependencies import RequestContext
from sahul.core.errors import UnauthenticatedError
from sahul.core.settings import Settings
from sahul.users.models import Role, User

COOKIE_NAME = "sahul_console"
COOKIE_PATH = "/admin"
SESSION_LIFETIME = timedelta(hours=12)


def get_cookie(request: Request) -> str:
    return request.cookies.get(COOKIE_NAME, "")


def set_cookie(response: Response, settings: Settings, value: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        value,
        path=COOKIE_PATH,
        httponly=True,
        # Browsers drop a Secure cookie that arrives over HTTP.
        secure=settings.public_url.startswith("https://"),
        # "strict" would sign out an agent who follows the link in a ticket's mail.
        samesite="lax",
    )


def calculate_csrf_token(settings: Settings, cookie: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"csrf:{cookie}".encode(), "sha256").hexdigest()


async def check_csrf_token(request: Request, context: RequestContext) -> None:
    if request.method == "GET":
        return
    cookie = get_cookie(request)
    expected_token = calculate_csrf_token(context.settings, cookie)
    token = str((await request.form()).get("csrfToken"))
    if not cookie or not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise ConsoleAccessError("This page has expired. Reload it and try again.")


async def get_agent(request: Request, context: RequestContext) -> User:
    principal = await authenticate_token(context, get_cookie(request))
    if principal.role != Role.AGENT:
        raise UnauthenticatedError("session_expired")
    request.state.agent = agent = await context.session.get_one(User, principal.id)
    return agent


CurrentAgent = Annotated[User, Depends(get_agent)]
