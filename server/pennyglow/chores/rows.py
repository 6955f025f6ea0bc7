"""A family's chores and recent completions as tuples, which load faster than ORM objects."""

import datetime as dt
import uuid
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import Select, bindparam, or_, select, union, union_all

from pennyglow.chores.models import (
    Chore,
    ChoreIcon,
    Completion,
    CompletionState,
    Recurrence,
    Sharing,
    TimeOfDay,
)
from pennyglow.clock import get_current_time
from pennyglow.database import fetch_rows


class ChoreRow(NamedTuple):
    """Each field is the attribute of Chore with that name. child_ids, a subquery, is last."""

    id: uuid.UUID
    title: str
    icon: ChoreIcon
    tokens: int
    recurrence: Recurrence
    weekdays: list[int]
    day_of_month: int
    cycle_start_date: dt.date
    start_date: dt.date
    sharing: Sharing
    time_of_day: TimeOfDay
    is_photo_required: bool
    is_active: bool
    archived_on: dt.date | None
    child_ids: list[uuid.UUID]


class CompletionRow(NamedTuple):
    """Each field is the attribute of Completion with that name."""

    id: uuid.UUID
    child_id: uuid.UUID
    date: dt.date
    title: str
    tokens: int
    photo_id: uuid.UUID | None
    state: CompletionState
    note: str | None
    decided_at: dt.datetime | None
    created_at: dt.datetime


AnyChore = Chore | ChoreRow
ChoreWithCompletions = tuple[ChoreRow, list[CompletionRow]]


def fetch_chore_rows(
    family_id: uuid.UUID, first_date: dt.date, max_decision_age: dt.timedelta
) -> list[ChoreWithCompletions]:
    """Return active chores and those with a pending or recent completion, in one statement.

    An approved completion dated before first_date is included only if it could end a once-only
    chore or supersede a rejection.
    """
    rows = fetch_rows(
        _build_query(),
        family_id=family_id,
        first_date=first_date,
        decided_after=get_current_time() - max_decision_age,
    )
    chore_field_count = len(ChoreRow._fields)
    chores: list[ChoreWithCompletions] = []
    for row in rows:
        if not chores or chores[-1][0].id != row[0]:
            chores.append((ChoreRow._make(row[:chore_field_count]), []))
        if row[chore_field_count] is not None:
            chores[-1][1].append(CompletionRow._make(row[chore_field_count:]))
    return chores


@cache
def _build_query() -> Select[*tuple[Any, ...]]:
    # Each execution hashes the statement, and a table's column hashes faster than an attribute.
    chore, completion = Chore.__table__.c, Completion.__table__.c
    all_completions = select(completion.chore_id, *completion[CompletionRow._fields])
    family_completions = all_completions.where(completion.family_id == bindparam("family_id"))
    recent = union_all(
        family_completions.where(completion.decided_at.is_(None)),
        family_completions.where(completion.decided_at > bindparam("decided_after")),
    ).cte("recent")
    rejected_chore_ids = select(recent.c.chore_id).where(recent.c.state == CompletionState.REJECTED)
    is_active = (chore.family_id == bindparam("family_id")) & chore.is_active
    relevant = union(
        select(recent).where(
            or_(
                recent.c.state != CompletionState.APPROVED,
                recent.c.date >= bindparam("first_date"),
                recent.c.chore_id.in_(rejected_chore_ids.correlate(None)),
            )
        ),
        all_completions.join(Chore.__table__, chore.id == completion.chore_id).where(
            is_active,
            chore.recurrence == Recurrence.ONCE,
            completion.date >= chore.start_date,
            completion.state == CompletionState.APPROVED,
        ),
    ).cte("relevant")
    chore_ids = union(select(chore.id).where(is_active), select(relevant.c.chore_id))
    chore_columns = [*chore[ChoreRow._fields[:-1]], Chore.child_ids]
    return (
        select(*chore_columns, *relevant.c[CompletionRow._fields])
        .outerjoin(relevant, relevant.c.chore_id == chore.id)
        .where(chore.id.in_(chore_ids))
        .order_by(chore.created_at, chore.id)
    )
