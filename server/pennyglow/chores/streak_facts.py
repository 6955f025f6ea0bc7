"""What chores tell the streaks feature."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, func, select

from pennyglow.chores.models import Chore, Completion, CompletionState
from pennyglow.chores.schedule import is_rest_day
from pennyglow.database import db, fetch_rows
from pennyglow.families.models import Child
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import ChildDay, register_schedule_source
from pennyglow.streaks.service import record_chore_facts

DAY_COUNT_QUERY = select(
    func.count().filter(Completion.state == CompletionState.APPROVED),
    func.count().filter(Completion.state == CompletionState.PENDING),
).where(Completion.child_id == bindparam("child_id"), Completion.date == bindparam("day"))


@register_schedule_source
def select_rest_days(child_days: Sequence[ChildDay]) -> set[ChildDay]:
    family_ids = {child.family_id for child, _ in child_days}
    statement = select(Chore).where(Chore.family_id.in_(family_ids), Chore.is_active)
    chores_by_family_id: defaultdict[uuid.UUID, list[Chore]] = defaultdict(list)
    for chore in db.session.scalars(statement):
        chores_by_family_id[chore.family_id].append(chore)
    return {
        (child, day)
        for child, day in child_days
        if is_rest_day(chores_by_family_id[child.family_id], child.id, day)
    }


def report_completion_change(child: Child, day: date) -> None:
    """Recount the child's completions on day for the streak, and refresh the family's screens."""
    ((approved_count, pending_count),) = fetch_rows(DAY_COUNT_QUERY, child_id=child.id, day=day)
    record_chore_facts(child, day, approved_count=approved_count, pending_count=pending_count)
    publish_change(child.family_id, "chores")
    publish_change(child.family_id, "approvals", child_id=child.id)
