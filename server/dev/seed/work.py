"""Takes a sample job through hiring, attendance, payment and rating."""

from typing import Any

from dev.seed.api import SeedApi
from dev.seed.jobs import DESCRIPTIONS, SampleJob
from dev.seed.people import SampleWorker
from sahul.core.types import PAISE_PER_RUPEE

WORKER_REVIEWS = {4: "Good work. Came late on two days.", 5: "Straight walls and always on time."}
SEEKER_REVIEWS = {4: "Paid in full. The site needs more shade.", 5: "पूरा पैसा समय पर मिला।"}

Bookings = dict[SampleWorker, dict[str, Any]]


def get_duration_type(day_count: int) -> str:
    if day_count == 1:
        return "daily"
    return "weekly" if day_count <= 14 else "project"


async def post_and_hire(api: SeedApi, job: SampleJob, site_id: str) -> Bookings:
    seeker_phone = job.site.seeker.phone
    body = {
        "siteId": site_id,
        "role": job.role,
        "slots": job.slots,
        "durationType": get_duration_type(job.day_count),
        "startDate": api.get_date(job.start_day),
        "endDate": api.get_date(job.end_day),
        "ratePerDay": job.daily_rupees * PAISE_PER_RUPEE,
        "description": DESCRIPTIONS[job.role],
    }
    job_id = (await api.send_request(seeker_phone, "POST", "/jobs", body))["id"]

    bookings = {}
    for worker in (*job.hired, *job.applicants):
        application = await api.send_request(worker.phone, "POST", f"/jobs/{job_id}/applications")
        if worker in job.hired:
            path = f"/applications/{application['id']}/accept"
            bookings[worker] = await api.send_request(seeker_phone, "POST", path)
    return bookings


async def mark_past_days(api: SeedApi, job: SampleJob, bookings: Bookings) -> None:
    """Mark every day before today present, but every fifth a half day."""
    marks = [
        {
            "bookingId": booking["id"],
            "date": api.get_date(day),
            "mark": "half" if (day - job.start_day) % 5 == 4 else "present",
            "markedAt": api.get_time(day, 18),
        }
        for booking in bookings.values()
        for day in range(job.start_day, min(job.end_day + 1, 0))
    ]
    await api.send_request(job.site.seeker.phone, "PUT", "/attendance", {"marks": marks})


async def pay_wages(api: SeedApi, job: SampleJob, bookings: Bookings) -> None:
    for worker, booking in bookings.items():
        body = {"bookingId": booking["id"], "method": job.payment_method}
        payment = await api.send_request(job.site.seeker.phone, "POST", "/payments", body)
        if job.payment_method == "app":
            path = f"/dev/payments/{payment['providerRef']}"
            await api.send_request(None, "POST", path, {"outcome": "succeed"})
        else:
            await api.send_request(worker.phone, "POST", f"/payments/{payment['id']}/confirm")


async def exchange_ratings(api: SeedApi, job: SampleJob, bookings: Bookings) -> None:
    for worker, booking in bookings.items():
        path = f"/bookings/{booking['id']}/ratings"
        for phone, reviews in [
            (job.site.seeker.phone, WORKER_REVIEWS),
            (worker.phone, SEEKER_REVIEWS),
        ]:
            body = {"stars": job.stars, "comment": reviews[job.stars]}
            await api.send_request(phone, "POST", path, body)


async def create_team(api: SeedApi, job: SampleJob, site_id: str, bookings: Bookings) -> None:
    phone = job.site.seeker.phone
    booking_ids = [booking["id"] for booking in bookings.values()]
    team = await api.send_request(
        phone, "POST", "/teams", {"siteId": site_id, "name": job.team_name}
    )
    path = f"/teams/{team['id']}"
    await api.send_request(phone, "POST", f"{path}/members", {"bookingIds": booking_ids})
    await api.send_request(phone, "PATCH", path, {"leadBookingId": booking_ids[0]})
