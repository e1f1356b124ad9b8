"""Two real server processes that share a database and a Redis of their own."""

import asyncio
import os
import socket
import sys
from contextlib import ExitStack
from functools import partial
from pathlib import Path

import httpx
import pytest
from redis.asyncio import Redis
from redis.exceptions import RedisError

from tests.chat.helpers import list_messages

SERVER_DIRECTORY = Path(__file__).parents[2]
PROCESS_COUNT = 2
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_ports(count):
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            try:
                if await check_condition():
                    return
            except (httpx.TransportError, RedisError):
                pass
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def stop_process(process):
    if process.returncode is None:
        process.terminate()
    await process.wait()


class RedisServer:
    def __init__(self, directory):
        self.directory = directory
        [self.port] = find_free_ports(1)
        self.url = f"redis://127.0.0.1:{self.port}"

    async def start(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = await asyncio.create_subprocess_exec(
            "redis-server", *options, cwd=self.directory
        )
        await self.wait_for_subscribers(0)

    async def wait_for_subscribers(self, minimum_count):
        async def has_subscribers():
            async with Redis.from_url(self.url) as redis:
                [(_, count)] = await redis.pubsub_numsub("socketio")
            return count >= minimum_count

        await wait_until(has_subscribers)


@pytest.fixture
async def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    await server.start()
    yield server
    await stop_process(server.process)


@pytest.fixture
async def process_urls(runtime, redis_server, tmp_path):
    processes, urls = [], []
    try:
        for port in find_free_ports(PROCESS_COUNT):
            environment = os.environ | {
                "DATABASE_URL": runtime.settings.database_url,
                "REDIS_URL": redis_server.url,
                "FILE_DIRECTORY": str(tmp_path),
                "HOST": "127.0.0.1",
                "PORT": str(port),
            }
            command = [sys.executable, "-m", "dev", "--no-seed"]
            processes.append(
                await asyncio.create_subprocess_exec(
                    *command, cwd=SERVER_DIRECTORY, env=environment
                )
            )
            urls.append(f"http://127.0.0.1:{port}")
        async with httpx.AsyncClient() as client:
            for url in urls:
                await wait_until(partial(client.get, f"{url}/health"))
        yield urls
    finally:
        await asyncio.gather(*map(stop_process, processes))


@pytest.fixture
async def sockets(process_urls, redis_server, connect_socket, worker, seeker):
    """The worker's socket on the first process, and the seeker's on the second."""
    sender = await connect_socket(worker, url=process_urls[0])
    recipient = await connect_socket(seeker, url=process_urls[1])
    await redis_server.wait_for_subscribers(PROCESS_COUNT)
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
    await stop_process(redis_server.process)
    await sender.send_message({"threadId": thread_id, "body": "During"})
    await redis_server.start()
    await redis_server.wait_for_subscribers(PROCESS_COUNT)

    await sender.send_message({"threadId": thread_id, "body": "After"})

    while (await recipient.wait_for_event("message:new"))["body"] != "After":
        pass
    assert [item["body"] for item in await list_messages(seeker, thread_id)] == ["During", "After"]
