from datetime import timedelta

from sahul.notifications.models import Notification

FOUR_AND_A_HALF_DAYS = ("present",) * 4 + ("half",)


def post_payment(seeker, booking, **fields):
    return seeker.client.post("/payments", json={"bookingId": str(booking.id), **fields})


async def create_payment(seeker, booking, **fields):
    response = await post_payment(seeker, booking, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def send_outcome(client, payment, outcome):
    path = f"/dev/payments/{payment['providerRef']}"
    response = await client.post(path, json={"outcome": outcome})
    assert response.status_code == 204, response.text


async def pay_and_confirm(seeker, worker, booking, **fields):
    payment = await create_payment(seeker, booking, method="cash", **fields)
    response = await worker.client.post(f"/payments/{payment['id']}/confirm")
    assert response.status_code == 200, response.text
    return response.json()


async def get_json(actor, path, **params):
    response = await actor.client.get(path, params=params)
    assert response.status_code == 200, response.text
    return response.json()


async def get_payment(actor, payment):
    return await get_json(actor, f"/payments/{payment['id']}")


async def get_wages(actor, booking):
    return await get_json(actor, f"/bookings/{booking.id}/wages")


async def list_alert_kinds(fetch_all, actor):
    alerts = await fetch_all(
        Notification, Notification.user_id == actor.id, Notification.category == "payments"
    )
    return sorted(alert.kind for alert in alerts)


async def create_completed_booking(factory, seeker, days_ago, worker=None, marks=("present",)):
    """Book one day at ₹800 that completed at the start of the date `days_ago` before today."""
    day = factory.today - timedelta(days=days_ago + 1)
    job = await factory.create_job(seeker, start_date=day, end_date=day)
    return await factory.create_booking(job, worker or await factory.create_worker(), marks)
