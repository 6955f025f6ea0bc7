"""Read-only views of a child's bank."""

from sqlalchemy import or_, select

from pennyglow.api.pagination import fetch_page
from pennyglow.bank.goal_progress import calculate_goal_progress, estimate_payday_count
from pennyglow.bank.models import GoalKind, Transaction, TransactionType
from pennyglow.bank.schemas import (
    BankPage,
    BankSummary,
    GoalResponse,
    SavingsPoint,
    TransactionResponse,
)
from pennyglow.bank.service import list_active_goals
from pennyglow.bank.weekly_totals import WeeklyTotals, list_weekly_totals
from pennyglow.families.models import Child

HISTORY_WEEK_COUNT = 12


def get_bank_page(child: Child, cursor: str | None) -> BankPage:
    """Return one page of history, in which a transfer appears once, as its credit."""
    statement = select(Transaction).where(
        Transaction.child_id == child.id,
        or_(Transaction.type != TransactionType.TRANSFER, Transaction.amount > 0),
    )
    records, next_cursor = fetch_page(statement, Transaction.created_at, Transaction.id, cursor)
    return BankPage(
        summary=None if cursor else _get_summary(child),
        items=[TransactionResponse.model_validate(record) for record in records],
        next_cursor=next_cursor,
    )


def list_goal_responses(child: Child, kind: GoalKind) -> list[GoalResponse]:
    """Return the active goals of kind. Goals of every kind share one order."""
    goals = _build_goal_responses(child, list_weekly_totals(child, HISTORY_WEEK_COUNT))
    return [goal for goal in goals if goal.kind is kind]


def _get_summary(child: Child) -> BankSummary:
    weeks = list_weekly_totals(child, HISTORY_WEEK_COUNT)
    return BankSummary(
        everyday=child.everyday,
        savings=child.savings,
        lifetime_earned=child.lifetime_earned,
        goals=_build_goal_responses(child, weeks),
        savings_history=[
            SavingsPoint(
                week_start=week.week_start,
                balance=child.savings - sum(later.savings_change for later in weeks[index + 1 :]),
            )
            for index, week in enumerate(weeks)
        ],
    )


def _build_goal_responses(child: Child, weeks: list[WeeklyTotals]) -> list[GoalResponse]:
    saved_per_payday = _calculate_saved_per_payday(weeks)
    goals = list_active_goals(child)
    progress_list = calculate_goal_progress(child.savings, [goal.target for goal in goals])
    return [
        GoalResponse(
            id=goal.id,
            name=goal.name,
            icon=goal.icon,
            kind=goal.kind,
            target=goal.target,
            saved=progress.saved,
            remaining_payday_count=estimate_payday_count(progress.shortfall, saved_per_payday),
        )
        for goal, progress in zip(goals, progress_list, strict=True)
    ]


def _calculate_saved_per_payday(weeks: list[WeeklyTotals]) -> int:
    """Average the weeks that have a Payday or a transfer. Without any Payday, return 0."""
    if not any(week.payday_amount for week in weeks):
        return 0
    amounts = [week.regularly_saved for week in weeks if week.payday_amount or week.regularly_saved]
    return sum(amounts) // len(amounts)
