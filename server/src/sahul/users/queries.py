"""Reads of a user's own account."""

from uuid import UUID

from sqlalchemy import select

from sahul.core.context import Context
from sahul.geo.service import get_pin_area
from sahul.users.models import SeekerProfile, User, WorkerProfile
from sahul.users.schemas import OwnSeekerProfile, OwnWorkerProfile, UserResponse

_ACCOUNT_QUERY = (
    select(User, WorkerProfile, SeekerProfile)
    .outerjoin(WorkerProfile)
    .outerjoin(SeekerProfile)
    .execution_options(populate_existing=True)
)


async def get_account(context: Context, user_id: UUID) -> UserResponse:
    result = await context.session.execute(_ACCOUNT_QUERY.where(User.id == user_id))
    user, worker, seeker = result.one()
    return UserResponse(
        id=user.id,
        phone=user.phone,
        role=user.role,
        name=user.name,
        display_name=user.display_name,
        language=user.language,
        pin_code=user.pin_code,
        locality=get_pin_area(user.pin_code).locality if user.pin_code else None,
        lat=user.lat,
        lng=user.lng,
        muted_categories=user.muted_categories,
        created_at=user.created_at,
        worker_profile=OwnWorkerProfile.model_validate(worker) if worker else None,
        seeker_profile=OwnSeekerProfile(
            org_name=user.org_name,
            seeker_rating=seeker.seeker_rating,
            rating_count=seeker.rating_count,
        )
        if seeker
        else None,
    )
