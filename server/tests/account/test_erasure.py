"""Takes two users through the product, deletes one, and searches everything that is stored."""

import pytest
from sqlalchemy import text

from sahul.adapters.files import FileStore
from sahul.bookings.models import Booking
from tests.admin.console import (
    Console,
    create_ticket,
    record_cash_payment,
    send_chat,
    upload_id_photo,
)

SITE_POSITION = {"lat": 18.531234, "lng": 73.871234}
CHECK_IN_POSITION = {"lat": 18.531777, "lng": 73.871777}
TRACES = {
    "worker": ["Zubeida", "Qureshi", "9800000001", "zq77@okbank", "worker-push", "18.531777"],
    "seeker": ["Xerxes", "Wadia", "Yashodhan", "9800000002", "seeker-push", "18.531234"],
}


async def send_request(user, method, path, **body):
    response = await user.client.request(method, path, json=body)
    assert response.is_success, response.text
    return response.json() if response.content else None


@pytest.fixture
def file_directory(runtime, tmp_path, monkeypatch):
    monkeypatch.setattr(runtime, "files", FileStore(tmp_path))
    return tmp_path


@pytest.fixture
async def users(app, factory, client, fetch_all, file_directory):
    worker = await factory.create_worker(
        name="Zubeida Qureshi", upi_id="zq77@okbank", push_token="worker-push"
    )
    seeker = await factory.create_seeker(name="Xerxes Wadia", org_name="Yashodhan Infra")
    console = Console(app, (await factory.create_agent()).token)
    await send_request(seeker, "PUT", "/me/push-token", token="seeker-push", platform="ios")
    site_fields = {"name": "Wadia House", "address": "Wadia Lane", "pinCode": "411001"}
    site = await send_request(seeker, "POST", "/sites", **site_fields, **SITE_POSITION)
    job = await send_request(
        seeker,
        "POST",
        "/jobs",
        siteId=site["id"],
        role="helper",
        slots=2,
        durationType="weekly",
        startDate="2027-03-01",
        endDate="2027-03-05",
        ratePerDay=80_000,
        description=f"Call Xerxes on {seeker.phone}",
    )
    application = await send_request(worker, "POST", f"/jobs/{job['id']}/applications")
    await send_request(seeker, "POST", f"/applications/{application['id']}/accept")
    await send_request(await factory.create_worker(), "POST", f"/jobs/{job['id']}/applications")
    [booking] = await fetch_all(Booking)
    booking_path = f"/bookings/{booking.id}"
    team = await send_request(seeker, "POST", "/teams", siteId=site["id"], name="Xerxes crew")
    await send_request(seeker, "POST", f"/teams/{team['id']}/members", bookingIds=[str(booking.id)])
    await send_request(
        seeker, "POST", f"/sites/{site['id']}/progress-updates", note="Xerxes", pct=9
    )
    fix = {"accuracyMeters": 10, "isMocked": False, "capturedAt": factory.now.isoformat()}
    await send_request(worker, "POST", f"{booking_path}/check-in", **fix, **CHECK_IN_POSITION)
    payment_id = await record_cash_payment(seeker, booking)
    await send_request(worker, "POST", f"/payments/{payment_id}/confirm")
    await send_request(seeker, "POST", f"{booking_path}/close")
    await upload_id_photo(worker)

    for role, user in (("worker", worker), ("seeker", seeker)):
        words = f"I am {TRACES[role][0]}, {user.phone}"
        await client.post("/auth/otp/request", json={"phone": user.phone})
        thread_id, _ = await send_chat(user, booking, words)
        await send_request(user, "POST", f"/threads/{thread_id}/reports", reason="spam", note=words)
        await send_request(user, "POST", f"{booking_path}/ratings", stars=5, comment=words)
        ticket_id = await create_ticket(user, bookingId=booking.id, subject=words, body=words)
        await send_request(user, "POST", f"/tickets/{ticket_id}/messages", body=words)
        await console.submit_form(f"/tickets/{ticket_id}/replies", body=f"You wrote: {words}")
    response = await console.submit_form(
        f"/disputes/{ticket_id}/attendance",
        date="2027-03-01",
        mark="half",
        reason=f"Called ZUBEIDA on {worker.phone} and Mr Wadia of Yashodhan",
    )
    assert response.is_success
    return {"worker": worker, "seeker": seeker}


async def search_tables(runtime, needles):
    """Return each `(needle, table)` for which some column of some row holds the needle."""
    matches = set()
    async with runtime.open_context() as context:
        table_query = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for table in list(await context.session.scalars(table_query)):
            rows = await context.session.scalars(text(f'SELECT row::text FROM "{table}" AS row'))
            content = "\n".join(rows).lower()
            matches |= {(needle, table) for needle in needles if needle.lower() in content}
    return matches


def count_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))


@pytest.mark.parametrize("role", ["worker", "seeker"])
async def test_no_table_keeps_a_trace_of_a_deleted_user(runtime, users, role):
    found_needles = {needle for needle, _ in await search_tables(runtime, TRACES[role])}
    assert found_needles == set(TRACES[role])

    await send_request(users[role], "DELETE", "/me")

    assert await search_tables(runtime, TRACES[role]) == set()


async def test_file_store_loses_exactly_the_photos_of_a_deleted_user(
    runtime, users, file_directory
):
    file_counts = [count_files(file_directory)]
    for user in users.values():
        await send_request(user, "DELETE", "/me")
        await runtime.wait_for_background_tasks()
        file_counts.append(count_files(file_directory))

    # The worker has an ID photo and a chat photo; the seeker has a chat photo.
    assert file_counts == [3, 1, 0]


async def test_other_side_can_still_read_its_history(users):
    await send_request(users["seeker"], "DELETE", "/me")

    for path in ("/notifications", "/threads", "/payments", "/tickets", "/bookings?period=past"):
        assert (await send_request(users["worker"], "GET", path))["items"], path


@pytest.mark.parametrize(("role", "other_role"), [("worker", "seeker"), ("seeker", "worker")])
async def test_export_holds_own_data_and_no_private_data_of_the_other_side(users, role, other_role):
    response = await users[role].client.get("/me/export")

    export = response.json()
    assert export["account"][0]["phone"] == users[role].phone
    assert [message["body"] for message in export["messages"]] == [export["tickets"][0]["body"]]
    assert export["payments"][0]["amount"] == 80_000
    assert TRACES[role][-1] in response.text
    assert TRACES[other_role][-1] not in response.text
