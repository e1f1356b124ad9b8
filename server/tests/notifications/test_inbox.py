from sahul.notifications.inbox import erase_user_data


async def list_notifications(user, **options):
    return (await user.client.get("/notifications", **options)).json()["items"]


async def count_unread(user):
    return (await user.client.get("/notifications/counts")).json()["notifications"]


async def test_the_list_is_in_the_requests_language_or_else_the_users(factory, notify_user):
    worker = await factory.create_worker(language="hi")
    await notify_user(worker)

    [default] = await list_notifications(worker)
    [english] = await list_notifications(worker, headers={"Accept-Language": "en"})

    assert not default["title"].isascii()
    assert english["title"] == "Your ID is verified"


async def test_reading_one_notification_leaves_the_others_unread(worker, notify_user):
    for _ in range(3):
        await notify_user(worker)
    first, *_ = await list_notifications(worker)

    await worker.client.post(f"/notifications/{first['id']}/read")

    assert await count_unread(worker) == 2


async def test_mark_all_read_affects_only_its_user(worker, seeker, notify_user):
    for user in (worker, worker, seeker):
        await notify_user(user)

    await worker.client.post("/notifications/read-all")

    assert (await count_unread(worker), await count_unread(seeker)) == (0, 1)


async def test_another_users_notification_is_not_found(worker, seeker, notify_user):
    await notify_user(worker)
    [notification] = await list_notifications(worker)

    response = await seeker.client.post(f"/notifications/{notification['id']}/read")

    assert (response.status_code, await count_unread(worker)) == (404, 1)


async def test_notifications_are_deleted_after_90_days(worker, notify_user, clock, run_tasks):
    await notify_user(worker, "id_rejected")
    clock.advance_time(days=2)
    await notify_user(worker, "id_approved")
    clock.advance_time(days=89)

    await run_tasks()

    assert [item["kind"] for item in await list_notifications(worker)] == ["id_approved"]


async def test_erasure_removes_the_users_text_from_other_inboxes(
    runtime, worker, seeker, notify_user
):
    await notify_user(worker)
    await notify_user(seeker, "chat_message", actor_id=worker.id, text="Private")

    async with runtime.open_context() as context:
        await erase_user_data(context, worker.id)

    assert await list_notifications(worker) == []
    assert [item["body"] for item in await list_notifications(seeker)] == [""]


async def test_erasure_removes_a_site_name_only_with_its_seeker(
    runtime, factory, worker, seeker, notify_user
):
    recipient = await factory.create_worker()
    for actor, site in ((seeker, "Patil House"), (worker, "Riverside")):
        await notify_user(
            recipient, "application_received", actor_id=actor.id, site=site, skill="helper"
        )

    async with runtime.open_context() as context:
        for user in (worker, seeker):
            await erase_user_data(context, user.id)

    bodies = {item["body"] for item in await list_notifications(recipient)}
    assert bodies == {"Helper work at —", "Helper work at Riverside"}
