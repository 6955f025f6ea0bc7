"""What chores tell the streaks feature."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from pennyglow.chores.models import Completion, CompletionState
from pennyglow.chores.schedule import is_rest_day
from pennyglow.chores.service import list_active_chores
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.service import record_chore_facts, register_schedule_source


@register_schedule_source
def select_rest_days(child: Child, days: Sequence[date]) -> set[date]:
    chores = list_active_chores(child.family_id)
    return {day for day in days if is_rest_day(chores, child.id, day)}


def report_completion_change(child: Child, day: date) -> None:
    """Recount the child's completions on day for the streak, and refresh the family's screens."""
    states = Counter(
        db.session.scalars(select(Completion.state).filter_by(child_id=child.id, date=day))
    )
    record_chore_facts(
        child,
        day,
        approved_count=states[CompletionState.APPROVED],
        pending_count=states[CompletionState.PENDING],
    )
    publish_change(child.family_id, "chores")
    publish_change(child.family_id, "approvals", child_id=child.id)
