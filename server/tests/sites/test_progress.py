from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from sahul.core.sockets import get_user_room
from sahul.notifications.models import Notification


@pytest.fixture
async def site(factory, seeker):
    return await factory.create_site(seeker)


@pytest.fixture
async def job(factory, seeker, site):
    return await factory.create_job(seeker, site)


async def post_update(seeker, site, **body):
    body = {"note": "Slab cast", "pct": 40} | body
    return await seeker.client.post(f"/sites/{site.id}/progress-updates", json=body)


async def test_the_latest_update_sets_the_sites_progress(seeker, site):
    await post_update(seeker, site, pct=60)
    await post_update(seeker, site, pct=55)

    updates = (await seeker.client.get(f"/sites/{site.id}/progress-updates")).json()["items"]
    assert [update["pct"] for update in updates] == [55, 60]
    assert (await seeker.client.get(f"/sites/{site.id}")).json()["progressPct"] == 55


async def test_the_team_and_followers_are_notified_once_each(factory, seeker, site, job, fetch_all):
    member, follower, both, cancelled = [await factory.create_worker() for _ in range(4)]
    for worker in (member, both):
        await factory.create_booking(job, worker)
    await factory.create_booking(job, cancelled, status="cancelled")
    for worker in (follower, both):
        await worker.client.put(f"/seekers/{seeker.id}/follow")

    await post_update(seeker, site)

    recipient_ids = [alert.user_id for alert in await fetch_all(Notification)]
    assert sorted(recipient_ids) == sorted([member.id, follower.id, both.id])


async def test_the_event_goes_to_the_seeker_and_the_team(
    factory, seeker, worker, site, job, runtime, monkeypatch
):
    await factory.create_booking(job, worker)
    emit = AsyncMock()
    monkeypatch.setattr(runtime.sockets, "emit", emit)

    update = (await post_update(seeker, site)).json()
    await runtime.wait_for_background_tasks()

    [call] = [call for call in emit.call_args_list if call.args[0] == "progress:new"]
    assert call.args[1] == update
    assert set(call.kwargs["to"]) == {get_user_room(seeker.id), get_user_room(worker.id)}


async def test_a_retry_notifies_nobody_again(factory, seeker, worker, site, job, fetch_all):
    await factory.create_booking(job, worker)
    update_id = str(uuid4())

    await post_update(seeker, site, id=update_id)
    await post_update(seeker, site, id=update_id)

    assert len(await fetch_all(Notification)) == 1


async def test_only_followers_and_the_sites_workers_can_read_updates(factory, seeker, site, job):
    member, follower, stranger = [await factory.create_worker() for _ in range(3)]
    await factory.create_booking(job, member)
    await follower.client.put(f"/seekers/{seeker.id}/follow")

    responses = [
        await reader.client.get(f"/sites/{site.id}/progress-updates")
        for reader in (member, follower, stranger, await factory.create_seeker())
    ]

    assert [response.status_code for response in responses] == [200, 200, 404, 404]


async def test_a_reassigned_worker_can_still_open_the_old_sites_updates(
    factory, seeker, worker, site, job
):
    booking = await factory.create_booking(job, worker)
    body = {"siteId": str((await factory.create_site(seeker)).id), "name": "Plaster"}
    team = (await seeker.client.post("/teams", json=body)).json()
    await seeker.client.post(f"/teams/{team['id']}/members", json={"bookingIds": [str(booking.id)]})

    progress = (await worker.client.get(f"/sites/{site.id}/progress")).json()

    assert (progress["name"], progress["canPost"]) == (site.name, False)


@pytest.mark.parametrize("pct", [-1, 101, 4.5, None])
async def test_a_bad_percentage_is_refused_under_its_field(seeker, site, pct):
    assert list((await post_update(seeker, site, pct=pct)).json()["fields"]) == ["pct"]
