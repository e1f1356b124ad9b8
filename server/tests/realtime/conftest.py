import asyncio
from collections import defaultdict

import aiohttp
import pytest
import socketio

from tests.chat.helpers import open_thread

# Reached only by a failing test.
EVENT_TIMEOUT_SECONDS = 60


class RecordingClient:
    """A Socket.IO client that queues the events it receives, by name."""

    def __init__(self, http_session):
        self.events = defaultdict(asyncio.Queue)
        self.socket = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self.socket.on("*", lambda event, data: self.events[event].put_nowait(data))
        self.socket.on("disconnect", self.events["disconnect"].put_nowait)
        self.socket.on("connect", lambda: self.events["handshake"].put_nowait(None))
        self.socket.on("connect_error", self.events["handshake"].put_nowait)
        self.refusal = None

    async def connect(self, url, auth):
        await self.socket.connect(url, auth=auth, transports=["websocket"], wait=False)
        self.refusal = await self.wait_for_event("handshake")

    async def wait_for_event(self, event):
        return await asyncio.wait_for(self.events[event].get(), EVENT_TIMEOUT_SECONDS)

    async def send_message(self, payload):
        return await self.socket.call("message:send", payload, timeout=EVENT_TIMEOUT_SECONDS)


@pytest.fixture
async def connect_socket(server_url):
    """`await connect_socket(user)`; `auth` replaces the user's token and `url` the server."""
    clients = []

    async def connect_client(user=None, *, auth=None, url=server_url):
        client = RecordingClient(http_session)
        clients.append(client)
        await client.connect(url, {"token": user.token} if user else auth)
        return client

    async with aiohttp.ClientSession() as http_session:
        yield connect_client
        for client in clients:
            await client.socket.disconnect()


@pytest.fixture
async def thread_id(factory, worker, seeker):
    return await open_thread(worker, await factory.create_job(seeker))
