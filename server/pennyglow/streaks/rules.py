"""The streak rules as pure functions. A streak is a fold over the days' facts in date order."""

import enum
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

MILESTONES = (3, 7, 14, 30, 100, 365)
INITIAL_SHIELD_COUNT = 1
MAX_SHIELD_COUNT = 3
DAYS_PER_SHIELD = 7


class DayStatus(enum.StrEnum):
    OPEN = "open"  # Has not ended, and has no activity yet.
    ACTIVE = "active"
    PENDING = "pending"
    EXEMPT = "exempt"
    SHIELDED = "shielded"  # Missed, and a shield was used.
    MISSED = "missed"


@dataclass(frozen=True)
class DayFacts:
    is_active: bool = False
    is_pending: bool = False
    is_exempt: bool = False
    is_closed: bool = True


@dataclass(frozen=True)
class StreakState:
    """A day's status, and the child's streak at the end of that day."""

    status: DayStatus = DayStatus.OPEN
    length: int = 0
    best_length: int = 0
    shield_count: int = INITIAL_SHIELD_COUNT


def apply_day(state: StreakState, facts: DayFacts) -> StreakState:
    """Return the state after a day with facts, given the state after the previous day."""
    if facts.is_active:
        length = state.length + 1
        earned_shield_count = int(length % DAYS_PER_SHIELD == 0)
        return StreakState(
            status=DayStatus.ACTIVE,
            length=length,
            best_length=max(state.best_length, length),
            shield_count=min(state.shield_count + earned_shield_count, MAX_SHIELD_COUNT),
        )
    if facts.is_pending:
        return replace(state, status=DayStatus.PENDING)
    if facts.is_exempt:
        return replace(state, status=DayStatus.EXEMPT)
    if not facts.is_closed:
        return replace(state, status=DayStatus.OPEN)
    if state.length > 0 and state.shield_count > 0:
        return replace(state, status=DayStatus.SHIELDED, shield_count=state.shield_count - 1)
    return replace(state, status=DayStatus.MISSED, length=0)


def iterate_states(initial_state: StreakState, days: Iterable[DayFacts]) -> Iterator[StreakState]:
    """Yield the state after each of days, which are consecutive and in date order."""
    state = initial_state
    for facts in days:
        state = apply_day(state, facts)
        yield state


def apply_family_day(length: int, child_states: Sequence[StreakState]) -> int:
    """Return the Family Streak after a day. A child counts from their first active day."""
    statuses = {state.status for state in child_states if state.best_length > 0}
    if DayStatus.MISSED in statuses:
        return 0
    if DayStatus.ACTIVE in statuses and DayStatus.PENDING not in statuses:
        return length + 1
    return length


def list_milestones_between(lower_length: int, upper_length: int) -> list[int]:
    """Return the milestones above lower_length, up to and including upper_length."""
    return [milestone for milestone in MILESTONES if lower_length < milestone <= upper_length]


def get_next_milestone(length: int) -> int | None:
    return next((milestone for milestone in MILESTONES if milestone > length), None)


def count_days_until_shield(state: StreakState) -> int | None:
    """Return how many more active days earn a shield, or None at MAX_SHIELD_COUNT."""
    if state.shield_count == MAX_SHIELD_COUNT:
        return None
    return DAYS_PER_SHIELD - state.length % DAYS_PER_SHIELD
