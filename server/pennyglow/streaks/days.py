"""Creates the day rows and closes those that have ended, which fixes their exemptions."""

import uuid
from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from datetime import date

from sqlalchemy import bindparam, func, select

from pennyglow.database import db, is_in_array
from pennyglow.families.models import Child, Family
from pennyglow.families.service import lock_family
from pennyglow.streaks.models import Exemption, StreakDay, StreakPause
from pennyglow.streaks.recalculation import ONE_DAY, load_windows
from pennyglow.streaks.rules import StreakState

ChildDay = tuple[Child, date]
ScheduleSource = Callable[[Sequence[ChildDay]], set[ChildDay]]
"""Returns those of the given days that are rest days under each child's current schedule."""

STORED_RANGE_QUERY = select(
    Child.id,
    select(func.min(StreakDay.day)).where(StreakDay.child_id == Child.id).scalar_subquery(),
    select(func.max(StreakDay.day)).where(StreakDay.child_id == Child.id).scalar_subquery(),
).where(is_in_array(Child.id, "child_ids"))
PAUSE_QUERY = select(StreakPause).where(
    is_in_array(StreakPause.child_id, "child_ids"), StreakPause.end_date >= bindparam("day")
)
ENDED_DAY_QUERY = select(StreakDay).where(
    is_in_array(StreakDay.child_id, "child_ids"),
    ~StreakDay.is_closed,
    StreakDay.day < bindparam("today"),
)

_schedule_sources: list[ScheduleSource] = []


def register_schedule_source(source: ScheduleSource) -> ScheduleSource:
    _schedule_sources.append(source)
    return source


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + ONE_DAY * offset for offset in range((last_date - first_date).days + 1)]


def close_family_days(family: Family, required_dates: Sequence[date] = ()) -> None:
    """Lock family, give each child rows through today, and close every row before today.

    The rows also cover required_dates, which may precede the creation of a child.
    """
    lock_family(family)
    close_days_in_batch([family], family.today, required_dates)


def close_days_in_batch(
    families: Sequence[Family], today: date, required_dates: Sequence[date] = ()
) -> None:
    """close_family_days for locked families that share today, in a fixed number of statements."""
    children = {child.id: child for family in families for child in family.children}
    rows = _create_missing_days(children, [today, *required_dates])
    rows += _close_ended_days(children, today)
    if rows:
        for window in load_windows(families, min(row.day for row in rows)):
            window.recalculate_states()


def _create_missing_days(
    children: Mapping[uuid.UUID, Child], required_dates: Sequence[date]
) -> list[StreakDay]:
    stored_ranges = db.session.execute(STORED_RANGE_QUERY, {"child_ids": list(children)})
    rows = [
        StreakDay(child_id=child_id, day=day, is_closed=False, state=StreakState())
        for child_id, first_date, last_date in stored_ranges
        for day in _list_missing_dates(children[child_id], first_date, last_date, required_dates)
    ]
    if not rows:
        return []
    pauses_by_child_id = defaultdict(list)
    parameters = {"child_ids": list(children), "day": min(row.day for row in rows)}
    for pause in db.session.scalars(PAUSE_QUERY, parameters):
        pauses_by_child_id[pause.child_id].append(pause)
    for row in rows:
        pauses = pauses_by_child_id[row.child_id]
        row.is_paused = any(pause.start_date <= row.day <= pause.end_date for pause in pauses)
    db.session.add_all(rows)
    return rows


def _list_missing_dates(
    child: Child,
    first_stored_date: date | None,
    last_stored_date: date | None,
    required_dates: Sequence[date],
) -> list[date]:
    creation_date = child.created_at.astimezone(child.family.zone).date()
    first_date, last_date = min(creation_date, *required_dates), max(required_dates)
    if first_stored_date is None or last_stored_date is None:
        return list_dates(first_date, last_date)
    earlier_dates = list_dates(first_date, first_stored_date - ONE_DAY)
    return earlier_dates + list_dates(last_stored_date + ONE_DAY, last_date)


def _close_ended_days(children: Mapping[uuid.UUID, Child], today: date) -> list[StreakDay]:
    ended_rows = db.session.scalars(ENDED_DAY_QUERY, {"child_ids": list(children), "today": today})
    rows = {(children[row.child_id], row.day): row for row in ended_rows}
    if not rows:
        return []
    rest_days = {child_day for source in _schedule_sources for child_day in source(list(rows))}
    for (child, day), row in rows.items():
        row.is_closed = True
        lapsed_at = child.family.lapsed_at
        if lapsed_at and day >= lapsed_at.astimezone(child.family.zone).date():
            row.exemption = Exemption.LAPSED
        elif (child, day) in rest_days:
            row.exemption = Exemption.REST_DAY
    return list(rows.values())
