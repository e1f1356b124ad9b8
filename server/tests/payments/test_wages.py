from tests.payments.helpers import (
    create_completed_booking,
    create_payment,
    get_json,
    get_wages,
    pay_and_confirm,
    send_outcome,
)


async def test_the_balance_shows_its_arithmetic(seeker, booking):
    wages = await get_wages(seeker, booking)

    assert (wages["presentDays"], wages["presentAmount"]) == (4, 320_000)
    assert (wages["halfDays"], wages["halfAmount"]) == (1, 40_000)
    assert (wages["amountDue"], wages["methods"]) == (360_000, ["app", "upi", "cash"])


async def test_overdue_wages_are_listed_first(factory, seeker, booking):
    await create_completed_booking(factory, seeker, days_ago=2)
    await create_completed_booking(factory, seeker, days_ago=6)

    first_page = await get_json(seeker, "/wages/due", limit=2)
    second_page = await get_json(seeker, "/wages/due", cursor=first_page["nextCursor"])

    assert [item["overdueDays"] for item in first_page["items"]] == [4, 0]
    assert [item["bookingId"] for item in second_page["items"]] == [str(booking.id)]


async def test_the_overview_totals_each_site(factory, seeker, booking):
    late_booking = await create_completed_booking(factory, seeker, days_ago=3)
    await create_payment(seeker, booking, method="cash", amount=60_000)

    overview = await get_json(seeker, "/wages")

    assert (overview["amountDue"], overview["pendingAmount"]) == (440_000, 60_000)
    assert (overview["workerCount"], overview["overdueCount"]) == (2, 1)
    assert [(site["id"], site["payableAmount"]) for site in overview["sites"]] == [
        (str(late_booking.site_id), 80_000),
        (str(booking.site_id), 300_000),
    ]


async def test_earnings_separate_received_pending_and_due(seeker, worker, booking):
    await pay_and_confirm(seeker, worker, booking, amount=100_000)
    await create_payment(seeker, booking, method="upi", amount=60_000)

    earnings = await get_json(worker, "/earnings")

    assert (earnings["receivedAmount"], earnings["pendingAmount"]) == (100_000, 60_000)
    assert earnings["amountDue"] == 260_000


async def test_payments_are_listed_by_group(seeker, worker, booking):
    paid = await pay_and_confirm(seeker, worker, booking, amount=100_000)
    pending = await create_payment(seeker, booking, method="upi")

    for group, expected in (("settled", paid), ("pending", pending)):
        page = await get_json(worker, "/payments", group=group)
        assert [item["id"] for item in page["items"]] == [expected["id"]]


async def test_both_sides_read_the_same_ledger_with_a_running_balance(
    client, seeker, worker, booking, clock
):
    await pay_and_confirm(seeker, worker, booking, amount=100_000)
    clock.advance_time(minutes=1)
    await send_outcome(client, await create_payment(seeker, booking), "fail")
    path = f"/bookings/{booking.id}/ledger"

    first_page = await get_json(seeker, path, limit=3)
    second_page = await get_json(seeker, path, cursor=first_page["nextCursor"])

    entries = first_page["items"] + second_page["items"]
    assert entries == (await get_json(worker, path))["items"]
    assert [(entry["mark"] or entry["status"], entry["balance"]) for entry in entries[:4]] == [
        ("failed", 260_000),
        ("paid", 260_000),
        ("half", 360_000),
        ("present", 320_000),
    ]


async def test_other_users_cannot_read_a_bookings_money(factory, seeker, worker, booking):
    payment = await pay_and_confirm(seeker, worker, booking)
    paths = [f"/bookings/{booking.id}/{name}" for name in ("wages", "ledger")] + [
        f"/payments/{payment['id']}{suffix}" for suffix in ("", "/receipt", "/receipt.pdf")
    ]

    for stranger in (await factory.create_worker(), await factory.create_seeker()):
        assert [(await stranger.client.get(path)).status_code for path in paths] == [404] * 5
        assert (await get_json(stranger, "/payments"))["items"] == []
