from uuid import UUID, uuid4

from sqlalchemy import update

from sahul.chat.erasure import erase_user_data
from sahul.chat.models import ChatPhoto, ChatReport
from sahul.chat.moderation import resolve_report
from sahul.users.models import User
from tests.chat.helpers import (
    get_thread,
    list_messages,
    open_thread,
    send_message,
    send_photo,
    upload_photo,
)


async def test_a_block_stops_both_sides_in_every_thread(factory, worker, seeker, thread_id):
    await worker.client.put(f"/threads/{thread_id}/block")
    other_thread_id = await open_thread(worker, await factory.create_job(seeker))

    responses = [
        await send_message(worker, thread_id),
        await send_message(seeker, other_thread_id),
        await upload_photo(seeker, thread_id),
    ]

    assert {response.json()["code"] for response in responses} == {"chat_blocked"}
    assert (await get_thread(worker, thread_id))["blockedBy"] == "me"
    assert (await get_thread(seeker, thread_id))["blockedBy"] == "peer"


async def test_only_the_blocker_can_unblock(worker, seeker, thread_id):
    await worker.client.put(f"/threads/{thread_id}/block")

    await seeker.client.delete(f"/threads/{thread_id}/block")
    assert (await get_thread(seeker, thread_id))["canSend"] is False

    await worker.client.delete(f"/threads/{thread_id}/block")
    assert (await send_message(seeker, thread_id)).status_code == 201


async def test_a_message_stored_before_a_block_is_still_acknowledged(worker, seeker, thread_id):
    message = (await send_message(worker, thread_id)).json()
    await seeker.client.put(f"/threads/{thread_id}/block")

    assert (await send_message(worker, thread_id, id=message["id"])).json() == message


async def test_a_retried_report_is_stored_once(worker, seeker, thread_id, fetch_all):
    body = {"id": str(uuid4()), "reason": "fraud", "note": "Asked for a fee"}

    for _ in range(2):
        await worker.client.post(f"/threads/{thread_id}/reports", json=body)

    [report] = await fetch_all(ChatReport)
    assert (report.reported_id, report.note) == (seeker.id, "Asked for a fee")


async def test_resolving_a_report_tells_the_reporter_once(factory, runtime, worker, thread_id):
    response = await worker.client.post(f"/threads/{thread_id}/reports", json={"reason": "abuse"})
    agent = await factory.create_agent()

    for _ in range(2):
        async with runtime.open_context() as context:
            await resolve_report(context, agent.id, UUID(response.json()["id"]), "Warned")

    alerts = (await worker.client.get("/notifications")).json()["items"]
    assert [alert["title"] for alert in alerts] == ["We checked your report"]


async def test_erasure_removes_only_the_users_own_text_and_photos(
    runtime, worker, seeker, thread_id, fetch_all
):
    await send_message(worker, thread_id, "Private")
    await send_photo(worker, thread_id)
    await send_message(seeker, thread_id, "Kept")
    [photo] = await fetch_all(ChatPhoto)

    async with runtime.open_context() as context:
        await erase_user_data(context, worker.id)
    await runtime.wait_for_background_tasks()

    messages = await list_messages(seeker, thread_id)
    assert [item["body"] or item["photoPath"] for item in messages] == [None, None, "Kept"]
    assert not runtime.files.get_path(photo.path).exists()


async def test_a_deleted_user_is_a_former_user_who_gets_no_messages(
    runtime, clock, worker, seeker, thread_id
):
    async with runtime.open_context() as context:
        await context.session.execute(
            update(User).where(User.id == worker.id).values(name=None, deleted_at=clock.now)
        )

    assert (await get_thread(seeker, thread_id))["peer"]["name"] == "Former user"
    assert (await send_message(seeker, thread_id)).json()["code"] == "chat_peer_deleted"
