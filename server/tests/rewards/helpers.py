"""Builds work histories, and changes them the way the attendance and payment services do."""

from datetime import timedelta

from sqlalchemy import select, update

from sahul.attendance.models import Attendance
from sahul.bookings.access import lock_bookings
from sahul.bookings.models import Booking
from sahul.bookings.settlement import settle_bookings
from sahul.payments.models import Payment
from sahul.ratings.models import RatingTally


async def complete_booking(factory, seeker, worker, marks=("present",), **columns):
    """Create a completed booking that ends yesterday, or just before the worker's earliest."""
    async with factory.runtime.open_context() as context:
        earliest_date = await context.session.scalar(
            select(Booking.start_date).where(Booking.worker_id == worker.id).order_by("start_date")
        )
    end_date = (earliest_date or factory.today) - timedelta(days=1)
    start_date = end_date - timedelta(days=len(marks) - 1)
    job = await factory.create_job(seeker, start_date=start_date, end_date=end_date)
    return await factory.create_booking(job, worker, marks, **columns)


async def create_rated_worker(factory, stars, **profile):
    """Create a worker who has received each of `stars` for work outside the test."""
    worker = await factory.create_worker(
        m_rating=sum(stars) / len(stars), rating_count=len(stars), **profile
    )
    for value in set(stars):
        await factory.insert_row(
            RatingTally, user_id=worker.id, stars=value, rating_count=stars.count(value)
        )
    return worker


async def rate_booking(author, booking, stars, **fields):
    body = {"stars": stars, **fields}
    return await author.client.post(f"/bookings/{booking.id}/ratings", json=body)


async def settle_booking(factory, booking, statement=None):
    """Run `statement` under the booking's lock, then settle the booking."""
    async with factory.runtime.open_context() as context:
        await lock_bookings(context, [booking.id])
        if statement is not None:
            await context.session.execute(statement)
        await settle_bookings(context, [booking.id])


async def correct_mark(factory, booking, day_index, mark):
    date = booking.start_date + timedelta(days=day_index)
    is_that_day = (Attendance.booking_id == booking.id) & (Attendance.date == date)
    await settle_booking(factory, booking, update(Attendance).where(is_that_day).values(mark=mark))


async def create_payment(factory, booking, amount, status="paid"):
    payment = await factory.insert_row(
        Payment,
        booking_id=booking.id,
        worker_id=booking.worker_id,
        seeker_id=booking.seeker_id,
        site_id=booking.site_id,
        amount=amount,
        method="cash",
        status=status,
        created_at=factory.now,
        paid_at=factory.now,
    )
    await settle_booking(factory, booking)
    return payment


async def set_payment_status(factory, booking, payment, status):
    statement = update(Payment).where(Payment.id == payment.id).values(status=status)
    await settle_booking(factory, booking, statement)


async def get_profile(worker):
    return (await worker.client.get("/me")).json()["workerProfile"]


async def get_wallet(worker):
    return (await worker.client.get("/me/wallet")).json()


async def list_rewards(worker):
    return (await worker.client.get("/rewards")).json()["items"]
