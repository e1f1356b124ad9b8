"""The main job over HTTP, as a client that retries until it gets an answer."""

from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import cycle
from uuid import uuid4

import httpx

from sahul.core.clock import get_india_date
from tests.fixtures.processes import wait_until
from tests.production.outside_services import build_paid_webhook

DAILY_RATE = 80_000


class RetryingClient:
    """Spreads requests over `server_urls`, and repeats one after a network error or a 503."""

    def __init__(self, http, server_urls):
        self.http = http
        self.server_urls = cycle(server_urls)
        self.retry_count = 0

    async def send_request(self, token, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {token}"} if token else headers

        async def try_request():
            url = f"{next(self.server_urls)}{path}"
            try:
                response = await self.http.request(method, url, headers=headers, **options)
                if response.status_code != 503:
                    return response
            except httpx.TransportError:
                pass
            self.retry_count += 1
            return None

        response = await wait_until(try_request)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response

    async def create_record(self, token, path, **fields):
        body = {"id": str(uuid4()), **fields}
        return (await self.send_request(token, "POST", path, json=body)).json()


@dataclass(frozen=True)
class Acknowledged:
    """The ids that the server acknowledged during one main job."""

    job_id: str
    booking_id: str
    thread_id: str
    message_id: str
    payment_id: str


async def run_main_job(client, seeker_token, site_id, worker_token):
    now = datetime.now(UTC)
    today = get_india_date(now).isoformat()
    job = await client.create_record(
        seeker_token,
        "/jobs",
        siteId=site_id,
        role="helper",
        durationType="daily",
        slots=1,
        startDate=today,
        endDate=today,
        ratePerDay=DAILY_RATE,
        description="Carrying bricks",
    )
    application = await client.create_record(worker_token, f"/jobs/{job['id']}/applications")
    booking = await client.create_record(seeker_token, f"/applications/{application['id']}/accept")

    thread = await client.create_record(worker_token, "/threads", jobId=job["id"])
    messages_path = f"/threads/{thread['id']}/messages"
    message = await client.create_record(worker_token, messages_path, body="On my way")

    mark = {
        "bookingId": booking["id"],
        "date": today,
        "mark": "present",
        "markedAt": now.isoformat(),
    }
    await client.send_request(seeker_token, "PUT", "/attendance", json={"marks": [mark]})

    payment = await client.create_record(seeker_token, "/payments", bookingId=booking["id"])
    webhook = build_paid_webhook(payment["providerRef"])
    await client.send_request(None, "POST", "/webhooks/payments", **webhook)
    return Acknowledged(job["id"], booking["id"], thread["id"], message["id"], payment["id"])
