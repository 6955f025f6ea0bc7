"""Celebrates each milestone once per streak."""

import uuid

from sqlalchemy import exists, select

from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration, delete_unseen_celebration
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.streaks.models import StreakDay, StreakMilestone
from pennyglow.streaks.rules import DayStatus, list_milestones_between


def update_milestones(child: Child, previous_length: int, length: int) -> None:
    """Celebrate the highest milestone gained, or withdraw unseen celebrations of those lost."""
    if gained_milestones := list_milestones_between(previous_length, length):
        _celebrate_milestone(child, gained_milestones[-1])
    for milestone in list_milestones_between(length, previous_length):
        record = _find_record(child, milestone)
        if record and delete_unseen_celebration(child, record.id):
            db.session.delete(record)


def _celebrate_milestone(child: Child, milestone: int) -> None:
    record = _find_record(child, milestone)
    if record is None:
        record = StreakMilestone(id=uuid.uuid4(), child_id=child.id, length=milestone)
    elif not _has_streak_reset_since(record):
        return
    record.celebrated_on = child.family.today
    db.session.add(record)
    create_celebration(
        child, CelebrationKind.MILESTONE, source_id=record.id, streak_length=milestone
    )


def _find_record(child: Child, milestone: int) -> StreakMilestone | None:
    return db.session.scalar(select(StreakMilestone).filter_by(child_id=child.id, length=milestone))


def _has_streak_reset_since(record: StreakMilestone) -> bool:
    has_missed_day = exists().where(
        StreakDay.child_id == record.child_id,
        StreakDay.day >= record.celebrated_on,
        StreakDay.__table__.c.status == DayStatus.MISSED,
    )
    return bool(db.session.scalar(select(has_missed_day)))
