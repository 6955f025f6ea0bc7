"""Pure rules for Payday weeks. Every date is in the family's time zone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK = timedelta(days=7)


@dataclass(frozen=True)
class PaydayWeek:
    start: date
    next_start: date
    has_run: bool

    def get_end_time(self, zone: ZoneInfo) -> datetime:
        return datetime.combine(self.next_start, time(), zone)


def calculate_payday_week(today: date, weekday: int, latest_run_week: date | None) -> PaydayWeek:
    """Return the week that contains today. A change of weekday extends the latest run's week."""
    if latest_run_week is not None:
        days_until_weekday = (weekday - latest_run_week.weekday()) % 7
        next_start = latest_run_week + WEEK + timedelta(days=days_until_weekday)
        if today < next_start:
            return PaydayWeek(latest_run_week, next_start, has_run=True)
    start = today - timedelta(days=(today.weekday() - weekday) % 7)
    return PaydayWeek(start, start + WEEK, has_run=False)
