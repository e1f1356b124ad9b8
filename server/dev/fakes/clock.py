from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at normal speed from whatever time it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, moment: datetime) -> None:
        self._offset = moment - datetime.now(UTC)
