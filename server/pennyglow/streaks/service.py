"""What other features call to report a day's facts.

Each function needs the family's lock, so a caller that locks other rows must lock the family first.
"""

from datetime import date

from pennyglow.api.errors import NotFoundError
from pennyglow.families.models import Child
from pennyglow.families.service import lock_family
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_family_days
from pennyglow.streaks.recalculation import load_window


def record_chore_facts(child: Child, day: date, *, approved_count: int, pending_count: int) -> None:
    """Store the totals of child's completions dated day. The caller holds the family's lock."""
    _record_facts(child, day, approved_count=approved_count, pending_count=pending_count)


def record_memory_entry(child: Child, day: date) -> None:
    """Make day active. Deleting the entry later does not reverse this."""
    lock_family(child.family)
    _record_facts(child, day, has_memory_entry=True)


def _record_facts(child: Child, day: date, **facts: int) -> None:
    window = load_window(child.family, day)
    if not window.is_current(child.family.today):
        close_family_days(child.family, [day])
        window = load_window(child.family, day)
    if child.id not in window.days_by_child_id:
        raise NotFoundError(f"child {child.id} does not exist")
    for name, value in facts.items():
        setattr(window.days_by_child_id[child.id][day], name, value)
    window.recalculate_with_milestones(child)
    publish_change(child.family_id, "streaks")
