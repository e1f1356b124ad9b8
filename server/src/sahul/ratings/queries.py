"""Reads of ratings: what waits for a user's rating, and what a user has received."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select

from sahul.auth.service import Principal
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.core.translation import get_request_language
from sahul.ratings.models import Rating, RatingTally
from sahul.ratings.schemas import (
    BookingRatingsResponse,
    PendingRatingPage,
    RatingSubject,
    RatingSummaryResponse,
    Review,
    StarCount,
)
from sahul.ratings.window import RATING_WINDOW, find_window_error, get_last_rating_date
from sahul.sites.models import Site
from sahul.users.models import Role, User

LATEST_REVIEW_COUNT = 3


def _select_subjects(author: Principal) -> Select[Booking, UUID, str | None, str]:
    """Select the bookings of `author`, each with its other side and its site."""
    own_side, other_side = Booking.worker_id, Booking.seeker_id
    if author.role == Role.SEEKER:
        own_side, other_side = other_side, own_side
    return (
        select(Booking, User.id.label("user_id"), User.display_name, Site.name.label("site_name"))
        .join(User, User.id == other_side)
        .join(Site, Site.id == Booking.site_id)
        .where(own_side == author.id)
    )


def _build_subject(row: Any) -> RatingSubject:
    booking = row.Booking
    return RatingSubject(
        booking_id=booking.id,
        user_id=row.user_id,
        name=row.display_name,
        site_name=row.site_name,
        role=booking.role,
        start_date=booking.start_date,
        end_date=booking.end_date,
        worked_days=booking.worked_days,
        last_rating_date=get_last_rating_date(booking),
    )


async def list_pending_ratings(
    context: Context, author: Principal, page: PageQuery
) -> PendingRatingPage:
    """List the bookings that `author` can still rate, the first to close first."""
    statement = _select_subjects(author).where(
        Booking.status == BookingStatus.COMPLETED,
        Booking.end_date >= context.today - RATING_WINDOW,
        User.deleted_at.is_(None),
        ~exists().where(Rating.booking_id == Booking.id, Rating.from_user_id == author.id),
    )
    sort_columns = (Booking.end_date, Booking.site_id, Booking.id)
    rows, cursor = await fetch_page(
        context.session, statement, page, *sort_columns, descending=False
    )
    total_count = await context.session.scalar(statement.with_only_columns(func.count(Booking.id)))
    return PendingRatingPage(
        items=[_build_subject(row) for row in rows], next_cursor=cursor, total_count=total_count
    )


async def get_booking_ratings(
    context: Context, author: Principal, booking_id: UUID
) -> BookingRatingsResponse:
    result = await context.session.execute(_select_subjects(author).where(Booking.id == booking_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    ratings = await context.session.scalars(select(Rating).where(Rating.booking_id == booking_id))
    ratings_by_author = {rating.from_user_id: rating for rating in ratings}
    given = ratings_by_author.get(author.id)
    error = find_window_error(row.Booking, context.today)
    return BookingRatingsResponse(
        **dict(_build_subject(row)),
        can_rate=not given and not error,
        refusal=error and error.build_response(get_request_language()),
        given=given,
        received=ratings_by_author.get(row.user_id),
    )


async def _get_rated_user(context: Context, viewer: Principal, user_id: UUID) -> User:
    """Everyone sees the reviews of a seeker; those of a worker are hidden from other workers."""
    visible_roles = [Role.SEEKER]
    if viewer.role == Role.SEEKER or viewer.id == user_id:
        visible_roles.append(Role.WORKER)
    user = await context.session.get(User, user_id)
    if user is None or user.role not in visible_roles:
        raise NotFoundError
    return user


async def _fetch_reviews(context: Context, user_id: UUID, page: PageQuery) -> Page[Review]:
    statement = (
        select(
            Rating.id,
            Rating.stars,
            Rating.comment,
            Rating.created_at,
            Booking.role,
            User.display_name.label("author_name"),
        )
        .join(Booking, Booking.id == Rating.booking_id)
        .join(User, User.id == Rating.from_user_id)
        .where(Rating.to_user_id == user_id)
    )
    rows, cursor = await fetch_page(context.session, statement, page, Rating.created_at, Rating.id)
    return Page(items=[Review.model_validate(row) for row in rows], next_cursor=cursor)


async def list_reviews(
    context: Context, viewer: Principal, user_id: UUID, page: PageQuery
) -> Page[Review]:
    await _get_rated_user(context, viewer, user_id)
    return await _fetch_reviews(context, user_id, page)


async def get_rating_summary(
    context: Context, viewer: Principal, user_id: UUID
) -> RatingSummaryResponse:
    user = await _get_rated_user(context, viewer, user_id)
    tallies = await context.session.scalars(
        select(RatingTally).where(RatingTally.user_id == user_id)
    )
    counts = {tally.stars: tally.rating_count for tally in tallies}
    rating_count = sum(counts.values())
    star_total = sum(stars * count for stars, count in counts.items())
    reviews = await _fetch_reviews(context, user_id, PageQuery(limit=LATEST_REVIEW_COUNT))
    return RatingSummaryResponse(
        name=user.display_name,
        mean=star_total / rating_count if rating_count else 0,
        rating_count=rating_count,
        distribution=[
            StarCount(stars=stars, rating_count=counts.get(stars, 0)) for stars in range(5, 0, -1)
        ],
        latest_reviews=reviews.items,
    )
