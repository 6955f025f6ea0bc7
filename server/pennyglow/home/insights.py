"""A child's chores and money by week, for the parents' charts."""

from collections import Counter
from datetime import timedelta

from sqlalchemy import select

from pennyglow.bank.weekly_totals import list_weekly_totals
from pennyglow.chores.models import Completion, CompletionState
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.home.schemas import InsightsWeek

WEEK_COUNT = 8


def list_insights_weeks(child: Child) -> list[InsightsWeek]:
    weeks = list_weekly_totals(child, WEEK_COUNT)
    completion_dates = db.session.scalars(
        select(Completion.date).where(
            Completion.child_id == child.id,
            Completion.state == CompletionState.APPROVED,
            Completion.date >= weeks[0].week_start,
        )
    )
    chore_counts = Counter(day - timedelta(days=day.weekday()) for day in completion_dates)
    return [
        InsightsWeek(
            week_start=week.week_start,
            chore_count=chore_counts[week.week_start],
            earned=week.earned,
            saved=max(week.saved, 0),
            spent=week.spent,
        )
        for week in weeks
    ]
