"""A worker's one-page record. It is made to be passed on, so it shows no wages and no phone."""

from dataclasses import dataclass
from datetime import date
from functools import partial
from uuid import UUID

from fpdf import Align, FontFace
from sqlalchemy import func, select

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.pagination import PageQuery
from sahul.core.translation import Language, format_date, translate
from sahul.payments.receipt_rendering import format_period
from sahul.pdf.document import (
    DIVIDER_COLOR,
    MUTED_COLOR,
    PRIMARY_COLOR,
    SUCCESS_COLOR,
    PdfDocument,
)
from sahul.rewards.progress import list_work_history
from sahul.rewards.schemas import WorkHistoryItem
from sahul.rewards.standing import IS_WORKED_BOOKING
from sahul.users.models import Level, Skill, User, Verification, WorkerProfile

# With these limits the record fits one page, whatever the names and the language.
RECENT_JOB_COUNT = 6
MAX_CELL_LENGTH = 26
MAX_LARGE_NAME_LENGTH = 40

TILE_FILL_COLOR = "#FFF3EE"
# Millimetres.
TILE_HEIGHT = 24
TILE_GAP = 3


@dataclass(frozen=True)
class WorkRecord:
    name: str
    skill: Skill
    is_verified: bool
    level: Level
    m_rating: float
    rating_count: int
    completed_days: int
    job_count: int
    days_by_skill: dict[Skill, float]
    recent_jobs: list[WorkHistoryItem]
    issue_date: date


async def get_work_record(context: Context, worker_id: UUID) -> WorkRecord:
    result = await context.session.execute(
        select(User.name, WorkerProfile).join(WorkerProfile).where(User.id == worker_id)
    )
    name, profile = result.one()
    worked_days = func.sum(Booking.worked_days)
    skill_totals = await context.session.execute(
        select(Booking.role, worked_days.label("days"), func.count().label("job_count"))
        .where(Booking.worker_id == worker_id, IS_WORKED_BOOKING)
        .group_by(Booking.role)
        .order_by(worked_days.desc())
    )
    skill_rows = skill_totals.all()
    history = await list_work_history(context, worker_id, PageQuery(limit=RECENT_JOB_COUNT))
    return WorkRecord(
        name=name or "",
        skill=profile.skill,
        is_verified=profile.verification == Verification.VERIFIED,
        level=profile.level,
        m_rating=profile.m_rating,
        rating_count=profile.rating_count,
        completed_days=profile.completed_days,
        job_count=sum(row.job_count for row in skill_rows),
        days_by_skill={row.role: float(row.days) for row in skill_rows},
        recent_jobs=history.items,
        issue_date=context.today,
    )


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_CELL_LENGTH else f"{text[: MAX_CELL_LENGTH - 1].rstrip()}…"


def _add_tiles(document: PdfDocument, values_by_label: dict[str, str]) -> None:
    width = (document.epw + TILE_GAP) / len(values_by_label) - TILE_GAP
    top = document.y
    for index, (label, value) in enumerate(values_by_label.items()):
        left = document.l_margin + index * (width + TILE_GAP)
        document.set_fill_color(TILE_FILL_COLOR)
        document.rect(left, top, width, TILE_HEIGHT, style="F", round_corners=True, corner_radius=3)
        document.set_xy(left, top + 3)
        line_height = document.set_text_style(15, bold=True, color=PRIMARY_COLOR)
        document.cell(width, line_height, value, align=Align.C)
        document.set_xy(left, top + 4 + line_height)
        line_height = document.set_text_style(9, color=MUTED_COLOR)
        document.multi_cell(width, line_height, label, align=Align.C)
    document.set_y(top + TILE_HEIGHT + 5)


def _add_job_table(document: PdfDocument, language: Language, jobs: list[WorkHistoryItem]) -> None:
    headings = ("builder", "period", "skill", "days", "stars")
    line_height = document.set_text_style(9)
    document.set_draw_color(DIVIDER_COLOR)
    document.set_fill_color("#FFFFFF")
    with document.table(
        col_widths=(34, 28, 18, 9, 11),
        text_align=("LEFT", "LEFT", "LEFT", "RIGHT", "RIGHT"),
        borders_layout="HORIZONTAL_LINES",
        headings_style=FontFace(emphasis="BOLD", color=MUTED_COLOR),
        line_height=line_height,
        padding=1,
    ) as table:
        table.row([translate(language, f"workRecord.{heading}") for heading in headings])
        for job in jobs:
            table.row(
                [
                    f"{_truncate_text(job.seeker_name)}\n{_truncate_text(job.site_name)}",
                    format_period(language, job.start_date, job.end_date),
                    translate(language, f"skill.{job.role}"),
                    f"{job.worked_days:g}",
                    f"{job.stars} / 5" if job.stars else "–",
                ]
            )


def render_work_record(record: WorkRecord, language: Language) -> bytes:
    get_text = partial(translate, language)
    document = PdfDocument(get_text("workRecord.title"))
    name_size = 22 if len(record.name) <= MAX_LARGE_NAME_LENGTH else 11
    document.add_text(record.name, size=name_size, bold=True)
    document.add_text(get_text(f"skill.{record.skill}"), size=13, color=MUTED_COLOR)
    if record.is_verified:
        document.add_text(get_text("workRecord.idVerified"), bold=True, color=SUCCESS_COLOR)
    document.ln(4)
    rating_label = get_text("workRecord.rating", total=record.rating_count)
    _add_tiles(
        document,
        {
            get_text("workRecord.verifiedDays"): str(record.completed_days),
            rating_label: f"{record.m_rating:.1f} / 5" if record.rating_count else "–",
            get_text("workRecord.level"): get_text(f"level.{record.level}"),
        },
    )
    document.add_detail_row(get_text("workRecord.jobCount"), str(record.job_count))
    for skill, days in record.days_by_skill.items():
        document.add_detail_row(get_text("workRecord.daysAsSkill", skill=skill), f"{days:g}")
    if record.recent_jobs:
        document.ln(4)
        document.add_text(get_text("workRecord.recentWork"), size=12, bold=True)
        _add_job_table(document, language, record.recent_jobs)
    document.add_divider()
    issue_date = format_date(language, record.issue_date, "d MMMM y")
    document.add_text(get_text("workRecord.note", day=issue_date), size=9, color=MUTED_COLOR)
    return document.render_bytes()
