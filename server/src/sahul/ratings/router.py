from uuid import UUID

from fastapi import APIRouter

from sahul.auth.dependencies import CurrentMember
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.errors import DomainError
from sahul.core.schemas import Page
from sahul.core.translation import get_request_language
from sahul.ratings import queries, service
from sahul.ratings.models import Rating
from sahul.ratings.schemas import (
    BookingRatingRequest,
    BookingRatingsResponse,
    PendingRatingPage,
    RatingBatchRequest,
    RatingBatchResponse,
    RatingRequest,
    RatingResponse,
    RatingResult,
    RatingSummaryResponse,
    Review,
)

router = APIRouter(tags=["ratings"])


def _build_result(booking_id: UUID, result: Rating | DomainError) -> RatingResult:
    if isinstance(result, DomainError):
        error = result.build_response(get_request_language())
        return RatingResult(booking_id=booking_id, error=error)
    return RatingResult(booking_id=booking_id, rating=result)


@router.post("/bookings/{id}/ratings", status_code=201)
async def rate_booking(
    context: RequestContext, user: CurrentMember, booking_id: PathId, body: RatingRequest
) -> RatingResponse:
    request = BookingRatingRequest(booking_id=booking_id, **dict(body))
    return RatingResponse.model_validate(await service.rate_booking(context, user, request))


@router.get("/bookings/{id}/ratings")
async def get_booking_ratings(
    context: RequestContext, user: CurrentMember, booking_id: PathId
) -> BookingRatingsResponse:
    return await queries.get_booking_ratings(context, user, booking_id)


@router.post("/ratings")
async def rate_bookings(
    context: RequestContext, user: CurrentMember, body: RatingBatchRequest
) -> RatingBatchResponse:
    """Rate a whole crew. A refused rating does not stop the others."""
    results = await service.rate_bookings(context, user, body.ratings)
    return RatingBatchResponse(
        results=[
            _build_result(request.booking_id, result)
            for request, result in zip(body.ratings, results, strict=True)
        ]
    )


@router.get("/ratings/pending")
async def list_pending_ratings(
    context: RequestContext, user: CurrentMember, page: RequestPage
) -> PendingRatingPage:
    return await queries.list_pending_ratings(context, user, page)


@router.get("/users/{id}/ratings")
async def list_reviews(
    context: RequestContext, viewer: CurrentMember, user_id: PathId, page: RequestPage
) -> Page[Review]:
    return await queries.list_reviews(context, viewer, user_id, page)


@router.get("/users/{id}/rating-summary")
async def get_rating_summary(
    context: RequestContext, viewer: CurrentMember, user_id: PathId
) -> RatingSummaryResponse:
    return await queries.get_rating_summary(context, viewer, user_id)
