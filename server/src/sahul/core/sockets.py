"""The Socket.IO server and its rooms."""

from uuid import UUID

import socketio

from sahul.core.settings import Settings


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        client_manager=socketio.AsyncRedisManager(settings.redis_url)
        if settings.redis_url
        else None,
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


async def close_session_sockets(sockets: socketio.AsyncServer, session_ids: list[UUID]) -> None:
    for session_id in session_ids:
        for socket_id, _ in list(
            sockets.manager.get_participants("/", get_session_room(session_id))
        ):
            await sockets.disconnect(socket_id)
