from datetime import date

from pennyglow.database import db
from pennyglow.streaks import service
from pennyglow.streaks.summaries import get_streak_summary


def record_chores(child, day, approved_count=0, pending_count=0):
    service.record_chore_facts(
        child, date.fromisoformat(day), approved_count=approved_count, pending_count=pending_count
    )
    db.session.commit()


def record_entry_today(child):
    service.record_memory_entry(child, child.family.today)
    db.session.commit()


def get_length_and_shields(child):
    summary = get_streak_summary(child)
    return summary.length, summary.shield_count


def get_family_length(child):
    return get_streak_summary(child).family_length
