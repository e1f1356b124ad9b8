"""The Socket.IO server and its rooms."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

import socketio

from sahul.core.settings import Settings

NAMESPACE = "/"
REDIS_TIMEOUT_SECONDS = 5


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Indexes rooms by socket, and disconnects the sockets of a room when it is closed."""

    def __init__(self, *args: object, **kwargs: object) -> None:
        super().__init__(*args, **kwargs)
        self._rooms_by_socket: defaultdict[str, list[str | None]] = defaultdict(list)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self._rooms_by_socket[sid].append(room)

    def basic_disconnect(self, sid: str, namespace: str, **_: object) -> None:
        # The base class searches every room, which takes 6 ms per socket among 5,000.
        for room in self._rooms_by_socket.pop(sid, []):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_sids in (self.pending_connect, self.pending_disconnect):
            if sid in pending_sids.get(namespace, []):
                pending_sids[namespace].remove(sid)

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
