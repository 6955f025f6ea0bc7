"""A parent's decisions on completions, and their undoing."""

import uuid

from sqlalchemy import select

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import NotFoundError
from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration, delete_unseen_celebration
from pennyglow.chores.errors import CompletionPaidError, RejectionFinalError
from pennyglow.chores.models import Completion, CompletionState
from pennyglow.chores.service import refresh_active_flag
from pennyglow.chores.streak_facts import report_completion_change
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.decisions import create_already_decided_error, publish_decision
from pennyglow.families.models import Child, Family
from pennyglow.families.service import add_tokens, lock_child, lock_family
from pennyglow.media.service import approve_photo, delete_photo, reopen_photo


def lock_completion(family: Family, completion_id: uuid.UUID) -> Completion:
    """Take the family's lock and the child's, which Payday holds, and load the completion."""
    lock_family(family)
    child_id = db.session.scalar(
        select(Completion.child_id).filter_by(id=completion_id, family_id=family.id)
    )
    if child_id is None:
        raise NotFoundError(f"completion {completion_id} does not exist")
    lock_child(child_id)
    return db.session.get_one(Completion, completion_id, populate_existing=True)


def decide_completion(
    family: Family, parent: Parent, completion_id: uuid.UUID, state: CompletionState, note: str
) -> Completion:
    """The first decision stands. Only its own parent may repeat it, which changes nothing."""
    completion = lock_completion(family, completion_id)
    if completion.state is CompletionState.PENDING:
        apply_decision = apply_approval if state is CompletionState.APPROVED else _apply_rejection
        apply_decision(parent, completion, note or None)
    elif (completion.state, completion.decided_by) != (state, parent.id):
        raise create_already_decided_error(completion.id, completion.state, completion.decided_by)
    return completion


def approve_completions(family: Family, parent: Parent, completion_ids: list[uuid.UUID]) -> int:
    """Approve those that are pending and have no photo, and return how many that was."""
    lock_family(family)
    statement = select(Completion).where(
        Completion.family_id == family.id, Completion.id.in_(completion_ids)
    )
    completions = db.session.scalars(statement.order_by(Completion.date)).all()
    if not completions:
        raise NotFoundError("no completion in completionIds exists")
    approvable = [c for c in completions if c.state is CompletionState.PENDING and not c.had_photo]
    for completion in approvable:
        apply_approval(parent, completion)
    return len(approvable)


def apply_approval(parent: Parent, completion: Completion, note: str | None = None) -> None:
    """Approve a pending completion. The caller holds the family's lock."""
    child = add_tokens(completion.child_id, completion.tokens)
    if completion.photo:
        approve_photo(completion.photo)
    create_celebration(
        child,
        CelebrationKind.APPROVAL,
        source_id=completion.id,
        title=completion.title,
        note=note,
        token_count=completion.tokens,
    )
    _record_decision(parent, child, completion, CompletionState.APPROVED, note)


def undo_decision(family: Family, completion_id: uuid.UUID) -> None:
    """Make a completion pending again, or delete it if a parent had marked it done."""
    completion = lock_completion(family, completion_id)
    if completion.state is CompletionState.PENDING:
        return
    if completion.is_paid:
        raise CompletionPaidError(f"completion {completion.id} is paid")
    if not completion.can_undo:
        raise RejectionFinalError(f"completion {completion.id} had a photo or was done again")

    child = db.session.get_one(Child, completion.child_id)
    chore = completion.chore
    if completion.state is CompletionState.APPROVED:
        add_tokens(child.id, -completion.tokens)
        delete_unseen_celebration(child, completion.id)
    if completion.photo:
        reopen_photo(completion.photo)
    completion.state = CompletionState.PENDING
    completion.note = completion.decided_by = completion.decided_at = None
    if completion.is_marked_by_parent:
        db.session.delete(completion)
    refresh_active_flag(chore)
    report_completion_change(child, completion.date)


def _apply_rejection(parent: Parent, completion: Completion, note: str | None) -> None:
    if photo := completion.photo:
        completion.photo = None
        delete_photo(photo)
    child = db.session.get_one(Child, completion.child_id)
    _record_decision(parent, child, completion, CompletionState.REJECTED, note)


def _record_decision(
    parent: Parent, child: Child, completion: Completion, state: CompletionState, note: str | None
) -> None:
    completion.state, completion.note = state, note
    completion.decided_by, completion.decided_at = parent.id, get_current_time()
    refresh_active_flag(completion.chore)
    report_completion_change(child, completion.date)
    publish_decision(child, "chore", completion.id, state)
