import pytest

from sahul.admin.models import AuditEntry
from tests.admin.console import send_chat


@pytest.fixture
async def report_id(worker, seeker, booking):
    thread_id, _ = await send_chat(seeker, booking, "Pay me a fee first")
    report = {"reason": "fraud", "note": "Asks for money"}
    return (await worker.client.post(f"/threads/{thread_id}/reports", json=report)).json()["id"]


async def test_report_shows_the_chat_and_logs_the_view(console, seeker, report_id, fetch_all):
    assert "Asks for money" in (await console.get("/reports")).text

    assert "Pay me a fee first" in (await console.get(f"/reports/{report_id}")).text

    [entry] = await fetch_all(AuditEntry)
    assert (entry.action, entry.user_id) == ("chat_viewed", seeker.id)


async def test_dismissed_report_leaves_the_queue_and_the_user(console, seeker, report_id):
    response = await console.submit_form(f"/reports/{report_id}/resolve", reason="A joke")

    assert "No reports to review" in response.text
    assert (await seeker.client.get("/me")).status_code == 200


async def test_suspension_signs_out_and_closes_jobs_but_keeps_wages(
    console, worker, seeker, booking, report_id
):
    await console.submit_form(f"/reports/{report_id}/resolve", reason="Fee", suspendsUser="true")

    assert (await seeker.client.get("/me")).status_code == 401
    assert (await worker.client.get(f"/jobs/{booking.job_id}")).json()["status"] == "closed"
    assert (await worker.client.get(f"/bookings/{booking.id}")).json()["amountDue"] == 40_000


async def test_worker_is_out_of_search_only_while_suspended(console, worker, seeker):
    async def count_workers():
        return len((await seeker.client.get("/workers")).json()["items"])

    await console.submit_form(f"/users/{worker.id}/suspend", reason="Abuse")
    assert await count_workers() == 0

    await console.submit_form(f"/users/{worker.id}/lift-suspension", reason="Appeal")
    assert await count_workers() == 1


async def test_agent_cannot_suspend_their_own_account(console, agent):
    response = await console.submit_form(f"/users/{agent.id}/suspend", reason="Test")

    assert response.status_code == 409


async def test_lookup_finds_a_number_as_typed_and_is_logged(console, worker, booking):
    phone = f"0 {worker.phone[:5]}-{worker.phone[5:]}"

    response = await console.submit_form("/users/lookup", phone=phone)

    assert response.url.path == f"/admin/users/{worker.id}"
    assert "User looked up" in response.text


async def test_audit_log_filters_by_action(console, worker):
    await console.submit_form("/users/lookup", phone=worker.phone)
    await console.submit_form(f"/users/{worker.id}/suspend", reason="Abuse")

    page = (await console.get("/audit?action=user_suspended")).text

    assert "<strong>User suspended</strong>" in page
    assert "<strong>User looked up</strong>" not in page
