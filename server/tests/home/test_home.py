async def test_home_equals_the_responses_that_it_combines(factory, seeker, worker):
    site = await factory.create_site(seeker)
    booking = await factory.create_booking(await factory.create_job(seeker, site), worker)
    advance = {"bookingId": str(booking.id), "method": "cash", "amount": 100, "allowAdvance": True}
    await seeker.client.post("/payments", json=advance)
    await worker.client.post(f"/bookings/{booking.id}/close")

    home = (await worker.client.get("/me/home")).json()

    assert home["pendingRatings"]["totalCount"] == 1
    assert len(home["pendingPayments"]["items"]) == 1
    assert home == {
        "user": (await worker.client.get("/me")).json(),
        "unreadCounts": (await worker.client.get("/notifications/counts")).json(),
        "schedule": (await worker.client.get("/me/schedule")).json(),
        "pendingRatings": (await worker.client.get("/ratings/pending?limit=1")).json(),
        "pendingPayments": (await worker.client.get("/payments?group=pending")).json(),
    }
