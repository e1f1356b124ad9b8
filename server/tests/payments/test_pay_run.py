import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import event

from sahul.payments.models import Payment
from tests.payments.helpers import create_payment, get_json, list_alert_kinds


@pytest.fixture
def hire_crew(factory, job):
    async def create_bookings(count):
        return [
            await factory.create_booking(job, await factory.create_worker(), ["present"])
            for _ in range(count)
        ]

    return create_bookings


async def build_request(seeker, job):
    preview = await get_json(seeker, f"/sites/{job.site_id}/pay-run")
    items = [
        {"bookingId": item["bookingId"], "amount": item["payableAmount"]}
        for item in preview["items"]
    ]
    return {"id": str(uuid4()), "method": "cash", "items": items}


async def test_a_pay_run_records_what_is_due_less_what_is_pending(
    seeker, worker, job, booking, hire_crew, fetch_all
):
    _, covered_booking = await hire_crew(2)
    await create_payment(seeker, covered_booking, method="cash")
    await create_payment(seeker, booking, amount=60_000)

    response = await seeker.client.post("/pay-runs", json=await build_request(seeker, job))

    assert response.status_code == 201
    assert (response.json()["paymentCount"], response.json()["totalAmount"]) == (2, 380_000)
    assert await list_alert_kinds(fetch_all, worker) == ["payment_recorded"]


async def test_concurrent_retries_of_a_pay_run_record_it_once(seeker, job, hire_crew, fetch_all):
    await hire_crew(3)
    request = await build_request(seeker, job)

    responses = await asyncio.gather(
        *(seeker.client.post("/pay-runs", json=request) for _ in range(4))
    )

    assert {response.json()["totalAmount"] for response in responses} == {240_000}
    assert len(await fetch_all(Payment)) == 3


async def test_a_run_whose_amounts_are_stale_records_nothing(seeker, job, hire_crew, fetch_all):
    bookings = await hire_crew(3)
    request = await build_request(seeker, job)
    await create_payment(seeker, bookings[0], method="cash", amount=100)

    response = await seeker.client.post("/pay-runs", json=request)

    assert response.json()["code"] == "amount_due_changed"
    assert len(await fetch_all(Payment)) == 1


async def test_a_run_id_that_is_reused_for_other_items_is_a_conflict(seeker, job, hire_crew):
    await hire_crew(2)
    request = await build_request(seeker, job)
    await seeker.client.post("/pay-runs", json=request | {"items": request["items"][:1]})

    response = await seeker.client.post("/pay-runs", json=request)

    assert response.json()["code"] == "payment_id_in_use"


async def test_a_run_cannot_name_a_booking_twice(seeker, job, booking):
    request = await build_request(seeker, job)

    response = await seeker.client.post("/pay-runs", json=request | {"items": request["items"] * 2})

    assert response.status_code == 422


async def test_another_seeker_cannot_see_or_record_the_run(factory, seeker, job, booking):
    request = await build_request(seeker, job)
    other_seeker = await factory.create_seeker()

    assert (await other_seeker.client.get(f"/sites/{job.site_id}/pay-run")).status_code == 404
    assert (await other_seeker.client.post("/pay-runs", json=request)).status_code == 404


async def test_the_statement_count_does_not_grow_with_the_crew(runtime, seeker, job, hire_crew):
    async def count_statements(worker_count):
        await hire_crew(worker_count)
        request = await build_request(seeker, job)
        statements = []

        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        engine = runtime.database.engine.sync_engine
        event.listen(engine, "before_cursor_execute", record_statement)
        response = await seeker.client.post("/pay-runs", json=request)
        event.remove(engine, "before_cursor_execute", record_statement)
        assert response.json()["paymentCount"] == worker_count
        return len(statements)

    assert await count_statements(2) == await count_statements(20)
