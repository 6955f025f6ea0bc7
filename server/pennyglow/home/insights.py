"""A child's chores and money by week, for the parents' charts."""

import uuid
from collections import Counter
from datetime import date, timedelta

from sqlalchemy import select

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import PARENT_ROLES, get_accessible_child
from pennyglow.api.schemas import Schema
from pennyglow.bank.weekly_totals import list_weekly_totals
from pennyglow.chores.models import Completion, CompletionState
from pennyglow.database import db
from pennyglow.families.models import Child

WEEK_COUNT = 8

blueprint = FeatureBlueprint("insights", __name__)


class InsightsWeek(Schema):
    week_start: date
    chore_count: int
    earned: int
    saved: int
    spent: int


class InsightsResponse(Schema):
    weeks: list[InsightsWeek]


@blueprint.get("/children/<uuid:child_id>/insights")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(InsightsResponse)
def get_insights(child_id: uuid.UUID) -> InsightsResponse:
    return InsightsResponse(weeks=list_insights_weeks(get_accessible_child(child_id)))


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
