"""Keeps the streaks correct as dates pass and as the family changes."""

import uuid
from collections.abc import Sequence
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import selectinload

from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.listeners import (
    register_child_deletion_listener,
    register_time_zone_listener,
)
from pennyglow.families.models import Family
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_days_in_batch, close_family_days
from pennyglow.streaks.models import Exemption, FamilyStreakDay, StreakDay
from pennyglow.streaks.recalculation import ONE_DAY, load_window
from pennyglow.subscriptions.service import register_resubscription_listener

BATCH_SIZE = 100


@register_periodic_job(timedelta(minutes=5))
def close_ended_streak_days() -> None:
    """Close the days of each family whose date has changed, one transaction per batch."""
    for time_zone in db.session.scalars(select(Family.time_zone).distinct()).all():
        today = get_current_time().astimezone(ZoneInfo(time_zone)).date()
        is_current = exists().where(
            FamilyStreakDay.family_id == Family.id, FamilyStreakDay.day == today
        )
        statement = select(Family.id).where(
            Family.time_zone == time_zone, Family.children.any(), ~is_current
        )
        family_ids = db.session.scalars(statement).all()
        for start_index in range(0, len(family_ids), BATCH_SIZE):
            _close_batch(time_zone, family_ids[start_index : start_index + BATCH_SIZE], today)
            db.session.commit()


@register_resubscription_listener
def preserve_lapsed_days(family: Family) -> None:
    """Store a lapse in the day rows, today's included, before a renewal erases its date."""
    _exempt_days(family, family.today, family.today, Exemption.LAPSED)


@register_time_zone_listener
def exempt_time_zone_change(family: Family, previous_today: date) -> None:
    """Exempt the dates that the change shortens, skips or repeats."""
    first_date, last_date = sorted([previous_today, family.today])
    _exempt_days(family, first_date, last_date, Exemption.TIME_ZONE_CHANGE)


@register_child_deletion_listener
def rebuild_family_streak(family: Family) -> None:
    """Derive the Family Streak again from the remaining children's whole history."""
    close_family_days(family)
    db.session.execute(delete(FamilyStreakDay).filter_by(family_id=family.id))
    load_window(family, date.min + ONE_DAY).recalculate_states()
    publish_change(family.id, "streaks")


def _close_batch(time_zone: str, family_ids: Sequence[uuid.UUID], today: date) -> None:
    """A family that a request has locked is left to the next run, or to its own next request."""
    families = db.session.scalars(
        select(Family)
        .where(Family.id.in_(family_ids), Family.time_zone == time_zone)
        .with_for_update(key_share=True, skip_locked=True)
        .options(selectinload(Family.children))
        .execution_options(populate_existing=True)
    ).all()
    close_days_in_batch(families, today)
    for family in families:
        publish_change(family.id, "streaks")


def _exempt_days(family: Family, first_date: date, last_date: date, exemption: Exemption) -> None:
    close_family_days(family, [first_date, last_date])
    child_ids = [child.id for child in family.children]
    db.session.execute(
        update(StreakDay)
        .where(StreakDay.child_id.in_(child_ids), StreakDay.day.between(first_date, last_date))
        .values(exemption=exemption)
    )
    load_window(family, first_date).recalculate_states()
    publish_change(family.id, "streaks")
