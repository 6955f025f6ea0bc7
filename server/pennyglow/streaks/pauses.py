"""A parent's pauses, which make a child's inactive days exempt."""

import uuid
from datetime import date, timedelta

from sqlalchemy import select, update

from pennyglow.api.errors import ApiError, InvalidFieldError, NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_family_days
from pennyglow.streaks.models import StreakDay, StreakPause
from pennyglow.streaks.recalculation import ONE_DAY, load_window
from pennyglow.streaks.schemas import PauseStartDates, StreakPauseRequest

MAX_BACKDATING = timedelta(days=14)
MAX_ADVANCE_NOTICE = timedelta(days=90)


class PauseOverlapError(ApiError):
    code = "pause_overlaps"


def get_pause_start_dates(today: date) -> PauseStartDates:
    return PauseStartDates(earliest=today - MAX_BACKDATING, latest=today + MAX_ADVANCE_NOTICE)


def list_unfinished_pauses(child: Child) -> list[StreakPause]:
    statement = (
        select(StreakPause)
        .where(StreakPause.child_id == child.id, StreakPause.end_date >= child.family.today)
        .order_by(StreakPause.start_date)
    )
    return list(db.session.scalars(statement))


def create_pause(child: Child, request: StreakPauseRequest) -> StreakPause:
    if pause := find_replayed_record(StreakPause, request.id, lambda row: row.child_id == child.id):
        return pause
    limits = get_pause_start_dates(child.family.today)
    if not limits.earliest <= request.start_date <= limits.latest:
        raise InvalidFieldError("startDate", f"must be from {limits.earliest} to {limits.latest}")
    close_family_days(child.family)
    pause = StreakPause(
        id=request.id,
        child_id=child.id,
        start_date=request.start_date,
        end_date=request.start_date + ONE_DAY * (request.day_count - 1),
    )
    _reject_overlap(pause)
    db.session.add(pause)
    _set_days_paused(child, pause.start_date, pause.end_date, is_paused=True)
    return pause


def end_pause(child: Child, pause_id: uuid.UUID) -> None:
    """Remove today and later dates from the pause. Its past days stay exempt."""
    close_family_days(child.family)
    pause = db.session.get(StreakPause, pause_id)
    if pause is None or pause.child_id != child.id:
        raise NotFoundError(f"pause {pause_id} does not exist")
    today = child.family.today
    _set_days_paused(child, max(pause.start_date, today), pause.end_date, is_paused=False)
    if pause.start_date >= today:
        db.session.delete(pause)
    else:
        pause.end_date = min(pause.end_date, today - ONE_DAY)


def _reject_overlap(pause: StreakPause) -> None:
    overlapping_id = db.session.scalar(
        select(StreakPause.id).where(
            StreakPause.child_id == pause.child_id,
            StreakPause.end_date >= pause.start_date,
            StreakPause.start_date <= pause.end_date,
        )
    )
    if overlapping_id:
        raise PauseOverlapError(
            f"{pause.start_date} to {pause.end_date} overlaps pause {overlapping_id}"
        )


def _set_days_paused(child: Child, first_date: date, last_date: date, *, is_paused: bool) -> None:
    changed_dates = db.session.scalars(
        update(StreakDay)
        .where(StreakDay.child_id == child.id, StreakDay.day.between(first_date, last_date))
        .values(is_paused=is_paused)
        .returning(StreakDay.day)
    ).all()
    if changed_dates:
        load_window(child.family, min(changed_dates)).recalculate_with_milestones(child)
    publish_change(child.family_id, "streaks")
