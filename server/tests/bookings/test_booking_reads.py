from datetime import date


async def test_both_sides_see_the_names_and_the_amount_due(factory, seeker, worker):
    job = await factory.create_job(seeker, start_date=date(2027, 2, 24))
    booking = await factory.create_booking(job, worker, marks=["present"] * 4 + ["half"])

    for actor in (seeker, worker):
        body = (await actor.client.get(f"/bookings/{booking.id}")).json()

        assert (body["workerName"], body["seekerName"]) == ("Meena Devi", "Vikram Patil")
        assert body["amountDue"] == 360_000


async def test_each_side_gets_the_phone_number_of_the_other(factory, seeker, worker):
    booking = await factory.create_booking(await factory.create_job(seeker), worker)

    for actor, other_party in ((seeker, worker), (worker, seeker)):
        body = (await actor.client.get(f"/bookings/{booking.id}")).json()

        assert body["otherPartyPhone"] == other_party.phone


async def test_a_cancelled_booking_shows_no_phone_number(factory, seeker, worker):
    job = await factory.create_job(seeker, start_date=date(2027, 3, 8))
    booking = await factory.create_booking(job, worker, status="cancelled")

    body = (await seeker.client.get(f"/bookings/{booking.id}")).json()

    assert body["otherPartyPhone"] is None


async def test_another_users_booking_is_not_found(factory, seeker, worker):
    booking = await factory.create_booking(await factory.create_job(seeker), worker)

    for stranger in (await factory.create_worker(), await factory.create_seeker()):
        assert (await stranger.client.get(f"/bookings/{booking.id}")).status_code == 404
        assert (await stranger.client.get("/bookings")).json()["items"] == []


async def test_past_days_without_a_mark_are_counted_but_today_is_not(factory, seeker, worker):
    job = await factory.create_job(seeker, start_date=date(2027, 2, 26))
    booking = await factory.create_booking(job, worker, marks=["absent"])

    body = (await worker.client.get(f"/bookings/{booking.id}")).json()

    assert body["unmarkedDays"] == 2


async def test_current_bookings_are_paged_earliest_first(factory, seeker, worker):
    for start_date in (date(2027, 3, 15), date(2027, 2, 1), date(2027, 3, 1), date(2027, 3, 8)):
        await factory.create_booking(
            await factory.create_job(seeker, start_date=start_date), worker
        )
    parameters = {"period": "current", "limit": 2}

    first_page = (await worker.client.get("/bookings", params=parameters)).json()
    parameters["cursor"] = first_page["nextCursor"]
    second_page = (await worker.client.get("/bookings", params=parameters)).json()

    start_dates = [item["startDate"] for item in first_page["items"] + second_page["items"]]
    assert start_dates == ["2027-03-01", "2027-03-08", "2027-03-15"]
    assert second_page["nextCursor"] is None


async def test_past_bookings_include_completed_and_cancelled_ones(factory, seeker, worker):
    await factory.create_booking(await factory.create_job(seeker), worker)
    past_job = await factory.create_job(seeker, start_date=date(2027, 2, 1))
    await factory.create_booking(past_job, worker)
    future_job = await factory.create_job(seeker, start_date=date(2027, 4, 1))
    await factory.create_booking(future_job, worker, status="cancelled")

    items = (await seeker.client.get("/bookings", params={"period": "past"})).json()["items"]

    assert [item["status"] for item in items] == ["cancelled", "completed"]
