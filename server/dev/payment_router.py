"""The outside of the fake payment service: its checkout page and its webhooks."""

import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated, Literal
from uuid import uuid4

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from httpx import ASGITransport, AsyncClient
from jinja2 import Template
from sqlalchemy import select
from standardwebhooks import Webhook

from sahul.core.context import Runtime
from sahul.core.errors import NotFoundError
from sahul.core.schemas import Schema
from sahul.core.translation import format_money
from sahul.core.types import Line
from sahul.payments.models import Payment
from sahul.users.models import User

router = APIRouter()

Outcome = Literal["succeed", "fail", "refund", "timeout", "succeed_without_webhook"]

STATUS_BY_OUTCOME = {
    "succeed": "paid",
    "succeed_without_webhook": "paid",
    "fail": "failed",
    "refund": "refunded",
}
CHECKOUT_PAGE = Template(
    (Path(__file__).parent / "checkout.html").read_text(encoding="utf-8"), autoescape=True
)


class OutcomeRequest(Schema):
    outcome: Outcome


def sign_webhook(secret: str, body: str) -> dict[str, str]:
    """Return the headers for `body`. The verifier reads the system clock, not the injected one."""
    message_id, now = f"msg_{uuid4().hex}", datetime.now(UTC)
    return {
        "content-type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(message_id, now, body),
    }


async def load_checkout(runtime: Runtime, provider_ref: str) -> dict[str, str]:
    # The database is read because the fake's memory does not outlive a restart.
    statement = select(Payment.amount, User.name).join(User, User.id == Payment.worker_id)
    async with runtime.open_context(autocommit=True) as context:
        result = await context.session.execute(
            statement.where(Payment.provider_ref == provider_ref)
        )
        row = result.first()
    if row is None:
        raise NotFoundError
    return {"amount": format_money(row.amount), "payee_name": row.name}


async def apply_outcome(request: Request, provider_ref: str, outcome: Outcome) -> None:
    if outcome == "timeout":
        return
    runtime: Runtime = request.app.state.runtime
    status = STATUS_BY_OUTCOME[outcome]
    runtime.adapters.payment_service.statuses[provider_ref] = status
    if outcome == "succeed_without_webhook":
        return
    body = json.dumps({"providerRef": provider_ref, "status": status})
    headers = sign_webhook(runtime.settings.payment_webhook_secret.get_secret_value(), body)
    async with AsyncClient(transport=ASGITransport(request.app), base_url="http://dev") as client:
        response = await client.post("/webhooks/payments", content=body, headers=headers)
    response.raise_for_status()


@router.post("/payments/{provider_ref}", status_code=204)
async def set_payment_outcome(request: Request, provider_ref: Line, body: OutcomeRequest) -> None:
    await load_checkout(request.app.state.runtime, provider_ref)
    await apply_outcome(request, provider_ref, body.outcome)


@router.get("/checkout/{provider_ref}")
async def show_checkout(request: Request, provider_ref: Line) -> HTMLResponse:
    checkout = await load_checkout(request.app.state.runtime, provider_ref)
    return HTMLResponse(CHECKOUT_PAGE.render(checkout))


@router.post("/checkout/{provider_ref}")
async def submit_checkout(
    request: Request, provider_ref: Line, outcome: Annotated[Outcome, Form()]
) -> HTMLResponse:
    checkout = await load_checkout(request.app.state.runtime, provider_ref)
    await apply_outcome(request, provider_ref, outcome)
    return HTMLResponse(CHECKOUT_PAGE.render(checkout, outcome=outcome))
