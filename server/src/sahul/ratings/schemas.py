from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sahul.core.schemas import ErrorResponse, Page, Schema
from sahul.core.types import DisplayName, OptionalText, TypedNumber
from sahul.users.models import Skill

MAX_CREW_SIZE = 200


class RatingRequest(Schema):
    id: UUID | None = None
    stars: Annotated[int, Field(ge=1, le=5), TypedNumber]
    comment: OptionalText | None = None


class BookingRatingRequest(RatingRequest):
    booking_id: UUID


class RatingBatchRequest(Schema):
    ratings: list[BookingRatingRequest] = Field(max_length=MAX_CREW_SIZE)


class RatingResponse(Schema):
    id: UUID
    booking_id: UUID
    from_user: UUID = Field(validation_alias="from_user_id")
    to_user: UUID = Field(validation_alias="to_user_id")
    stars: int
    comment: str | None
    created_at: datetime


class RatingResult(Schema):
    """Exactly one of `rating` and `error` is set."""

    booking_id: UUID
    rating: RatingResponse | None = None
    error: ErrorResponse | None = None


class RatingBatchResponse(Schema):
    results: list[RatingResult]


class RatingSubject(Schema):
    """A booking as the side that rates it sees it; `user_id` is the other side."""

    booking_id: UUID
    user_id: UUID
    name: DisplayName
    site_name: str
    role: Skill
    start_date: date
    end_date: date
    worked_days: float
    last_rating_date: date


class PendingRatingPage(Page[RatingSubject]):
    total_count: int


class BookingRatingsResponse(RatingSubject):
    can_rate: bool
    refusal: ErrorResponse | None = Field(description="Why the booking cannot be rated today.")
    given: RatingResponse | None
    received: RatingResponse | None


class Review(Schema):
    id: UUID
    author_name: DisplayName
    role: Skill
    stars: int
    comment: str | None
    created_at: datetime


class StarCount(Schema):
    stars: int
    rating_count: int


class RatingSummaryResponse(Schema):
    name: DisplayName
    mean: float
    rating_count: int
    distribution: list[StarCount] = Field(description="Five stars first.")
    latest_reviews: list[Review]
