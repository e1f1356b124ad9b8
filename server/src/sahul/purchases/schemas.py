from datetime import datetime
from uuid import UUID

from pydantic import Field

from sahul.core.schemas import Schema
from sahul.purchases.models import Product, PurchaseStatus

MAX_RECEIPT_LENGTH = 100_000


class PurchaseRequest(Schema):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
    target_id: UUID | None = Field(default=None, description="The job, for `featured_job`.")


class PurchaseTargetRequest(Schema):
    target_id: UUID


class PurchaseResponse(Schema):
    id: UUID
    user_id: UUID
    product: Product
    target_id: UUID | None
    status: PurchaseStatus
    created_at: datetime
    expires_at: datetime | None


class PurchaseListItem(PurchaseResponse):
    site_name: str | None
    is_expired: bool


class RunningBoost(Schema):
    target_id: UUID | None
    expires_at: datetime


class StoreResponse(Schema):
    product: Product = Field(description="The boost that the user's role can buy.")
    is_on_sale: bool
    duration_days: int
    running_boosts: list[RunningBoost]
    pending_purchase_ids: list[UUID] = Field(description="Paid boosts that wait for a job.")
