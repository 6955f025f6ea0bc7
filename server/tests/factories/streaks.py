from datetime import timedelta

from pennyglow.database import db
from pennyglow.streaks.models import StreakPause
from pennyglow.streaks.service import record_memory_entry
from tests.support import save_record


def create_streak_pause(child):
    """A pause of one day, tomorrow."""
    tomorrow = child.family.today + timedelta(days=1)
    return save_record(StreakPause(child_id=child.id, start_date=tomorrow, end_date=tomorrow))


def create_streak(child, length):
    """Make the length days that end today active."""
    for offset in reversed(range(length)):
        record_memory_entry(child, child.family.today - timedelta(days=offset))
    db.session.commit()
