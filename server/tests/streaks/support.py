from datetime import date

from pennyglow.database import db
from pennyglow.streaks import service
from pennyglow.streaks.summaries import get_streak_summary
from tests.support import create_id, synchronize_session


def record_chores(child, day, approved_count=0, pending_count=0):
    service.record_chore_facts(
        child, date.fromisoformat(day), approved_count=approved_count, pending_count=pending_count
    )
    db.session.commit()


def read_summary(child):
    synchronize_session()
    summary = get_streak_summary(child)
    db.session.commit()
    return summary


def read_length_and_shields(child):
    summary = read_summary(child)
    return summary.length, summary.shield_count


def post_pause(client, child, start_date, day_count, **fields):
    body = {"id": create_id(), "startDate": start_date, "dayCount": day_count}
    return client.post(f"/children/{child.id}/streak-pauses", json=body | fields)
