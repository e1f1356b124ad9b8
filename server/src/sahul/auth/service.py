"""Sessions and their bearer tokens."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select

from sahul.auth.models import UserSession
from sahul.auth.otp import verify_code
from sahul.core.context import Context
from sahul.core.errors import ForbiddenError, UnauthenticatedError
from sahul.core.sockets import close_session_sockets
from sahul.core.translation import Language
from sahul.users import service as users_service
from sahul.users.models import Role, Skill, User, WorkerProfile

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class Principal:
    """The signed-in user. `skill` and `m_rating` are set for workers only."""

    session_id: UUID
    id: UUID
    role: Role | None
    language: Language
    pin_code: str | None
    skill: Skill | None
    m_rating: float | None


# Built once: every request runs it.
_PRINCIPAL_QUERY = (
    select(
        UserSession.id,
        User.id,
        User.role,
        User.language,
        User.pin_code,
        WorkerProfile.skill,
        WorkerProfile.m_rating,
    )
    .select_from(UserSession)
    .join(User)
    .outerjoin(WorkerProfile)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(
    context: Context, user_id: UUID, lifetime: timedelta = SESSION_LIFETIME
) -> str:
    session = UserSession(user_id=user_id, expires_at=context.now + lifetime)
    context.session.add(session)
    await context.session.flush()
    # The row carries the expiry, since PyJWT would check it against the system clock.
    key = _load_key(context.settings.secret_key)
    return jwt.encode({"sid": str(session.id)}, key, TOKEN_ALGORITHM)


async def authenticate_token(context: Context, token: str) -> Principal:
    key = _load_key(context.settings.secret_key)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("session_expired") from None

    connection = await context.session.connection()
    parameters = {"session_id": UUID(claims["sid"]), "now": context.now}
    row = (await connection.execute(_PRINCIPAL_QUERY, parameters)).first()
    if row is None:
        raise UnauthenticatedError("session_expired")
    return Principal(*row)


async def sign_in(context: Context, phone: str, code: str, language: Language) -> tuple[UUID, str]:
    """Return the user's id and a new token. An unknown `phone` gets a new account."""
    await verify_code(context, phone, code)
    user = await users_service.get_or_create_user(context, phone, language)
    if user.suspended_at:
        raise ForbiddenError("account_suspended")
    user.language = language
    return user.id, await create_session_token(context, user.id)


async def _revoke_sessions(context: Context, condition: ColumnElement[bool]) -> None:
    statement = delete(UserSession).where(condition).returning(UserSession.id)
    session_ids = list(await context.session.scalars(statement))
    context.run_after_commit(lambda: close_session_sockets(context.runtime.sockets, session_ids))


async def sign_out(context: Context, principal: Principal) -> None:
    await _revoke_sessions(context, UserSession.id == principal.session_id)
    await users_service.remove_user_push_token(context, principal.id)


async def revoke_user_sessions(context: Context, user_id: UUID) -> None:
    await _revoke_sessions(context, UserSession.user_id == user_id)


async def revoke_expired_sessions(context: Context) -> None:
    await _revoke_sessions(context, UserSession.expires_at <= context.now)
