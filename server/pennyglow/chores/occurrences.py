"""The state of a chore on a date for a child, as a pure function of its completions."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import TypeVar

from pennyglow.chores.models import Completion, CompletionState, Recurrence, Sharing
from pennyglow.chores.rows import AnyChore, ChoreRow, CompletionRow
from pennyglow.chores.schemas import ChoreOccurrence, OccurrenceState

RETRY_WINDOW = timedelta(hours=48)

Attempt = TypeVar("Attempt", Completion, CompletionRow)


def filter_competing_completions(
    chore: AnyChore, completions: Sequence[Attempt], child_id: uuid.UUID, day: date
) -> list[Attempt]:
    """Return the attempts at the occurrence that child_id would complete on day."""
    is_once = chore.recurrence is Recurrence.ONCE
    return [
        completion
        for completion in completions
        if (completion.date == day or (is_once and completion.date >= chore.start_date))
        and (completion.child_id == child_id or chore.sharing is not Sharing.EVERYONE)
    ]


def find_standing_completion(attempts: Sequence[Attempt], child_id: uuid.UUID) -> Attempt | None:
    """Return the attempt that is pending or approved, preferring that of child_id."""
    standing = [attempt for attempt in attempts if attempt.state is not CompletionState.REJECTED]
    return max(standing, key=lambda attempt: attempt.child_id == child_id, default=None)


def find_latest_attempt(attempts: Sequence[Attempt], child_id: uuid.UUID) -> Attempt | None:
    own_attempts = [attempt for attempt in attempts if attempt.child_id == child_id]
    return max(own_attempts, key=lambda attempt: attempt.created_at, default=None)


def get_retry_deadline(completion: Completion | CompletionRow) -> datetime | None:
    if completion.state is CompletionState.REJECTED and completion.decided_at:
        return completion.decided_at + RETRY_WINDOW
    return None


def build_occurrence(
    chore: ChoreRow, completions: Sequence[CompletionRow], child_id: uuid.UUID, day: date
) -> ChoreOccurrence:
    """A once-only chore has one occurrence, which takes the date of its completion."""
    attempts = filter_competing_completions(chore, completions, child_id, day)
    completion = find_standing_completion(attempts, child_id) or find_latest_attempt(
        attempts, child_id
    )
    if completion is None:
        return build_open_occurrence(chore, day)
    if completion.child_id != child_id:
        occurrence = build_open_occurrence(chore, completion.date)
        occurrence.state = OccurrenceState.TAKEN
        occurrence.taken_by_child_id = completion.child_id
        return occurrence
    if completion.state is not CompletionState.REJECTED:
        chore = chore._replace(title=completion.title, tokens=completion.tokens)
    return ChoreOccurrence(
        chore=chore,
        date=completion.date,
        state=OccurrenceState(completion.state),
        completion_id=completion.id,
        photo_id=completion.photo_id,
        note=completion.note,
        retry_until=None if chore.archived_on else get_retry_deadline(completion),
        taken_by_child_id=None,
    )


def build_open_occurrence(chore: ChoreRow, day: date) -> ChoreOccurrence:
    return ChoreOccurrence(
        chore=chore,
        date=day,
        state=OccurrenceState.OPEN,
        completion_id=None,
        photo_id=None,
        note=None,
        retry_until=None,
        taken_by_child_id=None,
    )
