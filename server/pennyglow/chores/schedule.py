"""When a chore is due, and for whom. Dates are the family's, so clock changes play no part."""

import calendar
import uuid
from collections.abc import Iterable
from datetime import date, timedelta

from pennyglow.chores.models import Chore, Recurrence, Sharing
from pennyglow.chores.rows import AnyChore

CYCLE_LENGTHS = {Recurrence.WEEKLY: 7, Recurrence.FORTNIGHTLY: 14}


def is_due(chore: AnyChore, day: date) -> bool:
    """A once-only chore is due on every day; its completion is what ends it."""
    if day < chore.start_date:
        return False
    match chore.recurrence:
        case Recurrence.ONCE | Recurrence.DAILY:
            return True
        case Recurrence.WEEKLY:
            return day.weekday() in chore.weekdays
        case Recurrence.FORTNIGHTLY:
            return day.weekday() in chore.weekdays and (day - chore.cycle_start_date).days % 14 < 7
        case Recurrence.MONTHLY:
            return day.day == _clamp_day_of_month(chore, day)


def count_earlier_occurrences(chore: AnyChore, day: date) -> int:
    """Count the due dates from chore.start_date up to day, a due date that is not counted."""
    start_date = chore.start_date
    elapsed_days = (day - start_date).days
    match chore.recurrence:
        case Recurrence.ONCE:
            return 0
        case Recurrence.DAILY:
            return elapsed_days
        case Recurrence.WEEKLY | Recurrence.FORTNIGHTLY:
            cycle_count, remaining_days = divmod(elapsed_days, CYCLE_LENGTHS[chore.recurrence])
            return cycle_count * len(chore.weekdays) + sum(
                is_due(chore, start_date + timedelta(offset)) for offset in range(remaining_days)
            )
        case Recurrence.MONTHLY:
            month_count = (day.year - start_date.year) * 12 + day.month - start_date.month
            return month_count - (_clamp_day_of_month(chore, start_date) < start_date.day)


def list_due_child_ids(chore: AnyChore, day: date) -> list[uuid.UUID]:
    if not chore.child_ids or not is_due(chore, day):
        return []
    if chore.sharing is Sharing.ROTATION:
        return [chore.child_ids[count_earlier_occurrences(chore, day) % len(chore.child_ids)]]
    return chore.child_ids


def list_due_dates(chore: AnyChore, child_id: uuid.UUID, days: Iterable[date]) -> list[date]:
    """Return those of days on which chore is due for child_id."""
    if chore.sharing is Sharing.ROTATION:
        return [day for day in days if child_id in list_due_child_ids(chore, day)]
    if child_id not in chore.child_ids:
        return []
    if chore.recurrence is Recurrence.DAILY:  # The common case, without a call for each day.
        return [day for day in days if day >= chore.start_date]
    return [day for day in days if is_due(chore, day)]


def find_next_due_date(chore: AnyChore, first_day: date) -> date:
    day = max(first_day, chore.start_date)
    while not is_due(chore, day):
        day += timedelta(1)
    return day


def is_rest_day(chores: Iterable[Chore], child_id: uuid.UUID, day: date) -> bool:
    """Whether the child has a recurring chore, and none that the child must do on day."""
    recurring_chores = [
        chore
        for chore in chores
        if chore.recurrence is not Recurrence.ONCE
        and child_id in chore.child_ids
        and chore.start_date <= day
    ]
    return bool(recurring_chores) and not any(
        chore.sharing is not Sharing.FIRST_COME and child_id in list_due_child_ids(chore, day)
        for chore in recurring_chores
    )


def _clamp_day_of_month(chore: AnyChore, day: date) -> int:
    return min(chore.day_of_month, calendar.monthrange(day.year, day.month)[1])
