"""Two real server processes that share a database and a Redis of their own."""

from contextlib import AsyncExitStack

import httpx
import pytest
from redis.asyncio import Redis

from tests.chat.helpers import list_messages
from tests.fixtures.processes import RedisProcess, wait_until
from tests.production.deployment import ServerProcess, build_environment

PROCESS_COUNT = 2


async def wait_for_subscribers(redis_server):
    async def has_all_subscribers():
        [(_, count)] = await redis.pubsub_numsub("socketio")
        return count == PROCESS_COUNT

    async with Redis.from_url(redis_server.url) as redis:
        await wait_until(has_all_subscribers)


@pytest.fixture
async def redis_server(tmp_path):
    async with RedisProcess(tmp_path) as server:
        yield server


@pytest.fixture
async def process_urls(runtime, server_url, redis_server, thread_id, tmp_path):
    # No test here calls an outside service, so any address of its own will do for them.
    environment = build_environment(runtime.settings.database_url, server_url, tmp_path) | {
        "SECRET_KEY": runtime.settings.secret_key.get_secret_value(),
        "REDIS_URL": redis_server.url,
    }
    async with AsyncExitStack() as stack:
        yield [
            (await stack.enter_async_context(ServerProcess(environment, tmp_path))).url
            for _ in range(PROCESS_COUNT)
        ]


@pytest.fixture
async def sockets(process_urls, redis_server, connect_socket, worker, seeker):
    """The worker's socket on the first process, and the seeker's on the second."""
    sender = await connect_socket(worker, url=process_urls[0])
    recipient = await connect_socket(seeker, url=process_urls[1])
    await wait_for_subscribers(redis_server)
    return sender, recipient


async def test_a_message_and_its_alert_reach_a_socket_on_another_process(sockets, thread_id):
    sender, recipient = sockets

    await sender.send_message({"threadId": thread_id, "body": "Hello"})

    assert (await recipient.wait_for_event("message:new"))["body"] == "Hello"
    assert (await recipient.wait_for_event("notification:new"))["body"] == "Hello"


async def test_signing_out_closes_a_socket_on_another_process(sockets, process_urls, seeker):
    async with httpx.AsyncClient(headers=seeker.client.headers) as client:
        await client.post(f"{process_urls[0]}/auth/sign-out")

    assert await sockets[1].wait_for_event("disconnect") == "server disconnect"


async def test_a_redis_outage_loses_no_message_and_delivery_resumes(
    sockets, redis_server, seeker, thread_id
):
    sender, recipient = sockets
    await redis_server.stop()
    await sender.send_message({"threadId": thread_id, "body": "During"})
    await redis_server.start()
    await wait_for_subscribers(redis_server)

    await sender.send_message({"threadId": thread_id, "body": "After"})

    while (await recipient.wait_for_event("message:new"))["body"] != "After":
        pass
    assert [item["body"] for item in await list_messages(seeker, thread_id)] == ["During", "After"]
