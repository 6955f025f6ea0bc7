"""Child Home's data. As the most frequent request, it reads in autocommit with two statements."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import bindparam, true

from pennyglow.chores.agenda import build_chore_agenda
from pennyglow.database import db, fetch_rows
from pennyglow.families.models import Child
from pennyglow.home.schemas import ChildBalances, ChildHomeResponse
from pennyglow.payday.status import CHILD_STATUS_QUERY, build_child_payday_status
from pennyglow.streaks.days import close_family_days
from pennyglow.streaks.models import StreakDay
from pennyglow.streaks.summaries import RECENT_DAY_QUERY, SUMMARY_WINDOW, RecentDay, summarize_days

PAYDAY_STATUS = CHILD_STATUS_QUERY.subquery()
STREAK_AND_PAYDAY_QUERY = (
    RECENT_DAY_QUERY.where(StreakDay.child_id == bindparam("child_id"))
    .join(PAYDAY_STATUS, true())
    .add_columns(*PAYDAY_STATUS.c)
)
STREAK_COLUMN_COUNT = len(RecentDay._fields)


def build_child_home(child: Child) -> ChildHomeResponse:
    today = child.family.today
    days, payday_row = _fetch_streak_and_payday(child, today)
    if not any(row.day == today for row in days):
        db.session.commit()  # Ends autocommit, in which the family's lock would not be held.
        close_family_days(child.family)
        days, payday_row = _fetch_streak_and_payday(child, today)
    return ChildHomeResponse(
        balances=ChildBalances.model_validate(child),
        streak=summarize_days(days, today),
        payday=build_child_payday_status(child, payday_row),
        agenda=build_chore_agenda(child),
    )


def _fetch_streak_and_payday(child: Child, today: date) -> tuple[list[RecentDay], Sequence[Any]]:
    """Each day's row repeats the Payday columns, which costs less than a statement of their own."""
    rows = fetch_rows(
        STREAK_AND_PAYDAY_QUERY,
        family_id=child.family_id,
        child_id=child.id,
        first_date=today - SUMMARY_WINDOW,
    )
    days = [RecentDay._make(row[:STREAK_COLUMN_COUNT]) for row in rows]
    return days, rows[0][STREAK_COLUMN_COUNT:] if rows else ()
