"""The dates that a completion or entry may carry, given that it can arrive from a queue."""

from datetime import date, timedelta

from pennyglow.api.errors import ApiError, SubscriptionLapsedError
from pennyglow.families.models import Family

MAX_ACTIVITY_AGE = timedelta(days=14)


class DateInFutureError(ApiError):
    code = "date_in_future"
    status = 422


class DateTooOldError(ApiError):
    code = "date_too_old"
    status = 422


def validate_activity_date(family: Family, day: date) -> None:
    if day > family.today:
        raise DateInFutureError(f"date {day} is after {family.today}")
    if day < family.today - MAX_ACTIVITY_AGE:
        raise DateTooOldError(f"date {day} is more than {MAX_ACTIVITY_AGE.days} days old")
    # An item has no time of day, so the whole date of the lapse counts as before it.
    if family.lapsed_at and day > family.lapsed_at.astimezone(family.zone).date():
        raise SubscriptionLapsedError(f"date {day} is after the lapse of family {family.id}")
