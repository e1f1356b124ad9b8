from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from sahul.admin.audit import record_action
from sahul.admin.errors import ConsoleError
from sahul.admin.forms import RupeeRate
from sahul.admin.labels import get_label
from sahul.admin.models import AuditAction
from sahul.admin.rendering import format_day, redirect_to, render_page
from sahul.admin.security import CurrentAgent
from sahul.core.dependencies import RequestContext
from sahul.core.schemas import Schema
from sahul.core.translation import format_money
from sahul.core.types import Date, Text
from sahul.jobs.wages import get_reference_rates, save_reference_rate
from sahul.users.models import Skill

router = APIRouter(prefix="/wage-rates")


class RateForm(Schema):
    skill: Skill
    rate_per_day: RupeeRate
    effective_date: Date
    reason: Text


@router.get("")
async def show_wage_rates(request: Request, context: RequestContext) -> Response:
    rates = await get_reference_rates(context)
    return render_page(request, "wage_rates.html", rates=rates.values(), today=context.today)


@router.post("")
async def update_wage_rate(
    context: RequestContext, agent: CurrentAgent, form: Annotated[RateForm, Form()]
) -> Response:
    if form.effective_date > context.today:
        raise ConsoleError("A saved rate applies at once, so enter it on or after its first day.")
    previous_rate = (await get_reference_rates(context))[form.skill].rate_per_day
    await save_reference_rate(context, form.skill, form.rate_per_day, form.effective_date)
    change = f"{format_money(previous_rate)} → {format_money(form.rate_per_day)}"
    detail = f"{get_label(form.skill)}: {change} from {format_day(form.effective_date)}"
    action = AuditAction.WAGE_RATE_UPDATED
    record_action(context, agent.id, action, detail=detail, reason=form.reason)
    return redirect_to("/wage-rates", action)
