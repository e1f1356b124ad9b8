"""Accounts and profiles."""

from uuid import UUID

from sqlalchemy import select, update

from sahul.core.context import Context
from sahul.core.errors import ConflictError, ForbiddenError, NotFoundError
from sahul.core.translation import Language
from sahul.geo.service import get_pin_area
from sahul.users import verification
from sahul.users.models import Role, SeekerProfile, User, Verification, WorkerProfile
from sahul.users.schemas import (
    PreferencesRequest,
    PushTokenRequest,
    SeekerProfileRequest,
    WorkerProfileRequest,
)


async def find_user_by_phone(context: Context, phone: str) -> User | None:
    return await context.session.scalar(select(User).where(User.phone == phone))


async def get_or_create_user(context: Context, phone: str, language: Language) -> User:
    user = await find_user_by_phone(context, phone)
    if user is None:
        user = User(phone=phone, language=language, created_at=context.now)
        context.session.add(user)
        await context.session.flush()
    return user


async def lock_user(context: Context, user_id: UUID) -> User:
    user = await context.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None or user.deleted_at:
        raise NotFoundError
    return user


async def create_agent(context: Context, phone: str, name: str) -> User:
    user = await get_or_create_user(context, phone, Language.ENGLISH)
    if user.role not in (None, Role.AGENT):
        raise ConflictError("role_already_chosen")
    user.role = Role.AGENT
    user.name = name
    return user


def _set_role_and_pin_code(user: User, role: Role, pin_code: str) -> None:
    if user.role not in (None, role):
        raise ForbiddenError("role_already_chosen")
    area = get_pin_area(pin_code)
    user.role = role
    user.pin_code, user.lat, user.lng = area.pin_code, area.lat, area.lng


async def save_worker_profile(
    context: Context, user_id: UUID, request: WorkerProfileRequest
) -> None:
    user = await lock_user(context, user_id)
    _set_role_and_pin_code(user, Role.WORKER, request.pin_code)

    profile = await context.session.get(WorkerProfile, user_id, with_for_update={"key_share": True})
    if profile is None:
        profile = WorkerProfile(user_id=user_id, verification=Verification.PENDING)
        context.session.add(profile)
    elif request.name != user.name:
        verification.request_review(context, profile)

    user.name = request.name
    profile.skill = request.skill
    profile.experience_years = request.experience_years
    profile.daily_rate = request.daily_rate
    profile.pin_code = request.pin_code
    if "upi_id" in request.model_fields_set:
        profile.upi_id = request.upi_id or None


async def save_seeker_profile(
    context: Context, user_id: UUID, request: SeekerProfileRequest
) -> None:
    user = await lock_user(context, user_id)
    if user.role is None:
        context.session.add(SeekerProfile(user_id=user_id))
    _set_role_and_pin_code(user, Role.SEEKER, request.pin_code)
    user.name = request.name
    user.org_name = request.org_name or None


async def save_preferences(context: Context, user_id: UUID, request: PreferencesRequest) -> None:
    user = await lock_user(context, user_id)
    if request.language is not None:
        user.language = request.language
    if request.muted_categories is not None:
        user.muted_categories = sorted(set(request.muted_categories))


async def register_push_token(context: Context, user_id: UUID, request: PushTokenRequest) -> None:
    """Give the token to `user_id`, taking it from whoever used the phone before."""
    await remove_push_tokens(context, {request.token})
    user = await lock_user(context, user_id)
    user.push_token, user.push_platform = request.token, request.platform


async def remove_push_tokens(context: Context, tokens: set[str]) -> None:
    await context.session.execute(
        update(User).where(User.push_token.in_(tokens)).values(push_token=None, push_platform=None)
    )


async def remove_user_push_token(context: Context, user_id: UUID) -> None:
    user = await lock_user(context, user_id)
    user.push_token = user.push_platform = None
