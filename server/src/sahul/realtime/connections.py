"""Ties each socket to the session that opened it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from sahul.auth.models import UserSession
from sahul.auth.service import authenticate_token
from sahul.core.context import Runtime
from sahul.core.id_arrays import match_any_id
from sahul.core.sockets import NAMESPACE, close_session_sockets, get_session_room, get_user_room


@dataclass(frozen=True, slots=True)
class SocketCredentials:
    token: str
    session_id: UUID


async def admit_socket(runtime: Runtime, socket_id: str, token: str) -> None:
    async with runtime.open_context(autocommit=True) as context:
        principal = await authenticate_token(context, token)
    credentials = SocketCredentials(token, principal.session_id)
    await runtime.sockets.save_session(socket_id, {"credentials": credentials})
    await runtime.sockets.enter_room(socket_id, get_user_room(principal.id))
    await runtime.sockets.enter_room(socket_id, get_session_room(principal.session_id))


async def get_credentials(runtime: Runtime, socket_id: str) -> SocketCredentials:
    credentials: SocketCredentials = (await runtime.sockets.get_session(socket_id))["credentials"]
    return credentials


async def close_revoked_sockets(runtime: Runtime) -> None:
    """Close this process's sockets whose revocation it missed, as during a Redis outage."""
    session_ids = {
        (await get_credentials(runtime, socket_id)).session_id
        for socket_id, _ in runtime.sockets.manager.get_participants(NAMESPACE, None)
    }
    async with runtime.open_context(autocommit=True) as context:
        statement = select(UserSession.id).where(match_any_id(UserSession.id, session_ids))
        valid_ids = set(await context.session.scalars(statement))
    await close_session_sockets(runtime.sockets, session_ids - valid_ids)
