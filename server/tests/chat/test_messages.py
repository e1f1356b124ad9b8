import asyncio
from uuid import uuid4

import pytest

from tests.chat.helpers import get_thread, list_messages, send_message


async def test_a_message_sent_several_times_at_once_is_stored_once(worker, seeker, thread_id):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(send_message(worker, thread_id, id=message_id) for _ in range(5))
    )

    assert {response.json()["sequence"] for response in responses} == {1}
    assert (await get_thread(seeker, thread_id))["unreadCount"] == 1


async def test_the_id_of_another_users_message_is_refused(worker, seeker, thread_id):
    message = (await send_message(worker, thread_id)).json()

    response = await send_message(seeker, thread_id, id=message["id"])

    assert response.status_code == 409
    assert (await send_message(seeker, thread_id)).json()["sequence"] == 2


async def test_concurrent_messages_are_numbered_without_gaps(worker, seeker, thread_id):
    await asyncio.gather(*(send_message(user, thread_id) for user in [worker, seeker] * 5))

    messages = await list_messages(worker, thread_id)

    assert [message["sequence"] for message in messages] == list(range(1, 11))


@pytest.mark.parametrize(
    "body", ["", " \n ", "x" * 4001, "a\x00b"], ids=lambda body: repr(body[:4])
)
async def test_an_invalid_body_is_refused_under_its_field(worker, thread_id, body):
    response = await send_message(worker, thread_id, body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])
    assert await list_messages(worker, thread_id) == []


async def test_a_page_of_history_is_not_shifted_by_a_new_message(worker, thread_id):
    for body in "abc":
        await send_message(worker, thread_id, body)
    url = f"/threads/{thread_id}/messages"
    first_page = (await worker.client.get(url, params={"limit": 2})).json()
    await send_message(worker, thread_id, "d")

    second_page = (await worker.client.get(url, params={"cursor": first_page["nextCursor"]})).json()

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == ["c", "b", "a"]


async def test_reading_marks_only_the_other_sides_messages_that_were_shown(
    worker, seeker, thread_id
):
    for sender in (worker, seeker, worker, worker):
        await send_message(sender, thread_id)

    for _ in range(2):
        await seeker.client.post(f"/threads/{thread_id}/read", json={"sequence": 3})

    messages = await list_messages(worker, thread_id)
    assert [bool(message["readAt"]) for message in messages] == [True, False, True, False]
    assert (await seeker.client.get("/notifications/counts")).json()["messages"] == 1


async def test_a_conversation_is_one_notification_with_the_latest_text(worker, seeker, thread_id):
    await send_message(worker, thread_id, "First")
    await send_message(worker, thread_id, "{actor_name} <b>is</b> text")

    [alert] = (await seeker.client.get("/notifications")).json()["items"]

    assert (alert["title"], alert["body"]) == ("Meena Devi", "{actor_name} <b>is</b> text")
    assert alert["link"] == f"/threads/{thread_id}"


async def test_reading_a_thread_clears_both_badges(worker, seeker, thread_id):
    await send_message(worker, thread_id)

    await seeker.client.post(f"/threads/{thread_id}/read", json={"sequence": 1})

    counts = (await seeker.client.get("/notifications/counts")).json()
    assert counts == {"notifications": 0, "messages": 0}
