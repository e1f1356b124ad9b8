from datetime import date, datetime

from sahul.core.clock import INDIA

METERS_PER_DEGREE_OF_LATITUDE = 111_195


def get_march_time(day, hour=9, minute=0):
    return datetime(2027, 3, day, hour, minute, tzinfo=INDIA)


def build_mark(booking, mark, marked_at, day=date(2027, 3, 1)):
    return {
        "bookingId": str(booking.id),
        "date": str(day),
        "mark": mark,
        "markedAt": marked_at.isoformat(),
    }


async def put_marks(seeker, *marks, sent_at=None):
    body = {"marks": marks, "sentAt": sent_at and sent_at.isoformat()}
    response = await seeker.client.put("/attendance", json=body)
    assert response.status_code == 200, response.text
    return response.json()["results"]


async def post_check_in(worker, booking, site, captured_at, distance_meters=40, **fields):
    body = {
        "lat": site.lat + distance_meters / METERS_PER_DEGREE_OF_LATITUDE,
        "lng": site.lng,
        "accuracyMeters": 15,
        "isMocked": False,
        "capturedAt": captured_at.isoformat(),
    }
    return await worker.client.post(f"/bookings/{booking.id}/check-in", json=body | fields)


async def get_amount_due(actor, booking):
    return (await actor.client.get(f"/bookings/{booking.id}")).json()["amountDue"]


async def get_calendar_days(actor, booking, **parameters):
    response = await actor.client.get(f"/bookings/{booking.id}/attendance", params=parameters)
    return response.json()["days"]
