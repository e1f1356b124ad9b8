import re
import secrets
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import AfterValidator

from sahul.admin import security
from sahul.admin.audit import record_action
from sahul.admin.errors import ConsoleAccessError
from sahul.admin.models import AuditAction
from sahul.admin.rendering import redirect_to, render_page
from sahul.auth import otp
from sahul.auth.schemas import OtpRequest, OtpVerificationRequest
from sahul.auth.service import authenticate_token, create_session_token, sign_out
from sahul.core.dependencies import RequestContext, get_client_address
from sahul.core.translation import Language
from sahul.users.models import Role
from sahul.users.service import find_user_by_phone

router = APIRouter()

HOME_PATH = "/admin/"


def _restrict_to_console(path: str) -> str:
    return path if re.fullmatch(r"/admin(/[a-z0-9-]+)+", path) else HOME_PATH


NextPath = Annotated[str, AfterValidator(_restrict_to_console)]


class PhoneForm(OtpRequest):
    next: NextPath = HOME_PATH


class CodeForm(OtpVerificationRequest):
    next: NextPath = HOME_PATH


@router.get("/sign-in")
async def show_sign_in(
    request: Request,
    context: RequestContext,
    next: NextPath = HOME_PATH,  # noqa: A002
) -> Response:
    cookie = security.get_cookie(request) or secrets.token_urlsafe()
    csrf_token = security.calculate_csrf_token(context.settings, cookie)
    response = render_page(request, "sign_in.html", phone=None, next=next, csrf_token=csrf_token)
    security.set_cookie(response, context.settings, cookie)
    return response


@router.post("/sign-in/code")
async def send_code(
    request: Request, context: RequestContext, form: Annotated[PhoneForm, Form()]
) -> Response:
    # Any number gets a code, so that the answer does not reveal which numbers are agents'.
    await otp.send_code(context, form.phone, Language.ENGLISH, get_client_address(request))
    return render_page(request, "sign_in.html", phone=form.phone, next=form.next)


@router.post("/sign-in")
async def sign_in_agent(context: RequestContext, form: Annotated[CodeForm, Form()]) -> Response:
    await otp.verify_code(context, form.phone, form.code)
    user = await find_user_by_phone(context, form.phone)
    if user is None or user.role != Role.AGENT or user.suspended_at:
        raise ConsoleAccessError("This number does not belong to an agent.")

    record_action(context, user.id, AuditAction.SIGNED_IN)
    token = await create_session_token(context, user.id, security.SESSION_LIFETIME)
    response = RedirectResponse(form.next, 303)
    security.set_cookie(response, context.settings, token)
    return response


@router.post("/sign-out")
async def sign_out_agent(request: Request, context: RequestContext) -> Response:
    await sign_out(context, await authenticate_token(context, security.get_cookie(request)))
    response = redirect_to("/sign-in")
    response.delete_cookie(security.COOKIE_NAME, security.COOKIE_PATH)
    return response
