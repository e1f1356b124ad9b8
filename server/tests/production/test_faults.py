"""Two server processes, Redis and PostgreSQL under a mixed load, with one fault a test."""

import asyncio
import signal
from contextlib import AsyncExitStack
from dataclasses import dataclass

import pytest
import socketio

from dev.app import DevSettings, create_fake_adapters
from sahul.app import create_app
from sahul.core.clock import SystemClock
from sahul.core.database import open_connection
from sahul.migrations.runner import migrate_database
from tests.fixtures.factory import Actor, Factory
from tests.fixtures.processes import PostgresProcess, RedisProcess, run_postgres, wait_until
from tests.production.deployment import SECRET_KEY, ServerProcess, build_environment
from tests.production.main_job import DAILY_RATE, RetryingClient, run_main_job

pytestmark = [pytest.mark.release, pytest.mark.usefixtures("single_india_date")]

CREW_COUNT = 4
CREW_SIZE = 10
JOB_COUNT = CREW_COUNT * CREW_SIZE


@dataclass
class Crew:
    seeker: Actor
    site_id: str
    workers: list[Actor]


@dataclass
class Cluster:
    postgres: PostgresProcess
    redis: RedisProcess
    servers: list[ServerProcess]
    client: RetryingClient
    crews: list[Crew]


async def create_crews(database_url, directory):
    settings = DevSettings(
        database_url=database_url, secret_key=SECRET_KEY, file_directory=directory, redis_url=None
    )
    factory = Factory(create_app(settings, create_fake_adapters(settings, SystemClock())))
    crews = []
    for crew_index in range(CREW_COUNT):
        seeker = await factory.create_seeker()
        site = await factory.create_site(seeker)
        workers = [
            await factory.create_worker(push_token=f"token-{crew_index}-{index}")
            for index in range(CREW_SIZE)
        ]
        crews.append(Crew(seeker, str(site.id), workers))
    await factory.runtime.database.engine.dispose()
    return crews


@pytest.fixture
async def cluster(tmp_path, services, http):
    async with AsyncExitStack() as stack:
        postgres = await stack.enter_async_context(run_postgres(tmp_path))
        redis = await stack.enter_async_context(RedisProcess(tmp_path))
        await migrate_database(postgres.url)
        environment = build_environment(postgres.url, services.url, tmp_path)
        environment["REDIS_URL"] = redis.url
        servers = [
            await stack.enter_async_context(ServerProcess(environment, tmp_path)) for _ in range(2)
        ]
        client = RetryingClient(http, [server.url for server in servers])
        yield Cluster(postgres, redis, servers, client, await create_crews(postgres.url, tmp_path))


async def run_load(cluster, inject_fault):
    """Run every crew's jobs, and inject the fault once the first of them are done."""
    acknowledged = []
    is_under_load = asyncio.Event()

    async def run_crew(crew):
        for worker in crew.workers:
            acknowledged.append(
                await run_main_job(cluster.client, crew.seeker.token, crew.site_id, worker.token)
            )
            if len(acknowledged) >= CREW_COUNT:
                is_under_load.set()

    async with asyncio.TaskGroup() as tasks:
        for crew in cluster.crews:
            tasks.create_task(run_crew(crew))
        await is_under_load.wait()
        await inject_fault()
    return acknowledged


async def fetch_column(cluster, query):
    connection = await open_connection(cluster.postgres.url)
    rows = await connection.fetch(query)
    await connection.close()
    return sorted(row[0] for row in rows)


async def assert_stored_exactly_once(cluster, services, acknowledged):
    for table in ("job", "booking", "message", "payment"):
        stored_ids = await fetch_column(cluster, f"SELECT id::text FROM {table}s")
        assert stored_ids == sorted(getattr(ids, f"{table}_id") for ids in acknowledged)

    settled_query = "SELECT paid_amount FROM bookings WHERE earned_amount = paid_amount"
    assert await fetch_column(cluster, settled_query) == [DAILY_RATE] * JOB_COUNT
    assert len(services.payment_amounts) == JOB_COUNT

    receipt_query = "SELECT right(receipt_no, 5)::int FROM payments"
    assert await fetch_column(cluster, receipt_query) == list(range(1, JOB_COUNT + 1))

    alert_query = "SELECT link FROM notifications WHERE kind = 'application_accepted'"
    expected_links = sorted(f"/bookings/{ids.booking_id}" for ids in acknowledged)
    assert await fetch_column(cluster, alert_query) == expected_links


async def test_killed_process_loses_and_repeats_nothing(cluster, services):
    acknowledged = await run_load(cluster, lambda: cluster.servers[0].restart(signal.SIGKILL))

    assert cluster.client.retry_count > 0
    await assert_stored_exactly_once(cluster, services, acknowledged)


async def test_postgres_crash_loses_and_repeats_nothing(cluster, services):
    # SIGQUIT is an immediate shutdown, after which PostgreSQL recovers from its log.
    acknowledged = await run_load(cluster, lambda: cluster.postgres.restart(signal.SIGQUIT))

    assert cluster.client.retry_count > 0
    await assert_stored_exactly_once(cluster, services, acknowledged)


async def test_redis_restart_fails_no_request(cluster, services):
    acknowledged = await run_load(cluster, lambda: cluster.redis.restart(signal.SIGKILL))

    assert cluster.client.retry_count == 0
    await assert_stored_exactly_once(cluster, services, acknowledged)


async def test_events_cross_processes_again_after_a_redis_restart(cluster, http):
    crew = cluster.crews[0]
    ids = await run_main_job(cluster.client, crew.seeker.token, crew.site_id, crew.workers[0].token)
    received_messages = []
    socket = socketio.AsyncClient()
    socket.on("message:new", received_messages.append)
    await socket.connect(
        cluster.servers[0].url, transports=["websocket"], auth={"token": crew.seeker.token}
    )
    other_process = RetryingClient(http, [cluster.servers[1].url])

    async def send_and_check_messages():
        path = f"/threads/{ids.thread_id}/messages"
        await other_process.create_record(crew.workers[0].token, path, body="Are you there?")
        return received_messages

    await cluster.redis.restart(signal.SIGKILL)
    await wait_until(send_and_check_messages)
    await socket.disconnect()

    assert received_messages[0]["body"] == "Are you there?"


async def test_hanging_services_time_out_and_lose_nothing(cluster, services, http):
    async def hang_services():
        services.is_responding.clear()
        url = cluster.servers[0].url
        response = await http.post(f"{url}/auth/otp/request", json={"phone": "9876543210"})
        assert response.json()["code"] == "sms_unavailable"
        await wait_until(has_payment_timed_out)
        services.is_responding.set()

    async def has_payment_timed_out():
        return cluster.client.retry_count > 0

    acknowledged = await run_load(cluster, hang_services)

    async def has_pushed_every_booking():
        pushed_links = set().union(*services.pushed_links.values())
        return {f"/bookings/{ids.booking_id}" for ids in acknowledged} <= pushed_links

    await assert_stored_exactly_once(cluster, services, acknowledged)
    await wait_until(has_pushed_every_booking)
