"""Orders marks by the time they were made, although the clock of a phone can be wrong."""

from dataclasses import dataclass
from datetime import datetime, timedelta

# A measured clock offset includes the request's latency, which the app limits to 15 seconds.
SAME_CLOCK_TOLERANCE = timedelta(seconds=30)


def convert_device_time(device_time: datetime, sent_at: datetime | None, now: datetime) -> datetime:
    """Convert `device_time` to the server's clock; the result is never after `now`.

    `sent_at` is the device's time when it sent the request. Without it the clock is trusted.
    """
    return min(now, device_time + (now - (sent_at or now)))


@dataclass(frozen=True)
class MarkTime:
    server_time: datetime
    device_time: datetime

    @property
    def clock_offset(self) -> timedelta:
        return self.server_time - self.device_time

    def is_before(self, other: "MarkTime") -> bool:
        # Latency could swap the server times of two marks made seconds apart on one clock.
        if abs(self.clock_offset - other.clock_offset) <= SAME_CLOCK_TOLERANCE:
            return self.device_time < other.device_time
        return self.server_time < other.server_time
