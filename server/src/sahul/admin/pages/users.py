from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import select

from sahul.account.suspension import lift_suspension, suspend_account
from sahul.admin.audit import record_action
from sahul.admin.errors import ConsoleError
from sahul.admin.models import AuditAction, AuditEntry
from sahul.admin.pages.audit_log import select_entries
from sahul.admin.rendering import redirect_to, render_page
from sahul.admin.security import CurrentAgent
from sahul.bookings.access import match_party
from sahul.bookings.models import Booking
from sahul.core.dependencies import PathId, RequestContext
from sahul.core.errors import NotFoundError
from sahul.core.types import Phone, Text
from sahul.sites.models import Site
from sahul.support.models import Ticket
from sahul.users.models import SeekerProfile, User, WorkerProfile
from sahul.users.service import find_user_by_phone

router = APIRouter(prefix="/users")

RECENT_ROW_COUNT = 10


@router.get("")
async def show_user_lookup(request: Request) -> Response:
    return render_page(request, "user_lookup.html")


# A POST keeps the number out of proxy logs and the browser's history.
@router.post("/lookup")
async def look_up_user(
    context: RequestContext, agent: CurrentAgent, phone: Annotated[Phone, Form()]
) -> Response:
    user = await find_user_by_phone(context, phone)
    if user is None:
        raise ConsoleError("No account has this number.")
    record_action(context, agent.id, AuditAction.USER_LOOKED_UP, user_id=user.id)
    return redirect_to(f"/users/{user.id}")


@router.get("/{id}")
async def show_user(request: Request, context: RequestContext, user_id: PathId) -> Response:
    session = context.session
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError
    bookings = select(Booking, Site).join(Site).where(match_party(user_id))
    bookings = bookings.order_by(Booking.end_date.desc())
    tickets = select(Ticket).where(Ticket.user_id == user_id).order_by(Ticket.updated_at.desc())
    entries = select_entries().where(AuditEntry.user_id == user_id).order_by(AuditEntry.id.desc())
    return render_page(
        request,
        "user.html",
        user=user,
        worker_profile=await session.get(WorkerProfile, user_id),
        seeker_profile=await session.get(SeekerProfile, user_id),
        bookings=(await session.execute(bookings.limit(RECENT_ROW_COUNT))).all(),
        tickets=(await session.scalars(tickets.limit(RECENT_ROW_COUNT))).all(),
        entries=(await session.execute(entries.limit(RECENT_ROW_COUNT))).all(),
    )


@router.post("/{id}/suspend")
async def suspend_user(
    context: RequestContext, agent: CurrentAgent, user_id: PathId, reason: Annotated[Text, Form()]
) -> Response:
    if user_id == agent.id:
        raise ConsoleError("You cannot suspend yourself.")
    await suspend_account(context, user_id)
    record_action(context, agent.id, AuditAction.USER_SUSPENDED, user_id=user_id, reason=reason)
    return redirect_to(f"/users/{user_id}", AuditAction.USER_SUSPENDED)


@router.post("/{id}/lift-suspension")
async def lift_user_suspension(
    context: RequestContext, agent: CurrentAgent, user_id: PathId, reason: Annotated[Text, Form()]
) -> Response:
    await lift_suspension(context, user_id)
    record_action(context, agent.id, AuditAction.SUSPENSION_LIFTED, user_id=user_id, reason=reason)
    return redirect_to(f"/users/{user_id}", AuditAction.SUSPENSION_LIFTED)
