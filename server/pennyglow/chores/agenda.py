"""What each child has to do. Every read here is one statement, bounded by recent decisions."""

import uuid
from datetime import date, timedelta

from pennyglow.chores.models import Recurrence
from pennyglow.chores.occurrences import RETRY_WINDOW, build_occurrence, build_open_occurrence
from pennyglow.chores.rows import ChoreRow, CompletionRow, fetch_chore_rows
from pennyglow.chores.schedule import list_due_child_ids, list_due_dates
from pennyglow.chores.schemas import (
    ChoreAgenda,
    ChoreOccurrence,
    ChoreProgress,
    OccurrenceState,
    UpcomingChore,
)
from pennyglow.families.models import Child, Family

UPCOMING_DAY_COUNT = 14
UPCOMING_OFFSETS = [timedelta(index + 1) for index in range(UPCOMING_DAY_COUNT)]
MARK_DONE_DAY_COUNT = 7
DONE_STATES = (OccurrenceState.PENDING, OccurrenceState.APPROVED)
UNSETTLED_STATES = (OccurrenceState.PENDING, OccurrenceState.REJECTED)
UNDONE_STATES = (OccurrenceState.OPEN, OccurrenceState.REJECTED)


def build_chore_agenda(child: Child) -> ChoreAgenda:
    today = child.family.today
    upcoming_days = [today + offset for offset in UPCOMING_OFFSETS]
    listed_occurrences, upcoming_chores = [], []
    for chore, completions in fetch_chore_rows(child.family_id, today, RETRY_WINDOW):
        occurrences = _list_occurrences(chore, completions, child.id, today)
        listed_occurrences += [
            occurrence
            for occurrence in occurrences
            if occurrence.date >= today or occurrence.state in UNSETTLED_STATES
        ]
        dates = list_due_dates(chore, child.id, upcoming_days) if chore.is_active else []
        is_finished = chore.recurrence is Recurrence.ONCE and not any(
            occurrence.state in UNDONE_STATES for occurrence in occurrences
        )
        if dates and not is_finished:
            upcoming_chores.append(UpcomingChore(chore=chore, dates=dates))
    return ChoreAgenda(occurrences=listed_occurrences, upcoming=upcoming_chores)


def count_chore_progress(family: Family) -> dict[uuid.UUID, ChoreProgress]:
    """Count today's chores of each child. A pending one is done; a sibling's is not counted."""
    today = family.today
    chores = fetch_chore_rows(family.id, today, RETRY_WINDOW)
    progress_by_child_id = {}
    for child in family.children:
        states = [
            occurrence.state
            for chore, completions in chores
            for occurrence in _list_occurrences(chore, completions, child.id, today)
            if occurrence.date == today and occurrence.state is not OccurrenceState.TAKEN
        ]
        progress_by_child_id[child.id] = ChoreProgress(
            done_count=sum(state in DONE_STATES for state in states), total_count=len(states)
        )
    return progress_by_child_id


def list_markable_occurrences(child: Child) -> list[ChoreOccurrence]:
    """List the occurrences of the days on which a parent can mark a chore done."""
    today = child.family.today
    days = [today - timedelta(offset) for offset in range(MARK_DONE_DAY_COUNT + 1)]
    chores = fetch_chore_rows(child.family_id, days[-1], timedelta(MARK_DONE_DAY_COUNT + 2))
    occurrences = []
    for chore, completions in chores:
        for day in days:
            is_assigned = _is_assigned(chore, child.id, day)
            occurrence = build_occurrence(chore, completions, child.id, day)
            if occurrence.date == day and (is_assigned or occurrence.state in DONE_STATES):
                occurrences.append(occurrence)
            elif is_assigned and occurrence.state is OccurrenceState.REJECTED:
                occurrences.append(build_open_occurrence(chore, day))
    return occurrences


def _is_assigned(chore: ChoreRow, child_id: uuid.UUID, day: date) -> bool:
    return chore.is_active and child_id in list_due_child_ids(chore, day)


def _list_occurrences(
    chore: ChoreRow, completions: list[CompletionRow], child_id: uuid.UUID, today: date
) -> list[ChoreOccurrence]:
    """List today's occurrence and those of the child's own completions, one for each date."""
    days = {completion.date for completion in completions if completion.child_id == child_id}
    if _is_assigned(chore, child_id, today):
        days.add(today)
    occurrences = (build_occurrence(chore, completions, child_id, day) for day in sorted(days))
    return list({occurrence.date: occurrence for occurrence in occurrences}.values())
