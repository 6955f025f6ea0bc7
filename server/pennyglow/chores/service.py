"""Creating and editing chores. Every write in this package holds the family's lock."""

import uuid
from collections.abc import Sequence

from sqlalchemy import delete, func, select

from pennyglow.api.errors import InvalidFieldError, NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.chores.errors import ChoreArchivedError, ChoreLimitError
from pennyglow.chores.models import (
    Chore,
    ChoreAssignment,
    Completion,
    CompletionState,
    Recurrence,
    Sharing,
)
from pennyglow.chores.schedule import CYCLE_LENGTHS, find_next_due_date, list_due_child_ids
from pennyglow.chores.schemas import ChoreDetails, ChoreRequest, ChoreResponse, NewChoreRequest
from pennyglow.database import db
from pennyglow.families.listeners import register_child_deletion_listener
from pennyglow.families.models import Family
from pennyglow.families.service import lock_family
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_family_days

MAX_CHORE_COUNT = 200


def list_active_chores(family_id: uuid.UUID) -> Sequence[Chore]:
    statement = select(Chore).where(Chore.family_id == family_id, Chore.is_active)
    return db.session.scalars(statement.order_by(Chore.created_at, Chore.id)).all()


def get_chore(family: Family, chore_id: uuid.UUID) -> Chore:
    chore = db.session.get(Chore, chore_id, populate_existing=True)
    if chore is None or chore.family_id != family.id:
        raise NotFoundError(f"chore {chore_id} does not exist")
    return chore


def build_chore_response(family: Family, chore: Chore) -> ChoreResponse:
    next_due_date = find_next_due_date(chore, family.today)
    return ChoreResponse(
        **ChoreDetails.model_validate(chore).model_dump(),
        next_due_date=next_due_date,
        next_child_ids=list_due_child_ids(chore, next_due_date),
    )


def create_chore(family: Family, request: NewChoreRequest) -> Chore:
    if chore := find_replayed_record(Chore, request.id, lambda row: row.family_id == family.id):
        return chore
    _begin_schedule_change(family)
    count_query = select(func.count()).where(Chore.family_id == family.id, Chore.is_active)
    if db.session.execute(count_query).scalar_one() >= MAX_CHORE_COUNT:
        raise ChoreLimitError(
            f"family already has {MAX_CHORE_COUNT} chores", details={"limit": MAX_CHORE_COUNT}
        )
    chore = Chore(id=request.id, family_id=family.id, start_date=family.today)
    _save_chore(family, chore, request)
    return chore


def update_chore(family: Family, chore_id: uuid.UUID, request: ChoreRequest) -> Chore:
    _begin_schedule_change(family)
    chore = get_chore(family, chore_id)
    if chore.archived_on:
        raise ChoreArchivedError(f"chore {chore.id} is archived")
    if request.recurrence is not chore.recurrence:
        # Completions of the earlier schedule must not end a chore that is now once-only.
        chore.start_date = family.today
    _save_chore(family, chore, request)
    refresh_active_flag(chore)
    return chore


def archive_chore(family: Family, chore_id: uuid.UUID) -> None:
    _begin_schedule_change(family)
    chore = get_chore(family, chore_id)
    chore.archived_on = chore.archived_on or family.today
    chore.is_active = False


def refresh_active_flag(chore: Chore) -> None:
    """A once-only chore is inactive while it is approved for everyone who has to do it."""
    is_finished = False
    if chore.recurrence is Recurrence.ONCE:
        statement = select(Completion.child_id).where(
            Completion.chore_id == chore.id,
            Completion.date >= chore.start_date,
            Completion.state == CompletionState.APPROVED,
        )
        approved_child_ids = set(db.session.scalars(statement))
        is_finished = bool(approved_child_ids) and (
            chore.sharing is not Sharing.EVERYONE or approved_child_ids >= set(chore.child_ids)
        )
    chore.is_active = chore.archived_on is None and not is_finished


@register_child_deletion_listener
def refresh_active_flags(family: Family) -> None:
    """End each once-only chore that only the deleted child had yet to do."""
    for chore in list_active_chores(family.id):
        db.session.refresh(chore)
        refresh_active_flag(chore)


def _begin_schedule_change(family: Family) -> None:
    """Lock the family and store its past streak days, which the change must not alter."""
    lock_family(family)
    close_family_days(family)
    publish_change(family.id, "chores", "streaks")


def _save_chore(family: Family, chore: Chore, request: ChoreRequest) -> None:
    child_ids = list(dict.fromkeys(request.child_ids))
    if unknown_ids := set(child_ids) - {child.id for child in family.children}:
        raise NotFoundError(f"child {unknown_ids.pop()} does not exist")
    if request.recurrence in CYCLE_LENGTHS and not request.weekdays:
        raise InvalidFieldError("weekdays", f"must not be empty for {request.recurrence}")

    for name, value in request.model_dump(exclude={"id", "child_ids"}).items():
        setattr(chore, name, value)
    chore.weekdays = sorted(set(request.weekdays))
    chore.cycle_start_date = request.cycle_start_date or family.today
    db.session.add(chore)
    db.session.flush()
    db.session.execute(delete(ChoreAssignment).where(ChoreAssignment.chore_id == chore.id))
    db.session.add_all(
        ChoreAssignment(chore_id=chore.id, child_id=child_id, position=position)
        for position, child_id in enumerate(child_ids)
    )
    db.session.flush()
    db.session.refresh(chore)
