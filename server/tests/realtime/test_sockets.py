import random
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import delete

from sahul.auth.models import UserSession
from sahul.auth.service import create_session_token
from sahul.notifications.delivery import deliver_due_notifications
from sahul.realtime.connections import close_revoked_sockets
from tests.chat.helpers import list_messages, send_message, upload_photo


async def delete_sessions_silently(runtime, user):
    async with runtime.open_context() as context:
        await context.session.execute(delete(UserSession).where(UserSession.user_id == user.id))


@pytest.mark.parametrize("auth", [None, {"token": "wrong"}, {"token": 7}])
async def test_a_socket_without_a_valid_token_is_refused(connect_socket, auth):
    client = await connect_socket(auth=auth)

    assert client.refusal["data"]["status"] == 401


async def test_a_send_is_acknowledged_with_the_message_that_the_other_side_receives(
    connect_socket, worker, seeker, thread_id
):
    sender, recipient = await connect_socket(worker), await connect_socket(seeker)

    acknowledgement = await sender.send_message({"threadId": thread_id, "body": "नमस्ते"})

    assert await recipient.wait_for_event("message:new") == acknowledgement
    assert await list_messages(seeker, thread_id) == [acknowledgement]


async def test_a_third_user_neither_receives_nor_sends(
    factory, runtime, connect_socket, worker, thread_id
):
    stranger = await connect_socket(await factory.create_worker())
    await send_message(worker, thread_id)
    await deliver_due_notifications(runtime)
    await runtime.wait_for_background_tasks()

    # Any event for this socket would precede the acknowledgement.
    acknowledgement = await stranger.send_message({"threadId": thread_id, "body": "Hello"})

    assert acknowledgement["error"]["status"] == 404
    assert stranger.events["message:new"].empty()
    assert stranger.events["notification:new"].empty()


@pytest.mark.parametrize(
    "payload", [None, "text", {"threadId": "1"}, {"threadId": str(uuid4()), "body": "x" * 4001}]
)
async def test_an_invalid_payload_is_refused_in_the_users_language(
    factory, connect_socket, payload
):
    client = await connect_socket(await factory.create_worker(language="hi"))

    error = (await client.send_message(payload))["error"]

    assert (error["status"], error["message"].isascii()) == (422, False)


async def test_a_resend_after_a_lost_acknowledgement_arrives_once_and_in_order(
    connect_socket, worker, seeker, thread_id
):
    sender, recipient = await connect_socket(worker), await connect_socket(seeker)
    payloads = {body: {"id": str(uuid4()), "threadId": thread_id, "body": body} for body in "ABC"}

    for body in "ABBC":
        await sender.send_message(payloads[body])

    assert [(await recipient.wait_for_event("message:new"))["body"] for _ in "ABC"] == list("ABC")
    assert [message["body"] for message in await list_messages(seeker, thread_id)] == list("ABC")


async def test_a_4_mb_photo_and_a_text_arrive_in_order_on_one_connection(
    connect_socket, worker, seeker, thread_id
):
    sender, recipient = await connect_socket(worker), await connect_socket(seeker)
    buffer = BytesIO()
    noise = random.Random(1).randbytes(2200 * 1700 * 3)
    Image.frombytes("RGB", (2200, 1700), noise).save(buffer, "JPEG", quality=95)
    assert buffer.tell() > 4_000_000
    photo_id = (await upload_photo(worker, thread_id, buffer.getvalue())).json()["id"]

    await sender.send_message({"threadId": thread_id, "photoId": photo_id})
    await sender.send_message({"threadId": thread_id, "body": "The wall"})

    assert (await recipient.wait_for_event("message:new"))["photoId"] == photo_id
    assert (await recipient.wait_for_event("message:new"))["body"] == "The wall"
    assert sender.socket.connected


async def test_the_sender_learns_that_a_message_was_read(connect_socket, worker, seeker, thread_id):
    sender = await connect_socket(worker)
    await send_message(worker, thread_id)

    await seeker.client.post(f"/threads/{thread_id}/read", json={"sequence": 1})

    receipt = await sender.wait_for_event("message:read")
    assert (receipt["readerId"], receipt["sequence"]) == (str(seeker.id), 1)


async def test_a_muted_alert_still_reaches_an_open_socket(
    runtime, connect_socket, worker, seeker, thread_id
):
    await seeker.client.patch("/me", json={"mutedCategories": ["chat"]})
    recipient = await connect_socket(seeker)
    await send_message(worker, thread_id)

    await deliver_due_notifications(runtime)

    assert (await recipient.wait_for_event("notification:new"))["title"] == "Meena Devi"


async def test_signing_out_closes_only_that_sessions_sockets(
    runtime, connect_socket, worker, thread_id
):
    async with runtime.open_context() as context:
        other_token = await create_session_token(context, worker.id)
    revoked, other = await connect_socket(worker), await connect_socket(auth={"token": other_token})

    await worker.client.post("/auth/sign-out")

    assert await revoked.wait_for_event("disconnect") == "server disconnect"
    assert (await other.send_message({"threadId": thread_id, "body": "Hello"}))["sequence"] == 1


async def test_a_revoked_session_cannot_send(runtime, connect_socket, worker, thread_id):
    client = await connect_socket(worker)
    await delete_sessions_silently(runtime, worker)

    acknowledgement = await client.send_message({"threadId": thread_id, "body": "Hello"})

    assert acknowledgement["error"]["status"] == 401


async def test_the_periodic_check_closes_a_socket_whose_revocation_was_missed(
    runtime, connect_socket, worker, seeker, thread_id
):
    revoked, other = await connect_socket(worker), await connect_socket(seeker)
    await delete_sessions_silently(runtime, worker)

    await close_revoked_sockets(runtime)

    assert await revoked.wait_for_event("disconnect") == "server disconnect"
    assert (await other.send_message({"threadId": thread_id, "body": "Hello"}))["sequence"] == 1
