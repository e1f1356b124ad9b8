"""Templates, their filters, and the redirect that ends each form."""

from datetime import date, datetime
from functools import partial
from typing import Any
from urllib.parse import urlencode
from uuid import uuid4

from babel.dates import format_timedelta
from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context
from jinja2.runtime import Context as TemplateContext

from sahul.admin.labels import get_label
from sahul.admin.models import AuditAction
from sahul.admin.security import calculate_csrf_token, get_cookie
from sahul.core.context import Runtime
from sahul.core.translation import Language, format_date, format_datetime, format_money
from sahul.support.subjects import get_subject
from sahul.users.models import User


@pass_context
def format_age(context: TemplateContext, moment: datetime) -> str:
    return format_timedelta(context["now"] - moment, granularity="minute", threshold=1, locale="en")


def format_day(day: date, pattern: str = "d MMM y") -> str:
    return format_date(Language.ENGLISH, day, pattern)


def format_phone(phone: str | None) -> str:
    return f"+91 {phone[:5]} {phone[5:]}" if phone else "No number"


def get_user_name(user: User) -> str:
    return user.display_name or ("Former user" if user.deleted_at else "No profile yet")


environment = Environment(
    loader=PackageLoader("sahul.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals["create_id"] = uuid4
environment.filters |= {
    "age": format_age,
    "day": format_day,
    "label": get_label,
    "moment": partial(format_datetime, Language.ENGLISH),
    "money": format_money,
    "name": get_user_name,
    "phone": format_phone,
    "subject": partial(get_subject, Language.ENGLISH),
}


def render_page(
    request: Request, template_name: str, /, status_code: int = 200, **values: Any
) -> HTMLResponse:
    runtime: Runtime = request.app.state.runtime
    done_action = request.query_params.get("done")
    shared_values = {
        "request": request,
        "agent": getattr(request.state, "agent", None),
        "now": runtime.adapters.clock.get_time(),
        "csrf_token": calculate_csrf_token(runtime.settings, get_cookie(request)),
        "done_action": done_action if done_action in list(AuditAction) else None,
    }
    html = environment.get_template(template_name).render(shared_values | values)
    return HTMLResponse(html, status_code)


def redirect_to(path: str, done_action: AuditAction | None = None) -> RedirectResponse:
    """Open the console's `path`, which then confirms `done_action`."""
    query = f"?{urlencode({'done': done_action})}" if done_action else ""
    return RedirectResponse(f"/admin{path}{query}", 303)
