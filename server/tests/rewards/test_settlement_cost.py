from contextlib import contextmanager

from sqlalchemy import event

from tests.rewards.helpers import complete_booking, create_payment, get_wallet, settle_booking


@contextmanager
def record_statements(runtime):
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = runtime.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", append_statement)


async def test_rating_a_crew_takes_the_same_statements_at_any_size(factory, seeker, runtime):
    workers = [await factory.create_worker() for _ in range(10)]
    bookings = [await complete_booking(factory, seeker, each, ["present"] * 25) for each in workers]
    ratings = []
    for index, booking in enumerate(bookings):
        await create_payment(factory, booking, 100_000)
        comment = "Neat work" if index % 2 else None
        ratings.append({"bookingId": str(booking.id), "stars": 5, "comment": comment})

    with record_statements(runtime) as small_crew_statements:
        await seeker.client.post("/ratings", json={"ratings": ratings[:2]})
    with record_statements(runtime) as large_crew_statements:
        await seeker.client.post("/ratings", json={"ratings": ratings[2:]})

    assert len(small_crew_statements) == len(large_crew_statements)
    assert (await get_wallet(workers[-1]))["balance"] == 21_000


async def test_settling_an_active_booking_reads_no_profile(factory, seeker, worker, runtime):
    booking = await factory.create_booking(await factory.create_job(seeker), worker, ["present"])

    with record_statements(runtime) as statements:
        await settle_booking(factory, booking)

    assert [statement for statement in statements if "_profiles" in statement] == []
