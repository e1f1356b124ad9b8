from datetime import datetime

from fastapi import APIRouter
from sqlalchemy import select

from sahul.core.dependencies import RequestContext
from sahul.core.schemas import Schema

router = APIRouter(tags=["system"])


class Health(Schema):
    status: str = "ok"


class Config(Schema):
    has_payment_service: bool
    has_billing: bool
    now: datetime


@router.get("/health")
async def get_health() -> Health:
    """Answers while the process runs."""
    return Health()


@router.get("/ready")
async def get_readiness(context: RequestContext) -> Health:
    """Answers 503 while the database is unreachable."""
    await context.session.execute(select(1))
    return Health()


@router.get("/config")
async def get_config(context: RequestContext) -> Config:
    return Config(
        has_payment_service=context.adapters.payment_service is not None,
        has_billing=context.adapters.billing is not None,
        now=context.now,
    )
