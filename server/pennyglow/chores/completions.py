"""Submitting and withdrawing completions."""

import uuid
from datetime import date, timedelta

from sqlalchemy import and_, bindparam, case, func, select

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.chores.agenda import MARK_DONE_DAY_COUNT
from pennyglow.chores.decisions import apply_approval, lock_completion
from pennyglow.chores.errors import (
    ChoreArchivedError,
    ChoreNotScheduledError,
    ChoreTakenError,
    CompletionDecidedError,
    PhotoRequiredError,
    RetryExpiredError,
)
from pennyglow.chores.models import Chore, Completion, CompletionState, Recurrence
from pennyglow.chores.occurrences import (
    filter_competing_completions,
    find_latest_attempt,
    find_standing_completion,
    get_retry_deadline,
)
from pennyglow.chores.schedule import list_due_child_ids
from pennyglow.chores.schemas import CompletionRequest, MarkDoneRequest
from pennyglow.chores.streak_facts import report_completion_change
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.activity_dates import DateTooOldError, validate_activity_date
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child, lock_family
from pennyglow.media.models import PhotoContext
from pennyglow.media.service import attach_photo, delete_photo

# Every attempt at a once-only chore concerns its one occurrence, whatever the attempt's date.
IS_ONCE = Chore.recurrence == Recurrence.ONCE
IS_ATTEMPT = Completion.date.between(
    case((IS_ONCE, func.least(Chore.start_date, bindparam("day"))), else_=bindparam("day")),
    case((IS_ONCE, date.max), else_=bindparam("day")),
)
ATTEMPT_QUERY = (
    select(Chore, Completion)
    .outerjoin(Completion, and_(Completion.chore_id == Chore.id, IS_ATTEMPT))
    .where(Chore.id == bindparam("chore_id"), Chore.family_id == bindparam("family_id"))
    .execution_options(populate_existing=True)
)


def submit_completion(child: Child, request: CompletionRequest) -> Completion:
    """Store a pending completion. If the child already has one for that date, return it."""
    if completion := find_replayed_record(Completion, request.id, lambda c: c.child_id == child.id):
        return completion
    chore, attempts = _lock_occurrence(child, request)
    if completion := _find_own_completion(child, attempts):
        return completion

    rejection = find_latest_attempt([a for a in attempts if a.date == request.date], child.id)
    if rejection:
        _validate_retry(chore, rejection)
    else:
        _validate_date(chore, child, request.date)
    if chore.is_photo_required and request.photo_id is None:
        raise PhotoRequiredError(f"chore {chore.id} requires photoId")

    completion = _create_completion(chore, child, request, attempts)
    if request.photo_id:
        completion.photo = attach_photo(child, request.photo_id, PhotoContext.CHORE)
        completion.had_photo = True
    report_completion_change(child, completion.date)
    return completion


def mark_chore_done(parent: Parent, child: Child, request: MarkDoneRequest) -> Completion:
    """Record an approved completion, or approve the child's pending one unless it has a photo."""
    if completion := find_replayed_record(Completion, request.id, lambda c: c.child_id == child.id):
        return completion
    chore, attempts = _lock_occurrence(child, request)
    completion = _find_own_completion(child, attempts)
    if completion is None:
        if request.date < child.family.today - timedelta(MARK_DONE_DAY_COUNT):
            raise DateTooOldError(f"date {request.date} is over {MARK_DONE_DAY_COUNT} days old")
        _validate_date(chore, child, request.date)
        completion = _create_completion(chore, child, request, attempts)
        completion.is_marked_by_parent = True
    if completion.state is CompletionState.PENDING and not completion.had_photo:
        apply_approval(parent, completion)
    return completion


def withdraw_completion(child: Child, completion_id: uuid.UUID) -> None:
    completion = lock_completion(child.family, completion_id)
    if completion.child_id != child.id:
        raise NotFoundError(f"completion {completion_id} does not exist")
    if completion.state is not CompletionState.PENDING:
        raise CompletionDecidedError(f"completion {completion_id} is {completion.state}")
    if completion.photo:
        delete_photo(completion.photo)
    db.session.delete(completion)
    report_completion_change(child, completion.date)


def _lock_occurrence(child: Child, request: MarkDoneRequest) -> tuple[Chore, list[Completion]]:
    """Return the chore and every attempt at the requested occurrence, under the family's lock."""
    lock_family(child.family)
    lock_child(child.id)
    parameters = {"family_id": child.family_id, "chore_id": request.chore_id, "day": request.date}
    rows = db.session.execute(ATTEMPT_QUERY, parameters).all()
    if not rows:
        raise NotFoundError(f"chore {request.chore_id} does not exist")
    chore = rows[0][0]
    completions = [completion for _, completion in rows if completion]
    return chore, filter_competing_completions(chore, completions, child.id, request.date)


def _find_own_completion(child: Child, attempts: list[Completion]) -> Completion | None:
    """Return the child's pending or approved attempt. Raise if a sibling's excludes the child."""
    completion = find_standing_completion(attempts, child.id)
    if completion and completion.child_id != child.id:
        raise ChoreTakenError(
            f"chore {completion.chore_id} is already done by child {completion.child_id}",
            details={"name": db.session.get_one(Child, completion.child_id).name},
        )
    return completion


def _validate_retry(chore: Chore, rejection: Completion) -> None:
    if chore.archived_on:
        raise ChoreArchivedError(f"chore {chore.id} is archived")
    deadline = get_retry_deadline(rejection)
    if deadline and deadline < get_current_time():
        raise RetryExpiredError(f"the retry window ended at {deadline.isoformat()}")


def _validate_date(chore: Chore, child: Child, day: date) -> None:
    validate_activity_date(child.family, day)
    if chore.archived_on and day >= chore.archived_on:
        raise ChoreArchivedError(f"chore {chore.id} is archived since {chore.archived_on}")
    if child.id not in list_due_child_ids(chore, day):
        raise ChoreNotScheduledError(f"chore {chore.id} is not due for child {child.id} on {day}")


def _create_completion(
    chore: Chore, child: Child, request: MarkDoneRequest, rejections: list[Completion]
) -> Completion:
    for rejection in rejections:
        rejection.is_superseded = True
    completion = Completion(
        id=request.id,
        family_id=child.family_id,
        child_id=child.id,
        chore=chore,
        date=request.date,
        title=chore.title,
        tokens=chore.tokens,
    )
    db.session.add(completion)
    db.session.flush()
    return completion
