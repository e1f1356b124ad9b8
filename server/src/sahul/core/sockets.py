"""The Socket.IO server and its rooms."""

from collections.abc import Iterable
from uuid import UUID

import socketio

from sahul.core.settings import Settings

NAMESPACE = "/"
REDIS_TIMEOUT_SECONDS = 5


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Disconnects the sockets of a room when the room is closed."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class _RedisManager(socketio.AsyncRedisManager, _LocalManager):  # type: ignore[misc]
    """Relays `close_room` to the `_LocalManager` of every process."""


def _create_manager(redis_url: str | None) -> _LocalManager:
    if redis_url is None:
        return _LocalManager()
    redis_options = {
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_keepalive": True,
    }
    return _RedisManager(redis_url, redis_options=redis_options)


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        client_manager=_create_manager(settings.redis_url),
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


async def close_session_sockets(sockets: socketio.AsyncServer, session_ids: Iterable[UUID]) -> None:
    """Disconnect the sockets of `session_ids` in all processes."""
    for session_id in session_ids:
        await sockets.close_room(get_session_room(session_id), NAMESPACE)
