from datetime import date

from sahul.notifications.models import Notification

MARCH_10 = date(2027, 3, 10)


def build_job_body(site, **fields):
    return {
        "siteId": str(site.id),
        "role": "helper",
        "durationType": "weekly",
        "slots": 2,
        "startDate": "2027-03-02",
        "endDate": "2027-03-06",
        "ratePerDay": 80_000,
        "description": "Carrying bricks",
    } | fields


async def get_job(actor, job):
    response = await actor.client.get(f"/jobs/{job.id}")
    assert response.status_code == 200
    return response.json()


async def list_alerted_ids(fetch_all, kind):
    return sorted(row.user_id for row in await fetch_all(Notification, Notification.kind == kind))
