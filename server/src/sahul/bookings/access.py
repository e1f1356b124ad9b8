"""Loads bookings for the users who are party to them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.id_arrays import match_any_id


def match_party(user_id: UUID) -> ColumnElement[bool]:
    return or_(Booking.worker_id == user_id, Booking.seeker_id == user_id)


async def get_booking(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    statement = select(Booking).where(Booking.id == booking_id, match_party(user_id))
    booking = await context.session.scalar(statement)
    if booking is None:
        raise NotFoundError
    return booking


async def lock_bookings(
    context: Context, booking_ids: Collection[UUID], *conditions: ColumnElement[bool]
) -> dict[UUID, Booking]:
    """Lock the bookings that match, in id order so that concurrent batches cannot deadlock."""
    statement = (
        select(Booking)
        .where(match_any_id(Booking.id, booking_ids), *conditions)
        .order_by(Booking.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {booking.id: booking for booking in await context.session.scalars(statement)}


async def lock_booking(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    bookings = await lock_bookings(context, [booking_id], match_party(user_id))
    if not bookings:
        raise NotFoundError
    return bookings[booking_id]
