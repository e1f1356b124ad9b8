import datetime as dt
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sahul.attendance.models import ChangeSource, Mark
from sahul.bookings.schemas import BookingDetail
from sahul.core.schemas import Schema
from sahul.core.types import Date, DisplayName, Latitude, Longitude, Timestamp
from sahul.users.models import Skill

MAX_MARKS_PER_REQUEST = 1000

SentAt = Annotated[
    Timestamp | None,
    Field(description="The device's time at sending, by which a wrong clock is corrected."),
]


class MarkRequest(Schema):
    booking_id: UUID
    date: Date
    mark: Mark
    marked_at: Timestamp


class MarksRequest(Schema):
    marks: list[MarkRequest] = Field(max_length=MAX_MARKS_PER_REQUEST)
    sent_at: SentAt = None


class MarkStatus(StrEnum):
    APPLIED = auto()
    SUPERSEDED = auto()
    REJECTED = auto()


class MarkResult(Schema):
    booking_id: UUID
    date: dt.date
    status: MarkStatus = Field(description="`superseded`: a mark that was made later is stored.")
    mark: Mark | None = Field(description="The mark that is stored after this one was handled.")
    code: str | None = None
    message: str | None = None


class MarksResponse(Schema):
    results: list[MarkResult] = Field(description="One for each mark, in the request's order.")


class CheckInRequest(Schema):
    lat: Latitude
    lng: Longitude
    accuracy_meters: float = Field(ge=0)
    is_mocked: bool
    captured_at: Timestamp
    sent_at: SentAt = None


class DayRecord(Schema):
    date: dt.date
    mark: Mark | None = Field(
        default=None, description="Null while unmarked, also after a late check-in."
    )
    check_in_at: dt.datetime | None = None
    check_in_distance_meters: int | None = None


class MarkChange(Schema):
    mark: Mark
    source: ChangeSource
    author_name: DisplayName
    marked_at: dt.datetime


class CalendarDay(DayRecord):
    site_name: str | None = None
    locked_marks: list[Mark] = Field(description="The marks that now take a dispute.")
    changes: list[MarkChange] = Field(description="Oldest first.")


class CalendarResponse(Schema):
    days: list[CalendarDay] = Field(description="The booking's dates in the month, up to today.")


class RosterSite(Schema):
    id: UUID
    name: str
    is_position_confirmed: bool


class RosterEntry(Schema):
    booking_id: UUID
    worker_name: DisplayName
    role: Skill
    site_id: UUID
    team_id: UUID | None
    team_name: str | None
    is_team_lead: bool
    mark: Mark | None
    check_in_at: dt.datetime | None
    check_in_distance_meters: int | None
    locked_marks: list[Mark] = Field(description="The marks that now take a dispute.")


class RosterResponse(Schema):
    date: dt.date
    sites: list[RosterSite] = Field(description="The sites of the entries.")
    entries: list[RosterEntry]


class CheckInLimits(Schema):
    """Lets a phone with no network tell at once that a check-in would be refused."""

    max_distance_meters: int
    max_accuracy_meters: int


class ScheduleResponse(Schema):
    bookings: list[BookingDetail] = Field(description="Running and upcoming, earliest first.")
    today_attendance: DayRecord | None
    check_in_limits: CheckInLimits
