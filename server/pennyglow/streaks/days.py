"""Creates the day rows and closes those that have ended, which fixes their exemptions."""

from collections.abc import Callable, Sequence
from datetime import date

from sqlalchemy import func, select

from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.families.service import lock_family
from pennyglow.streaks.models import Exemption, StreakDay, StreakPause
from pennyglow.streaks.recalculation import ONE_DAY, recalculate_child, recalculate_family
from pennyglow.streaks.rules import StreakState

ScheduleSource = Callable[[Child, Sequence[date]], set[date]]
"""Given ascending dates, returns those that are rest days under the child's current schedule."""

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
    today = family.today
    changed_dates = []
    for child in family.children:
        creation_date = child.created_at.astimezone(family.zone).date()
        rows = _create_missing_days(child, [min(creation_date, today), today, *required_dates])
        rows += _close_ended_days(child, today)
        if rows:
            first_date = min(row.day for row in rows)
            recalculate_child(child, first_date)
            changed_dates.append(first_date)
    if changed_dates:
        recalculate_family(family, min(changed_dates))


def _create_missing_days(child: Child, required_dates: Sequence[date]) -> list[StreakDay]:
    first_date, last_date = min(required_dates), max(required_dates)
    first_stored_date, last_stored_date = db.session.execute(
        select(func.min(StreakDay.day), func.max(StreakDay.day)).filter_by(child_id=child.id)
    ).one()
    if first_stored_date is None:
        dates = list_dates(first_date, last_date)
    else:
        dates = list_dates(first_date, first_stored_date - ONE_DAY)
        dates += list_dates(last_stored_date + ONE_DAY, last_date)
    if not dates:
        return []
    pauses = db.session.scalars(
        select(StreakPause).filter_by(child_id=child.id).where(StreakPause.end_date >= dates[0])
    ).all()
    rows = [
        StreakDay(
            child_id=child.id,
            day=day,
            is_paused=any(pause.start_date <= day <= pause.end_date for pause in pauses),
            is_closed=False,
            state=StreakState(),
        )
        for day in dates
    ]
    db.session.add_all(rows)
    return rows


def _close_ended_days(child: Child, today: date) -> Sequence[StreakDay]:
    rows = db.session.scalars(
        select(StreakDay)
        .where(StreakDay.child_id == child.id, ~StreakDay.is_closed, StreakDay.day < today)
        .order_by(StreakDay.day)
    ).all()
    if not rows:
        return []
    dates = [row.day for row in rows]
    rest_dates = {day for source in _schedule_sources for day in source(child, dates)}
    lapsed_at = child.family.lapsed_at
    lapse_date = lapsed_at.astimezone(child.family.zone).date() if lapsed_at else date.max
    for row in rows:
        row.is_closed = True
        if row.day >= lapse_date:
            row.exemption = Exemption.LAPSED
        elif row.day in rest_dates:
            row.exemption = Exemption.REST_DAY
    return rows
