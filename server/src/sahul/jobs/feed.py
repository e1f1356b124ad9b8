"""Open jobs near a worker, by match score.

The skill term of the score outweighs the distance term, and the rating term is the same for all of
one worker's jobs. The order is therefore four tiers (skill match, then featured), each sorted by
distance, which a nearest-neighbour index scan returns without reading the other jobs in range.
"""

from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Integer,
    Select,
    Uuid,
    bindparam,
    exists,
    func,
    literal_column,
    select,
    tuple_,
    union_all,
)

from sahul.applications.models import Application
from sahul.auth.service import Principal
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, decode_cursor, encode_cursor
from sahul.core.schemas import Page
from sahul.geo.service import get_pin_area
from sahul.jobs import position
from sahul.jobs.models import DurationType, Job
from sahul.jobs.queries import SUMMARY_COLUMNS
from sahul.jobs.schemas import FeedJob
from sahul.sites.models import Site
from sahul.users.models import SeekerProfile, Skill

# Each tier's skill match and featured flag, best first.
TIERS = [(True, True), (True, False), (False, True), (False, False)]
FIRST_PAGE_KEY = (-1, 0.0, UUID(int=0))

_ZERO = literal_column("0", Integer)
_ORIGIN = position.build_point(*(bindparam(axis, type_=Double) for axis in "xyz"))
_CHORD = position.build_chord(_ORIGIN)


@dataclass(frozen=True, slots=True)
class FeedFilters:
    radius_km: int
    role: Skill | None
    duration_type: DurationType | None
    pin_code: str | None


def calculate_match_score(
    is_skill_match: bool, distance_km: float, radius_km: int, m_rating: float
) -> float:
    return 0.5 * is_skill_match + 0.3 * (1 - distance_km / radius_km) + 0.2 * m_rating / 5


def _select_tier(
    tier_index: int, row_count: ColumnElement[int], filters: list[ColumnElement[bool]]
) -> CTE:
    is_skill_match, is_featured = TIERS[tier_index]
    tier = literal_column(str(tier_index), Integer)
    after_tier = bindparam("after_tier", type_=Integer)
    after_key = tuple_(
        after_tier, bindparam("after_chord", type_=Double), bindparam("after_id", type_=Uuid)
    )
    is_match = position.match_within(
        _ORIGIN,
        bindparam("max_chord", type_=Double),
        Job.role == bindparam("skill") if is_skill_match else Job.role != bindparam("skill"),
        Job.end_date >= bindparam("today"),
        tuple_(tier, _CHORD, Job.id) > after_key,
        *filters,
    )
    return (
        select(tier.label("tier"), _CHORD.label("chord"), Job.id)
        .where(
            tier >= after_tier,
            # Literals, since a prepared statement's generic plan must match the partial indexes.
            Job.status == literal_column("'open'"),
            Job.featured if is_featured else ~Job.featured,
            is_match,
        )
        # Sorting by id here would defeat the index, so ties are kept and ordered afterwards.
        .order_by(_CHORD)
        .fetch(row_count, with_ties=True)
        .cte(f"tier_{tier_index}")
    )


@cache
def _build_feed_query(
    skill_matches: tuple[bool, ...], has_role: bool, has_duration_type: bool, row_count: int
) -> Select[*tuple[Any, ...]]:
    limit = literal_column(str(row_count), Integer)
    filters = []
    if has_role:
        filters.append(Job.role == bindparam("role"))
    if has_duration_type:
        filters.append(Job.duration_type == bindparam("duration_type"))

    # A tier fetches only the rows that the better tiers left missing, so a full page skips it.
    tiers = []
    missing_count: ColumnElement[int] = limit
    for tier_index, (is_skill_match, _) in enumerate(TIERS):
        if is_skill_match in skill_matches:
            tier = _select_tier(tier_index, func.greatest(missing_count, _ZERO), filters)
            tiers.append(select(tier))
            missing_count -= select(func.count()).select_from(tier).scalar_subquery()

    candidates = union_all(*tiers).subquery()
    page = select(candidates).order_by(*candidates.c).limit(limit).subquery()
    has_applied = exists().where(
        Application.worker_id == bindparam("worker_id"),
        Application.job_id == Job.id,
        Application.status == literal_column("'pending'"),
    )
    return (
        select(
            page.c.tier,
            page.c.chord,
            *SUMMARY_COLUMNS,
            Job.lat,
            Job.lng,
            SeekerProfile.seeker_rating,
            SeekerProfile.pays_on_time,
            has_applied.label("has_applied"),
        )
        .join_from(page, Job, Job.id == page.c.id)
        .join(Site)
        .join(SeekerProfile, SeekerProfile.user_id == Job.seeker_id)
        .order_by(*page.c)
    )


def prepare_feed_query(
    worker: Principal, filters: FeedFilters, page: PageQuery, today: date
) -> tuple[Select[*tuple[Any, ...]], dict[str, Any]]:
    """Return the statement and its parameters. It selects one row more than the page holds."""
    area = get_pin_area(filters.pin_code or worker.pin_code or "")
    x, y, z = position.convert_to_cartesian(area.lat, area.lng)
    after_tier, after_chord, after_id = (
        decode_cursor(page.cursor, int, float, UUID) if page.cursor else FIRST_PAGE_KEY
    )
    statement = _build_feed_query(
        skill_matches=(filters.role == worker.skill,) if filters.role else (True, False),
        has_role=filters.role is not None,
        has_duration_type=filters.duration_type is not None,
        row_count=page.limit + 1,
    )
    return statement, {
        "x": x,
        "y": y,
        "z": z,
        "max_chord": position.convert_arc_to_chord(filters.radius_km * 1000),
        "today": today,
        "worker_id": worker.id,
        "skill": worker.skill,
        "role": filters.role,
        "duration_type": filters.duration_type,
        "after_tier": after_tier,
        "after_chord": after_chord,
        "after_id": after_id,
    }


async def list_feed_jobs(
    context: Context, worker: Principal, filters: FeedFilters, page: PageQuery
) -> Page[FeedJob]:
    statement, parameters = prepare_feed_query(worker, filters, page, context.today)
    connection = await context.session.connection()
    result = await connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    jobs = [dict(zip(column_names, row, strict=True)) for row in result.all()]

    next_cursor = None
    if len(jobs) > page.limit:
        jobs.pop()
        next_cursor = encode_cursor([jobs[-1]["tier"], jobs[-1]["chord"], jobs[-1]["id"]])
    for job in jobs:
        distance_km = position.convert_chord_to_arc(job["chord"]) / 1000
        match_score = calculate_match_score(
            job["role"] == worker.skill, distance_km, filters.radius_km, worker.m_rating or 0
        )
        job["distance_km"], job["match_score"] = round(distance_km, 2), round(match_score, 4)
    return Page[FeedJob].model_validate({"items": jobs, "nextCursor": next_cursor})
