"""Verified workers near a point, by skill match, then priority listing, then match score.

Workers sit on PIN points, so those of one skill and PIN code (a bucket) differ only by priority
and rating, which is the order of `ix_worker_profiles_search`. A page of n workers comes from the
n buckets whose next worker ranks highest. The query therefore reads one row of each bucket and n
rows of n buckets, however many workers there are.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Double,
    FromClause,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    false,
    func,
    or_,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from sahul.core.context import Context
from sahul.core.pagination import PageQuery, decode_cursor, encode_cursor
from sahul.core.schemas import Page
from sahul.directory.queries import WORKER_CARD_QUERY
from sahul.directory.schemas import NearbyWorker
from sahul.geo.service import find_pin_distances, get_pin_area
from sahul.sites.access import get_site
from sahul.users.models import Skill, User, Verification, WorkerProfile

DISTANCE_WEIGHT = 0.3
RATING_WEIGHT = 0.2
MAX_RATING = 5

# The skill term of the score is the same for everyone with equal `is_match`, so it is left out.
_SORT_KEYS: dict[str, TypeEngine[Any]] = {
    "is_match": Boolean(),
    "is_priority": Boolean(),
    "score": Double(),
    "m_rating": Double(),
    "user_id": Uuid(),
}
# Ranks before every worker.
_FIRST_PAGE_KEY = (True, True, 1.0, 0.0, UUID(int=0))
_ROW_LIMIT = bindparam("row_limit", type_=Integer)


@dataclass(frozen=True)
class WorkerFilters:
    """The center is the site, else the PIN code, else the seeker's own PIN code."""

    skill: Skill | None
    min_rating: float
    radius_km: int
    available_only: bool
    site_id: UUID | None
    pin_code: str | None


def _select_best_workers(buckets: FromClause, rows_per_bucket: Any) -> Select[*tuple[Any, ...]]:
    min_rating = bindparam("min_rating", type_=Double)
    score = buckets.c.distance_score + WorkerProfile.m_rating * (RATING_WEIGHT / MAX_RATING)
    sort_columns: list[ColumnElement[Any]] = [
        buckets.c.is_match,
        WorkerProfile.is_priority.expression,
        score,
        WorkerProfile.m_rating.expression,
        WorkerProfile.user_id.expression,
    ]
    after_key = (bindparam(f"after_{name}", type_=type_) for name, type_ in _SORT_KEYS.items())
    workers = (
        select(
            WorkerProfile.is_priority,
            score.label("score"),
            WorkerProfile.m_rating,
            WorkerProfile.user_id,
        )
        .where(
            WorkerProfile.skill == buckets.c.skill,
            WorkerProfile.pin_code == buckets.c.pin_code,
            WorkerProfile.m_rating >= min_rating,
            # Implied by the line above, but only this form ends the index scan early.
            tuple_(WorkerProfile.is_priority, WorkerProfile.m_rating)
            >= tuple_(false(), min_rating),
            WorkerProfile.verification == Verification.VERIFIED,
            or_(WorkerProfile.available, ~bindparam("available_only", type_=Boolean)),
            tuple_(*sort_columns) < tuple_(*after_key),
        )
        .order_by(
            WorkerProfile.is_priority.desc(),
            WorkerProfile.m_rating.desc(),
            WorkerProfile.user_id.desc(),
        )
        .limit(rows_per_bucket)
        .correlate(buckets)
        .lateral()
    )
    bucket_columns = buckets.c["skill", "pin_code", "is_match", "distance_score"]
    statement = select(*bucket_columns, *workers.c).join_from(buckets, workers, true())
    ordering = (statement.selected_columns[name].desc() for name in _SORT_KEYS)
    return statement.order_by(*ordering).limit(_ROW_LIMIT)


def _build_search_query() -> Select[*tuple[Any, ...]]:
    pins = (
        func.unnest(
            bindparam("pin_codes", type_=ARRAY(Text)),
            bindparam("distance_scores", type_=ARRAY(Double)),
        )
        .table_valued("pin_code", "distance_score")
        .render_derived("pins")
    )
    skills = (
        func.unnest(
            bindparam("skills", type_=ARRAY(Text)), bindparam("matches", type_=ARRAY(Boolean))
        )
        .table_valued("skill", "is_match")
        .render_derived("skills")
    )
    # Presorted, so that other skills are read only when the chosen one does not fill the page.
    buckets = (
        select(pins, skills)
        .join_from(pins, skills, true())
        .order_by(skills.c.is_match.desc())
        .subquery("buckets")
    )
    best_buckets = _select_best_workers(buckets, 1).subquery("best_buckets")
    ranked = _select_best_workers(best_buckets, _ROW_LIMIT).subquery("ranked")
    return (
        WORKER_CARD_QUERY.add_columns(ranked.c.is_match, ranked.c.score, ranked.c.user_id)
        .join(ranked, ranked.c.user_id == WorkerProfile.user_id)
        .order_by(*(ranked.c[name].desc() for name in _SORT_KEYS))
    )


_SEARCH_QUERY = _build_search_query()


async def _find_center(
    context: Context, seeker_id: UUID, filters: WorkerFilters
) -> tuple[float, float]:
    if filters.site_id:
        site = await get_site(context, seeker_id, filters.site_id)
        return site.lat, site.lng
    pin_code = filters.pin_code or (await context.session.get_one(User, seeker_id)).pin_code
    area = get_pin_area(pin_code or "")
    return area.lat, area.lng


async def search_workers(
    context: Context, seeker_id: UUID, filters: WorkerFilters, page: PageQuery
) -> Page[NearbyWorker]:
    key_types = (type_.python_type for type_ in _SORT_KEYS.values())
    after_key = decode_cursor(page.cursor, *key_types) if page.cursor else _FIRST_PAGE_KEY
    radius_meters = filters.radius_km * 1000
    distances = find_pin_distances(*await _find_center(context, seeker_id, filters), radius_meters)
    parameters = {
        "seeker_id": seeker_id,
        "pin_codes": list(distances),
        "distance_scores": [
            DISTANCE_WEIGHT * (1 - meters / radius_meters) for meters in distances.values()
        ],
        "skills": [skill.value for skill in Skill],
        "matches": [skill == filters.skill for skill in Skill],
        "min_rating": filters.min_rating,
        "available_only": filters.available_only,
        "row_limit": page.limit + 1,
        **{f"after_{name}": value for name, value in zip(_SORT_KEYS, after_key, strict=True)},
    }
    rows = (await context.session.execute(_SEARCH_QUERY, parameters)).mappings().all()
    items = [
        NearbyWorker.model_validate(
            {**row, "distance_km": round(distances[row["pin_code"]] / 1000, 1)}
        )
        for row in rows[: page.limit]
    ]
    if len(rows) <= page.limit:
        return Page(items=items, next_cursor=None)
    last_row = rows[page.limit - 1]
    return Page(items=items, next_cursor=encode_cursor([last_row[name] for name in _SORT_KEYS]))
