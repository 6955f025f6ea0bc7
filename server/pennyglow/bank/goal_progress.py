"""Pure rules for how a Savings balance fills an ordered list of goals."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate


@dataclass(frozen=True)
class GoalProgress:
    saved: int
    shortfall: int
    """Amount that Savings still needs, including the targets of earlier goals."""


def calculate_goal_progress(savings: int, targets: Sequence[int]) -> list[GoalProgress]:
    shortfalls = [max(total - savings, 0) for total in accumulate(targets)]
    return [
        GoalProgress(saved=max(target - shortfall, 0), shortfall=shortfall)
        for target, shortfall in zip(targets, shortfalls, strict=True)
    ]


def estimate_payday_count(shortfall: int, saved_per_payday: int) -> int | None:
    """Return the Paydays needed to cover shortfall, or None if saved_per_payday is not positive."""
    return -(-shortfall // saved_per_payday) if saved_per_payday > 0 else None
