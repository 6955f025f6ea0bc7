"""What other features call to report a day's facts.

Each function locks the family, so a caller that locks other rows must lock the family first.
"""

from datetime import date

from sqlalchemy import update

from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_family_days, register_schedule_source
from pennyglow.streaks.models import StreakDay
from pennyglow.streaks.recalculation import recalculate_streaks

__all__ = ["close_days", "record_chore_facts", "record_memory_entry", "register_schedule_source"]


def close_days(child: Child) -> None:
    """Fix the past days under the current schedule. Call before changing child's schedule."""
    close_family_days(child.family)


def record_chore_facts(child: Child, day: date, *, approved_count: int, pending_count: int) -> None:
    """Store the totals of child's approved and pending completions dated day."""
    _record_facts(child, day, approved_count=approved_count, pending_count=pending_count)


def record_memory_entry(child: Child, day: date) -> None:
    """Make day active. Deleting the entry later does not reverse this."""
    _record_facts(child, day, has_memory_entry=True)


def _record_facts(child: Child, day: date, **facts: int) -> None:
    close_family_days(child.family, [day])
    db.session.execute(update(StreakDay).filter_by(child_id=child.id, day=day).values(facts))
    recalculate_streaks(child, day)
    publish_change(child.family_id, "streaks")
