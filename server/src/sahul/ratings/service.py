"""Stores ratings: once per side and booking, within the rating window."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import or_, select, update

from sahul.auth.service import Principal
from sahul.bookings.access import lock_bookings, match_party
from sahul.bookings.models import Booking
from sahul.bookings.settlement import settle_bookings
from sahul.core.context import Context
from sahul.core.errors import ConflictError, DomainError, NotFoundError
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts
from sahul.ratings.means import update_means
from sahul.ratings.models import Rating
from sahul.ratings.schemas import BookingRatingRequest
from sahul.ratings.window import find_window_error
from sahul.users.models import Role


async def _fetch_related_ratings(
    context: Context, author_id: UUID, requests: Sequence[BookingRatingRequest]
) -> Sequence[Rating]:
    """Return the ratings that `requests` would repeat, or whose ids they would reuse."""
    is_repeated = (Rating.from_user_id == author_id) & Rating.booking_id.in_(
        [request.booking_id for request in requests]
    )
    has_same_id = Rating.id.in_([request.id for request in requests if request.id])
    return (
        await context.session.scalars(select(Rating).where(or_(is_repeated, has_same_id)))
    ).all()


def _build_rating(
    context: Context, author_id: UUID, booking: Booking, request: BookingRatingRequest
) -> Rating:
    return Rating(
        id=request.id or uuid4(),
        booking_id=booking.id,
        from_user_id=author_id,
        to_user_id=booking.seeker_id if author_id == booking.worker_id else booking.worker_id,
        stars=request.stars,
        comment=request.comment or None,
        created_at=context.now,
    )


def _build_alert(rating: Rating) -> Alert:
    link = f"/reviews/{rating.to_user_id}"
    parameters = {"count": rating.stars}
    return Alert(Category.REWARDS, "rating_received", link, rating.from_user_id, parameters)


async def _store_ratings(context: Context, author: Principal, ratings: Sequence[Rating]) -> None:
    context.session.add_all(ratings)
    await context.session.flush()
    await store_alerts(context, [(rating.to_user_id, _build_alert(rating)) for rating in ratings])
    if author.role == Role.SEEKER:
        await update_means(context, ratings, Role.WORKER)
        await settle_bookings(context, [rating.booking_id for rating in ratings])
    else:
        await update_means(context, ratings, Role.SEEKER)
    user_ids = [author.id, *(rating.to_user_id for rating in ratings)]
    context.publish_change(user_ids, "ratings", "bookings", "me", "workers", "seekers")


async def rate_bookings(
    context: Context, author: Principal, requests: Sequence[BookingRatingRequest]
) -> list[Rating | DomainError]:
    """Return, for each of `requests`, its rating or the reason why it was refused."""
    booking_ids = [request.booking_id for request in requests]
    bookings = await lock_bookings(context, booking_ids, match_party(author.id))
    related = await _fetch_related_ratings(context, author.id, requests)
    used_ids = {rating.id for rating in related}
    given = {rating.booking_id: rating for rating in related if rating.from_user_id == author.id}

    results: list[Rating | DomainError] = []
    new_ratings = []
    for request in requests:
        booking = bookings.get(request.booking_id)
        if booking is None:
            results.append(NotFoundError())
        elif earlier := given.get(booking.id):
            is_retry = earlier.id == request.id
            results.append(earlier if is_retry else ConflictError("already_rated"))
        elif error := find_window_error(booking, context.today):
            results.append(error)
        elif request.id in used_ids:
            results.append(ConflictError("request_invalid", field="id"))
        else:
            rating = given[booking.id] = _build_rating(context, author.id, booking, request)
            used_ids.add(rating.id)
            new_ratings.append(rating)
            results.append(rating)

    if new_ratings:
        await _store_ratings(context, author, new_ratings)
    return results


async def rate_booking(
    context: Context, author: Principal, request: BookingRatingRequest
) -> Rating:
    [result] = await rate_bookings(context, author, [request])
    if isinstance(result, DomainError):
        raise result
    return result


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Erase the comments that the user wrote. The stars stay in the recipients' means."""
    await context.session.execute(
        update(Rating).where(Rating.from_user_id == user_id).values(comment=None)
    )
