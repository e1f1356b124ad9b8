from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import pytest

from sahul.geo.service import get_pin_area
from tests.fixtures.factory import Actor, create_jpeg


@dataclass
class Records:
    """One record of each kind, between `worker` and `seeker`."""

    worker: Actor
    seeker: Actor
    shared_values: dict
    values_by_role: dict

    def get_values(self, role):
        """Return request values by input name, with the ticket, alert and boost of `role`."""
        return self.shared_values | self.values_by_role[role]


async def create_record(user, path, **body):
    return (await user.client.post(path, json=body)).raise_for_status().json()["id"]


async def create_own_records(user, product, **purchase_fields):
    alerts = (await user.client.get("/notifications")).json()["items"]
    receipt = f"fake-receipt:{product}:{uuid4()}"
    return {
        "notifications": alerts[0]["id"],
        "tickets": await create_record(user, "/tickets", subject="Help", body="Where is my pay?"),
        "purchases": await create_record(user, "/purchases", receipt=receipt, **purchase_fields),
        "receipt": f"fake-receipt:{product}:{uuid4()}",
    }


@pytest.fixture
async def records(factory, worker, seeker):
    today, now = factory.today.isoformat(), factory.now.isoformat()
    area = get_pin_area("411001")
    job = await factory.create_job(seeker, start_date=factory.today - timedelta(days=2))
    booking = await factory.create_booking(job, worker, ["present", "present"])
    later_job = await factory.create_job(seeker, start_date=factory.today + timedelta(days=9))
    job_id, site_id, booking_id = str(job.id), str(job.site_id), str(booking.id)

    team_id = await create_record(seeker, "/teams", siteId=site_id, name="Masonry")
    await seeker.client.post(f"/teams/{team_id}/members", json={"bookingIds": [booking_id]})
    payment_id = await create_record(
        seeker, "/payments", bookingId=booking_id, method="cash", amount=10_000
    )
    await create_record(worker, f"/payments/{payment_id}/confirm")
    thread_id = await create_record(worker, "/threads", jobId=job_id)
    photo_id = str(uuid4())
    await worker.client.post(
        f"/threads/{thread_id}/photos", params={"photoId": photo_id}, files={"file": create_jpeg()}
    )
    await create_record(worker, f"/threads/{thread_id}/messages", photoId=photo_id)

    path_ids = {
        "jobs": job_id,
        "sites": site_id,
        "bookings": booking_id,
        "teams": team_id,
        "payments": payment_id,
        "threads": thread_id,
        "chat-photos": photo_id,
        "applications": await create_record(worker, f"/jobs/{later_job.id}/applications"),
        "workers": str(worker.id),
        "users": str(worker.id),
        "seekers": str(seeker.id),
    }
    inputs = {
        "jobId": job_id,
        "siteId": site_id,
        "bookingId": booking_id,
        "workerId": str(worker.id),
        "targetId": job_id,
        "newId": str(uuid4()),
        "bookingIds": [booking_id],
        "marks": [{"bookingId": booking_id, "date": today, "mark": "present", "markedAt": now}],
        "items": [{"bookingId": booking_id, "amount": 10_000}],
        "ratings": [{"bookingId": booking_id, "stars": 5}],
        "phone": "9876543210",
        "code": "123456",
        "name": "Meena Devi",
        "skill": "helper",
        "role": "helper",
        "experienceYears": 3,
        "dailyRate": 80_000,
        "ratePerDay": 80_000,
        "pinCode": area.pin_code,
        "address": "12 Station Road",
        "durationType": "daily",
        "slots": 2,
        "startDate": today,
        "endDate": today,
        "token": "push-token",
        "platform": "android",
        "available": True,
        "lat": area.lat,
        "lng": area.lng,
        "accuracyMeters": 10,
        "isMocked": False,
        "capturedAt": now,
        "method": "cash",
        "body": "On my way",
        "sequence": 1,
        "reason": "spam",
        "pct": 40,
        "stars": 5,
    }
    values_by_role = {
        "worker": await create_own_records(worker, "priority_listing"),
        "seeker": await create_own_records(seeker, "featured_job", targetId=job_id),
    }
    return Records(worker, seeker, path_ids | inputs, values_by_role)
