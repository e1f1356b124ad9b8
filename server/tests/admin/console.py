import re

from httpx import ASGITransport, AsyncClient

from sahul.admin.security import COOKIE_NAME
from tests.fixtures.factory import create_jpeg


def find_field_value(response, name):
    return re.search(rf'name="{name}" value="([^"]*)"', response.text)[1]


class Console:
    """A browser on the console, signed in when it has a `token`."""

    def __init__(self, app, token=None, origin="http://test"):
        self.client = AsyncClient(
            transport=ASGITransport(app),
            base_url=f"{origin}/admin",
            cookies={COOKIE_NAME: token} if token else None,
            follow_redirects=True,
        )
        self.get = self.client.get

    async def get_csrf_token(self):
        return find_field_value(await self.get("/users"), "csrfToken")

    async def submit_form(self, path, **fields):
        return await self.client.post(
            path, data={"csrfToken": await self.get_csrf_token(), **fields}
        )


async def create_ticket(user, **fields):
    body = {"body": "Please help"} | {name: str(value) for name, value in fields.items()}
    return (await user.client.post("/tickets", json=body)).raise_for_status().json()["id"]


async def upload_id_photo(worker):
    response = await worker.client.put("/me/id-photo", files={"file": create_jpeg()})
    response.raise_for_status()


async def send_chat(user, booking, text):
    """Send `text` and a photo in the thread of `booking`. Returns the thread and photo ids."""
    parties = {"jobId": str(booking.job_id), "workerId": str(booking.worker_id)}
    thread_id = (await user.client.post("/threads", json=parties)).json()["id"]
    photo = await user.client.post(f"/threads/{thread_id}/photos", files={"file": create_jpeg()})
    message = {"body": text, "photoId": photo.json()["id"]}
    (await user.client.post(f"/threads/{thread_id}/messages", json=message)).raise_for_status()
    return thread_id, message["photoId"]


async def record_cash_payment(seeker, booking):
    body = {"bookingId": str(booking.id), "method": "cash"}
    return (await seeker.client.post("/payments", json=body)).raise_for_status().json()["id"]
