import pytest

from sahul.admin.models import AuditEntry
from tests.admin.console import find_field_value, upload_id_photo


@pytest.fixture
async def applicant(worker):
    await upload_id_photo(worker)
    return worker


async def get_version(console, worker):
    return find_field_value(await console.get(f"/verifications/{worker.id}"), "version")


async def get_profile(worker):
    return (await worker.client.get("/me")).json()["workerProfile"]


async def test_approval_verifies_the_worker_and_opens_the_next(console, factory, clock, applicant):
    clock.advance_time(minutes=1)
    next_worker = await factory.create_worker()
    await upload_id_photo(next_worker)

    response = await console.submit_form(
        f"/verifications/{applicant.id}/approve", version=await get_version(console, applicant)
    )

    assert (await get_profile(applicant))["verification"] == "verified"
    assert response.url.path == f"/admin/verifications/{next_worker.id}"


async def test_rejection_gives_the_worker_its_reason(console, applicant):
    version = await get_version(console, applicant)

    response = await console.submit_form(
        f"/verifications/{applicant.id}/reject", version=version, reason="unreadable"
    )

    assert (await get_profile(applicant))["rejectionReason"] == "unreadable"
    assert "No IDs to check" in response.text


async def test_photo_replaced_during_the_review_is_not_approved(console, applicant):
    version = await get_version(console, applicant)
    await upload_id_photo(applicant)

    response = await console.submit_form(f"/verifications/{applicant.id}/approve", version=version)

    assert response.status_code == 409
    assert (await get_profile(applicant))["verification"] == "pending"


async def test_each_view_of_an_id_photo_is_logged(console, agent, applicant, fetch_all):
    for _ in range(2):
        response = await console.get(f"/verifications/{applicant.id}/photo")

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "no-store"
    entries = [(row.action, row.agent_id, row.user_id) for row in await fetch_all(AuditEntry)]
    assert entries == [("id_photo_viewed", agent.id, applicant.id)] * 2


async def test_queue_is_paged_oldest_first(console, factory, clock, applicant):
    clock.advance_time(minutes=1)
    await upload_id_photo(await factory.create_worker(name="Later Worker"))

    page = (await console.get("/verifications?limit=1")).text

    assert "Meena Devi" in page
    assert "Later Worker" not in page
    assert "Next page" in page


async def test_overview_shows_the_size_and_age_of_a_queue(console, clock, applicant):
    clock.advance_time(hours=3)

    page = (await console.get("/")).text

    assert "1 waiting for an agent" in page
    assert "Oldest: 3 hours" in page
