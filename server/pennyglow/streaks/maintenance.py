"""Keeps the streaks correct as dates pass and as the family changes."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select, update

from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.listeners import (
    register_child_deletion_listener,
    register_time_zone_listener,
)
from pennyglow.families.models import Family
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_family_days
from pennyglow.streaks.models import Exemption, FamilyStreakDay, StreakDay
from pennyglow.streaks.recalculation import recalculate_child, recalculate_family
from pennyglow.subscriptions.service import register_resubscription_listener


@register_periodic_job(timedelta(minutes=5))
def close_ended_streak_days() -> None:
    """Close the days of each family whose date has changed, one transaction per family."""
    for time_zone in db.session.scalars(select(Family.time_zone).distinct()).all():
        today = get_current_time().astimezone(ZoneInfo(time_zone)).date()
        is_current = exists().where(
            FamilyStreakDay.family_id == Family.id, FamilyStreakDay.day == today
        )
        statement = select(Family.id).where(
            Family.time_zone == time_zone, Family.children.any(), ~is_current
        )
        for family_id in db.session.scalars(statement).all():
            if family := db.session.get(Family, family_id, with_for_update={"key_share": True}):
                close_family_days(family)
                publish_change(family.id, "streaks")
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
    recalculate_family(family, date.min)
    publish_change(family.id, "streaks")


def _exempt_days(family: Family, first_date: date, last_date: date, exemption: Exemption) -> None:
    close_family_days(family, [first_date, last_date])
    for child in family.children:
        db.session.execute(
            update(StreakDay)
            .where(StreakDay.child_id == child.id, StreakDay.day.between(first_date, last_date))
            .values(exemption=exemption)
        )
        recalculate_child(child, first_date)
    recalculate_family(family, first_date)
    publish_change(family.id, "streaks")
