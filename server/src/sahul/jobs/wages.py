"""Fair wages: the reference rate of each skill, and the rates booked near a site."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import case, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.jobs import position
from sahul.jobs.models import Job, ReferenceRate
from sahul.jobs.schemas import RateRange, WageGuide
from sahul.sites.access import get_site
from sahul.sites.models import Site
from sahul.users.models import Skill

# The central government's Area C construction rates, as compiled by msmetools.com (CC BY 4.0).
DEFAULT_REFERENCE_DATE = date(2026, 10, 1)
DEFAULT_REFERENCE_RATES = {
    Skill.HELPER: 56_500,
    Skill.KARIGAR: 79_400,
    Skill.FOREMAN: 93_300,
    Skill.SUPERVISOR: 93_300,
}

LOCAL_RADIUS_METERS = 25_000
LOCAL_PERIOD = timedelta(days=90)
MIN_LOCAL_BOOKING_COUNT = 5
# Only the nearest bookings are read, so that a metro costs no more than a town.
MAX_LOCAL_BOOKING_COUNT = 500

IS_FAIR_WAGE = Job.rate_per_day >= func.coalesce(
    select(ReferenceRate.rate_per_day).where(ReferenceRate.skill == Job.role).scalar_subquery(),
    case(
        *(
            (Job.role == literal_column(f"'{skill}'"), literal_column(str(rate)))
            for skill, rate in DEFAULT_REFERENCE_RATES.items()
        )
    ),
)


async def get_reference_rates(context: Context) -> dict[Skill, ReferenceRate]:
    defaults = {
        skill: ReferenceRate(skill=skill, rate_per_day=rate, effective_date=DEFAULT_REFERENCE_DATE)
        for skill, rate in DEFAULT_REFERENCE_RATES.items()
    }
    updates = await context.session.scalars(select(ReferenceRate))
    return defaults | {reference.skill: reference for reference in updates}


async def save_reference_rate(
    context: Context, skill: Skill, rate_per_day: int, effective_date: date
) -> None:
    values = {"rate_per_day": rate_per_day, "effective_date": effective_date}
    await context.session.execute(
        insert(ReferenceRate)
        .values(skill=skill, **values)
        .on_conflict_do_update(index_elements=["skill"], set_=values)
    )


async def _find_local_rates(context: Context, site: Site, skill: Skill) -> RateRange | None:
    origin = position.build_point(*position.convert_to_cartesian(site.lat, site.lng))
    nearest = (
        select(Booking.rate_per_day)
        .join(Job)
        .where(
            Job.booked_count > literal_column("0"),
            Job.end_date >= context.today - LOCAL_PERIOD,
            position.match_within(origin, position.convert_arc_to_chord(LOCAL_RADIUS_METERS)),
            Booking.role == skill,
            Booking.status != BookingStatus.CANCELLED,
            Booking.created_at >= context.now - LOCAL_PERIOD,
        )
        .order_by(position.build_chord(origin))
        .limit(MAX_LOCAL_BOOKING_COUNT)
        .subquery()
    )
    statement = select(
        func.percentile_disc(0.25).within_group(nearest.c.rate_per_day).label("low"),
        func.percentile_disc(0.75).within_group(nearest.c.rate_per_day).label("high"),
    ).having(func.count() >= MIN_LOCAL_BOOKING_COUNT)
    row = (await context.session.execute(statement)).first()
    return RateRange.model_validate(row) if row else None


async def get_wage_guide(
    context: Context, seeker_id: UUID, site_id: UUID | None, skill: Skill
) -> WageGuide:
    local_rates = None
    if site_id:
        site = await get_site(context, seeker_id, site_id)
        local_rates = await _find_local_rates(context, site, skill)

    reference = (await get_reference_rates(context))[skill]
    return WageGuide(
        reference_rate=reference.rate_per_day,
        reference_date=reference.effective_date,
        local_rates=local_rates,
        suggested_rate=max(reference.rate_per_day, local_rates.low if local_rates else 0),
    )
