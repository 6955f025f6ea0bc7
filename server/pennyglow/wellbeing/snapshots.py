"""Storing and reading weekly snapshots."""

import uuid
from collections.abc import Mapping
from dataclasses import asdict
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.services import get_service
from pennyglow.wellbeing.models import Snapshot
from pennyglow.wellbeing.schemas import SnapshotOverview, SnapshotResponse
from pennyglow.wellbeing.snapshot_generator import SnapshotGenerator, WeekFacts

WEEK = timedelta(weeks=1)
SNAPSHOT_TIME = time(21)
SNAPSHOT_RETENTION = timedelta(days=365)
TREND_WEEK_COUNT = 8


def get_week_end(week_of: date, zone: ZoneInfo) -> datetime:
    """Return 21:00 on the Sunday after the Monday week_of."""
    return datetime.combine(week_of + timedelta(days=6), SNAPSHOT_TIME, zone)


def get_latest_finished_week(zone: ZoneInfo) -> date:
    current_time = get_current_time()
    today = current_time.astimezone(zone).date()
    week_of = today - timedelta(days=today.weekday())
    return week_of if get_week_end(week_of, zone) <= current_time else week_of - WEEK


def store_snapshots(facts_by_child_id: Mapping[uuid.UUID, WeekFacts]) -> None:
    """Generate and insert in bulk. A child keeps an existing snapshot of the same week."""
    generator = get_service(SnapshotGenerator)
    rows = [
        {"child_id": child_id, "week_of": facts.week_of}
        | asdict(generator.generate_snapshot(facts))
        for child_id, facts in facts_by_child_id.items()
    ]
    statement = insert(Snapshot).on_conflict_do_nothing().execution_options(render_nulls=True)
    db.session.execute(statement, rows)


def list_snapshots(child: Child) -> list[Snapshot]:
    """Return every snapshot, newest first. Retention keeps the list under 54 rows."""
    statement = select(Snapshot).filter_by(child_id=child.id).order_by(Snapshot.week_of.desc())
    return list(db.session.scalars(statement))


def list_snapshot_overviews(family: Family) -> list[SnapshotOverview]:
    """Return each child's latest snapshot with the mood of the weeks that lead up to it."""
    recent_snapshots = (
        select(Snapshot.id)
        .where(Snapshot.child_id == Child.id)
        .order_by(Snapshot.week_of.desc())
        .limit(TREND_WEEK_COUNT)
        .correlate(Child)
        .lateral()
    )
    statement = (
        select(Snapshot)
        .select_from(Child)
        .join(recent_snapshots, Child.family_id == family.id)
        .join(Snapshot, Snapshot.id == recent_snapshots.c.id)
        .order_by(Child.birth_year, Child.name, Child.id, Snapshot.week_of.desc())
    )
    snapshots_by_child_id: dict[uuid.UUID, list[Snapshot]] = {}
    for snapshot in db.session.scalars(statement):
        snapshots_by_child_id.setdefault(snapshot.child_id, []).append(snapshot)
    return [_create_overview(snapshots) for snapshots in snapshots_by_child_id.values()]


def _create_overview(snapshots: list[Snapshot]) -> SnapshotOverview:
    latest_snapshot = snapshots[0]
    moods = {snapshot.week_of: snapshot.mood for snapshot in snapshots}
    weeks = [latest_snapshot.week_of - WEEK * offset for offset in range(TREND_WEEK_COUNT)]
    return SnapshotOverview(
        snapshot=SnapshotResponse.model_validate(latest_snapshot),
        mood_trend=[moods.get(week_of) for week_of in reversed(weeks)],
    )


@register_periodic_job(timedelta(hours=1))
def delete_expired_snapshots() -> None:
    cutoff_date = (get_current_time() - SNAPSHOT_RETENTION).date()
    db.session.execute(delete(Snapshot).where(Snapshot.week_of < cutoff_date))
