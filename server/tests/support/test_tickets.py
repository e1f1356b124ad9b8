import asyncio
from uuid import uuid4

import pytest

from sahul.support.models import Ticket, TicketMessage

QUESTION = {"subject": "Change of number", "body": "How do I change my number?"}


async def create_ticket(user, **fields):
    response = await user.client.post("/tickets", json=QUESTION | fields)
    assert response.status_code == 201, response.text
    return response.json()


async def test_new_ticket_is_open_and_listed(worker):
    ticket = await create_ticket(worker)

    assert ticket["status"] == "open"
    assert {key: ticket[key] for key in QUESTION} == QUESTION
    assert (await worker.client.get("/tickets")).json()["items"] == [ticket]


@pytest.mark.parametrize("body", [None, "", "  \n ", "x" * 4001, "a\x00b"])
async def test_ticket_without_usable_text_is_refused_under_its_field(worker, fetch_all, body):
    response = await worker.client.post("/tickets", json={"subject": "Help", "body": body})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["body"]
    assert await fetch_all(Ticket) == []


async def test_concurrent_retries_create_one_ticket(worker, fetch_all):
    ticket_id = str(uuid4())

    await asyncio.gather(*(create_ticket(worker, id=ticket_id) for _ in range(3)))

    assert len(await fetch_all(Ticket)) == 1


async def test_ticket_id_of_another_user_is_a_conflict(worker, seeker):
    ticket = await create_ticket(worker)

    response = await seeker.client.post("/tickets", json=QUESTION | {"id": ticket["id"]})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/messages"), ("POST", "/messages"), ("POST", "/close")],
)
async def test_ticket_is_hidden_from_other_users(worker, seeker, method, suffix):
    ticket = await create_ticket(worker)

    path = f"/tickets/{ticket['id']}{suffix}"
    response = await seeker.client.request(method, path, json={"body": "Hello"})

    assert response.status_code == 404


async def test_messages_are_paged_newest_first(worker):
    path = f"/tickets/{(await create_ticket(worker))['id']}/messages"
    for body in "ABC":
        await worker.client.post(path, json={"body": body})

    first_page = (await worker.client.get(path, params={"limit": 2})).json()
    last_page = (await worker.client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    assert [item["body"] for item in first_page["items"] + last_page["items"]] == list("CBA")


async def test_resent_message_is_stored_once(worker, fetch_all):
    path = f"/tickets/{(await create_ticket(worker))['id']}/messages"
    message = {"id": str(uuid4()), "body": "Any news?"}

    responses = await asyncio.gather(*(worker.client.post(path, json=message) for _ in range(2)))

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await fetch_all(TicketMessage)) == 1


async def test_message_reopens_a_closed_ticket(worker):
    path = f"/tickets/{(await create_ticket(worker))['id']}"
    assert (await worker.client.post(f"{path}/close")).json()["status"] == "closed"

    await worker.client.post(f"{path}/messages", json={"body": "It happened again"})

    assert (await worker.client.get(path)).json()["status"] == "open"


async def test_follow_up_message_keeps_the_queue_position(worker, clock):
    ticket = await create_ticket(worker)
    clock.advance_time(hours=2)

    await worker.client.post(f"/tickets/{ticket['id']}/messages", json={"body": "Any news?"})

    current_ticket = (await worker.client.get(f"/tickets/{ticket['id']}")).json()
    assert current_ticket["updatedAt"] == ticket["updatedAt"]
