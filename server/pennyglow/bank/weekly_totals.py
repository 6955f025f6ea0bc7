"""Ledger totals for a fixed number of recent weeks, so the cost is independent of history."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import array

from pennyglow.bank.models import EARNING_TYPES, PAYDAY_TYPES, Account, Transaction, TransactionType
from pennyglow.database import db
from pennyglow.families.models import Child

REGULAR_TYPES = (*PAYDAY_TYPES, TransactionType.TRANSFER)


@dataclass(frozen=True)
class WeeklyTotals:
    week_start: date
    earned: int = 0
    spent: int = 0
    saved: int = 0
    """Net change of Savings, excluding spends."""
    regularly_saved: int = 0
    """Net change of Savings through Paydays and transfers."""
    savings_change: int = 0
    payday_amount: int = 0


def list_weekly_totals(child: Child, week_count: int) -> list[WeeklyTotals]:
    """Return week_count weeks, Monday to Sunday in the family's zone, ending with this week."""
    family = child.family
    monday = family.today - timedelta(days=family.today.weekday())
    week_starts = [monday - timedelta(weeks=offset) for offset in reversed(range(week_count))]
    boundaries = [datetime.combine(day, time(), family.zone) for day in week_starts]
    is_savings = Transaction.account == Account.SAVINGS
    is_spend = Transaction.type == TransactionType.SPEND
    rows = db.session.execute(
        select(
            func.width_bucket(Transaction.created_at, array(boundaries)).label("week_number"),
            _sum_amounts(Transaction.type.in_(EARNING_TYPES)),
            -_sum_amounts(is_spend),
            _sum_amounts(is_savings & ~is_spend),
            _sum_amounts(is_savings & Transaction.type.in_(REGULAR_TYPES)),
            _sum_amounts(is_savings),
            _sum_amounts(Transaction.type.in_(PAYDAY_TYPES)),
        )
        .where(Transaction.child_id == child.id, Transaction.created_at >= boundaries[0])
        .group_by("week_number")
    )
    sums_by_week = {week_number: [int(value) for value in sums] for week_number, *sums in rows}
    return [
        WeeklyTotals(week_start, *sums_by_week.get(week_number, []))
        for week_number, week_start in enumerate(week_starts, start=1)
    ]


def _sum_amounts(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Transaction.amount).filter(condition), 0)
