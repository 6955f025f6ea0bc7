"""Reads for the screens. Each loads a bounded window of rows, whatever the history's length.

A read writes only if it is the family's first use of a date and the periodic job has not run.
"""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from typing import NamedTuple

from sqlalchemy import bindparam, func, select

from pennyglow.database import db, fetch_rows, is_in_array
from pennyglow.families.models import Child, Family
from pennyglow.streaks.days import close_family_days
from pennyglow.streaks.models import FamilyStreakDay, StreakDay
from pennyglow.streaks.pauses import get_pause_start_dates, list_unfinished_pauses
from pennyglow.streaks.rules import (
    MAX_SHIELD_COUNT,
    MILESTONES,
    DayStatus,
    StreakState,
    count_days_until_shield,
    get_next_milestone,
    list_milestones_between,
)
from pennyglow.streaks.schemas import (
    StreakDaySummary,
    StreakDetails,
    StreakNotice,
    StreakPauseResponse,
    StreakSummary,
)

# The past week, and the day before it, which holds the length that a reset ended.
SUMMARY_WINDOW = timedelta(days=8)

WEEK_OFFSETS = [timedelta(index) for index in range(7)]

_day, _family_day = StreakDay.__table__.c, FamilyStreakDay.__table__.c
RECENT_DAY_QUERY = (
    select(
        *_day["child_id", "day", "is_paused"],
        _family_day.length.label("family_length"),
        *_day["status", "length", "best_length", "shield_count"],
    )
    .join(FamilyStreakDay.__table__, _family_day.day == _day.day)
    .where(
        _day.day >= bindparam("first_date"),
        _family_day.family_id == bindparam("family_id"),
        _family_day.day >= bindparam("first_date"),
    )
    .order_by(_day.day)
)
"""Selects RecentDay's fields. Its user adds the condition on StreakDay.child_id."""
CHILDREN_QUERY = RECENT_DAY_QUERY.where(is_in_array(StreakDay.child_id, "child_ids"))


class RecentDay(NamedTuple):
    child_id: uuid.UUID
    day: date
    is_paused: bool
    family_length: int
    status: DayStatus
    length: int
    best_length: int
    shield_count: int


@dataclass(frozen=True)
class FamilyStreaks:
    family_length: int
    summaries_by_child_id: dict[uuid.UUID, StreakSummary]


def get_streak_summary(child: Child) -> StreakSummary:
    """One SQL statement."""
    return _load_summaries(child.family, [child])[child.id]


def get_family_streaks(family: Family) -> FamilyStreaks:
    """One SQL statement, given that family.children is loaded."""
    summaries = _load_summaries(family, family.children)
    family_length = max((summary.family_length for summary in summaries.values()), default=0)
    return FamilyStreaks(family_length, summaries)


def get_streak_details(child: Child, month: date | None) -> StreakDetails:
    """month is the first date of the calendar's month. None selects the current month."""
    summary = get_streak_summary(child)
    first_date = month or summary.today.replace(day=1)
    next_month = (first_date + timedelta(days=31)).replace(day=1)
    is_own_day = StreakDay.child_id == child.id
    month_days = db.session.execute(
        select(StreakDay.day, StreakDay.state)
        .where(is_own_day, StreakDay.day >= first_date, StreakDay.day < next_month)
        .order_by(StreakDay.day)
    )
    return StreakDetails(
        summary=summary,
        milestones=list(MILESTONES),
        max_shield_count=MAX_SHIELD_COUNT,
        first_date=db.session.scalars(select(func.min(StreakDay.day)).where(is_own_day)).one(),
        month_days=[
            StreakDaySummary(date=day, status=_get_visible_status(state))
            for day, state in month_days
        ],
        pauses=[StreakPauseResponse.model_validate(row) for row in list_unfinished_pauses(child)],
        pause_start_dates=get_pause_start_dates(summary.today),
    )


def _load_summaries(family: Family, children: Sequence[Child]) -> dict[uuid.UUID, StreakSummary]:
    today = family.today
    child_ids = [child.id for child in children]
    rows = _fetch_recent_days(family, child_ids, today)
    if sum(row.day == today for row in rows) < len(child_ids):
        close_family_days(family)
        rows = _fetch_recent_days(family, child_ids, today)
    return {
        child_id: summarize_days([row for row in rows if row.child_id == child_id], today)
        for child_id in child_ids
    }


def _fetch_recent_days(family: Family, child_ids: list[uuid.UUID], today: date) -> list[RecentDay]:
    first_date = today - SUMMARY_WINDOW
    rows = fetch_rows(
        CHILDREN_QUERY, family_id=family.id, child_ids=child_ids, first_date=first_date
    )
    return [RecentDay._make(row) for row in rows]


def summarize_days(rows: Sequence[RecentDay], today: date) -> StreakSummary:
    # The last row is dated after today if the family has moved to an earlier time zone.
    last_row = rows[-1]
    state = StreakState(
        last_row.status, last_row.length, last_row.best_length, last_row.shield_count
    )
    monday = today - timedelta(days=today.weekday())
    statuses = {row.day: _get_visible_status(row) for row in rows if monday <= row.day <= today}
    week_dates = [monday + offset for offset in WEEK_OFFSETS]
    return StreakSummary(
        today=today,
        length=state.length,
        best_length=state.best_length,
        shield_count=state.shield_count,
        days_until_shield=count_days_until_shield(state),
        reached_milestone_count=len(list_milestones_between(0, state.length)),
        next_milestone=get_next_milestone(state.length),
        is_paused=any(row.is_paused for row in rows if row.day == today),
        week=[{"date": day, "status": statuses.get(day) or DayStatus.OPEN} for day in week_dates],
        notice=_find_notice(rows),
        family_length=last_row.family_length,
    )


def _get_visible_status(state: StreakState | RecentDay) -> DayStatus:
    """A day before the child's first active day is not shown as missed."""
    is_before_start = state.best_length == 0 and state.status is DayStatus.MISSED
    return DayStatus.OPEN if is_before_start else state.status


def _find_notice(rows: Sequence[RecentDay]) -> StreakNotice | None:
    for row, previous_row in pairwise(reversed(rows)):
        status, previous_length = row.status, previous_row.length
        if status is DayStatus.ACTIVE:
            return None
        if status is DayStatus.SHIELDED:
            return StreakNotice(kind="shield_used", date=row.day, length=previous_length)
        if status is DayStatus.MISSED and previous_length > 0:
            return StreakNotice(kind="reset", date=row.day, length=previous_length)
    return None
