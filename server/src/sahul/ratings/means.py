"""Keeps the mean and the count on a profile equal to the ratings that its user has received."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import Double, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert

from sahul.core.context import Context
from sahul.ratings.models import Rating, RatingTally
from sahul.users.models import Role, SeekerProfile, WorkerProfile


async def _add_to_tallies(context: Context, ratings: Sequence[Rating]) -> None:
    counts = Counter((rating.to_user_id, rating.stars) for rating in ratings)
    statement = insert(RatingTally)
    await context.session.execute(
        statement.on_conflict_do_update(
            index_elements=[RatingTally.user_id, RatingTally.stars],
            set_={"rating_count": RatingTally.rating_count + statement.excluded.rating_count},
        ),
        [
            {"user_id": user_id, "stars": stars, "rating_count": rating_count}
            for (user_id, stars), rating_count in counts.items()
        ],
    )


async def update_means(context: Context, ratings: Sequence[Rating], rated_role: Role) -> None:
    """Count the new `ratings`, whose recipients all have `rated_role`."""
    is_worker = rated_role == Role.WORKER
    profile = WorkerProfile if is_worker else SeekerProfile
    mean_column = WorkerProfile.m_rating if is_worker else SeekerProfile.seeker_rating
    is_rated = profile.user_id.in_({rating.to_user_id for rating in ratings})

    # A separate lock, so that the UPDATE below sees the tallies of a concurrent rating.
    await context.session.execute(
        select(profile.user_id)
        .where(is_rated)
        .order_by(profile.user_id)
        .with_for_update(key_share=True)
    )
    await _add_to_tallies(context, ratings)

    rating_count = func.sum(RatingTally.rating_count)
    # One division of exact integers, so a mean of exactly 4.2 equals the threshold 4.2.
    mean = cast(func.sum(RatingTally.stars * RatingTally.rating_count), Double) / cast(
        rating_count, Double
    )
    is_own_tally = RatingTally.user_id == profile.user_id
    await context.session.execute(
        update(profile)
        .where(is_rated)
        .values(
            {
                mean_column: select(mean).where(is_own_tally).scalar_subquery(),
                profile.rating_count: select(rating_count).where(is_own_tally).scalar_subquery(),
            }
        )
        .execution_options(synchronize_session=False)
    )
