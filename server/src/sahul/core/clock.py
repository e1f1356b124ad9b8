"""Time. Calendar dates are Asia/Kolkata dates, whatever the zone of the server."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

INDIA = ZoneInfo("Asia/Kolkata")


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_india_date(moment: datetime) -> date:
    return moment.astimezone(INDIA).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, INDIA)


def count_days(start_date: date, end_date: date) -> int:
    """Count the dates of a range that includes both ends."""
    return (end_date - start_date).days + 1
