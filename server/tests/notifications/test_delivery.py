import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import delete, select, update

from dev.fakes.messaging import FakePushSender
from sahul.adapters.push import PushError
from sahul.notifications import delivery
from sahul.notifications.models import Category, Delivery, Notification
from sahul.notifications.service import Alert, broadcast_alert
from sahul.users.models import User


class ControlledPushSender(FakePushSender):
    def __init__(self):
        super().__init__()
        self.error = None
        self.dead_tokens = set()
        self.call_count = 0
        self.called = asyncio.Event()
        self.released = asyncio.Event()
        self.released.set()

    async def send_pushes(self, messages):
        self.call_count += 1
        self.called.set()
        await self.released.wait()
        if self.error:
            raise self.error
        await super().send_pushes(messages)
        return self.dead_tokens


@pytest.fixture
def sender(runtime):
    runtime.adapters = replace(runtime.adapters, push=ControlledPushSender())
    return runtime.adapters.push


@pytest.fixture
async def worker(factory):
    return await factory.create_worker(push_token="token-1")


async def test_a_stored_alert_is_pushed_once_with_its_link(worker, notify_user, get_pushes, clock):
    await notify_user(worker)
    await get_pushes(worker)
    clock.advance_time(hours=1)

    [push] = await get_pushes(worker)

    assert (push["title"], push["link"]) == ("Your ID is verified", "/profile")


async def test_pushes_are_listed_newest_first(worker, notify_user, get_pushes, clock):
    await notify_user(worker, "id_rejected")
    clock.advance_time(seconds=1)
    await notify_user(worker, "id_approved")

    titles = [push["title"] for push in await get_pushes(worker)]

    assert titles == ["Your ID is verified", "Your ID was not accepted"]


async def test_a_broadcast_is_one_push_message_per_language(factory, runtime, sender):
    for index, language in enumerate(["en", "hi", "en", "hi", "en"]):
        await factory.create_worker(language=language, push_token=f"token-{index}")
    async with runtime.open_context() as context:
        await broadcast_alert(context, select(User.id), Alert(Category.JOBS, "id_approved", "/"))

    await delivery.deliver_due_notifications(runtime)

    assert sender.call_count == 1
    token_counts = {push.title.isascii(): len(push.tokens) for push in sender.messages}
    assert token_counts == {True: 3, False: 2}


async def test_a_backlog_larger_than_a_batch_is_delivered(
    worker, notify_user, get_pushes, monkeypatch
):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 2)
    for _ in range(5):
        await notify_user(worker)

    assert len(await get_pushes(worker)) == 5


async def test_a_muted_category_is_stored_but_not_pushed(worker, notify_user, get_pushes):
    await worker.client.patch("/me", json={"mutedCategories": ["support"]})
    await notify_user(worker)

    assert await get_pushes(worker) == []
    assert len((await worker.client.get("/notifications")).json()["items"]) == 1


async def test_a_deleted_user_gets_no_push(worker, notify_user, runtime, sender, clock):
    await notify_user(worker)
    async with runtime.open_context() as context:
        await context.session.execute(update(User).values(deleted_at=clock.now))

    await delivery.deliver_due_notifications(runtime)

    assert sender.call_count == 0


async def test_a_notification_deleted_before_its_delivery_is_dropped(
    worker, notify_user, get_pushes, runtime, fetch_all
):
    await notify_user(worker)
    async with runtime.open_context() as context:
        await context.session.execute(delete(Notification))

    assert await get_pushes(worker) == []
    assert await fetch_all(Delivery) == []


async def test_a_failed_push_is_retried_with_a_doubling_delay(
    worker, notify_user, get_pushes, sender, clock
):
    sender.error = PushError("unreachable")
    await notify_user(worker)
    call_counts = []
    for seconds in (0, 14, 1, 29):
        clock.advance_time(seconds=seconds)
        await get_pushes(worker)
        call_counts.append(sender.call_count)
    sender.error = None
    clock.advance_time(seconds=1)

    assert call_counts == [1, 1, 2, 2]
    assert len(await get_pushes(worker)) == 1


async def test_retries_stop_after_the_last_attempt(worker, notify_user, get_pushes, sender, clock):
    sender.error = PushError("unreachable")
    await notify_user(worker)

    for _ in range(delivery.MAX_ATTEMPT_COUNT + 2):
        await get_pushes(worker)
        clock.advance_time(hours=3)

    assert sender.call_count == delivery.MAX_ATTEMPT_COUNT


async def test_a_dead_token_is_retired(worker, notify_user, get_pushes, sender, fetch_all):
    sender.dead_tokens = {"token-1"}
    await notify_user(worker)

    await get_pushes(worker)

    assert [user.push_token for user in await fetch_all(User)] == [None]


async def test_concurrent_deliveries_push_each_alert_once(worker, notify_user, runtime, sender):
    await notify_user(worker)

    await asyncio.gather(*(delivery.deliver_due_notifications(runtime) for _ in range(5)))

    assert sender.call_count == 1


async def test_an_interrupted_delivery_resumes_when_its_lease_expires(
    worker, notify_user, get_pushes, runtime, sender, clock
):
    await notify_user(worker)
    sender.released.clear()
    interrupted = asyncio.create_task(delivery.deliver_due_notifications(runtime))
    await sender.called.wait()
    interrupted.cancel()
    sender.released.set()
    assert await get_pushes(worker) == []

    clock.now += delivery.LEASE

    assert len(await get_pushes(worker)) == 1


async def test_a_hanging_push_holds_no_lock(worker, notify_user, runtime, sender):
    await notify_user(worker)
    sender.released.clear()
    runtime.run_in_background(lambda: delivery.deliver_due_notifications(runtime))
    await sender.called.wait()

    response = await worker.client.post("/notifications/read-all")
    sender.released.set()

    assert response.status_code == 204


async def test_a_faulty_message_does_not_block_its_batch(
    worker, notify_user, get_pushes, fetch_all
):
    await notify_user(worker, "missing_kind")
    await notify_user(worker)

    assert len(await get_pushes(worker)) == 1
    assert await fetch_all(Delivery) == []


async def test_posting_a_job_pushes_to_nearby_workers_of_its_skill(
    factory, worker, seeker, get_pushes
):
    karigar = await factory.create_worker(skill="karigar", push_token="token-2")
    distant_helper = await factory.create_worker(pin_code="400001", push_token="token-3")
    body = {
        "siteId": str((await factory.create_site(seeker)).id),
        "role": "helper",
        "slots": 2,
        "durationType": "daily",
        "startDate": "2027-03-02",
        "endDate": "2027-03-02",
        "ratePerDay": 80_000,
        "description": "Carrying bricks",
    }

    job = (await seeker.client.post("/jobs", json=body)).json()

    assert [push["link"] for push in await get_pushes(worker)] == [f"/jobs/{job['id']}"]
    assert await get_pushes(karigar) == await get_pushes(distant_helper) == []
