"""The ledger. Every change to a balance goes through record_transaction."""

import uuid

from sqlalchemy import select

from pennyglow.api.errors import ApiError
from pennyglow.bank.goal_progress import calculate_goal_progress
from pennyglow.bank.models import (
    EARNING_TYPES,
    Account,
    Goal,
    HandOverMethod,
    Transaction,
    TransactionType,
)
from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child, lock_currency
from pennyglow.realtime.events import publish_change


class InsufficientBalanceError(ApiError):
    code = "insufficient_balance"


def record_transaction(
    child: Child,
    transaction_type: TransactionType,
    account: Account,
    amount: int,
    *,
    note: str | None = None,
    method: HandOverMethod | None = None,
    transaction_id: uuid.UUID | None = None,
) -> Transaction:
    """Append a transaction of a non-zero amount (negative for a debit) and update the balances."""
    lock_accounts(child)
    balance: int = getattr(child, account)
    if balance + amount < 0:
        raise InsufficientBalanceError(
            f"amount {-amount} exceeds {account} balance {balance}",
            details={"account": account.value, "balanceAmount": balance},
        )
    setattr(child, account, balance + amount)
    if transaction_type in EARNING_TYPES:
        child.lifetime_earned += amount
    transaction = Transaction(
        id=transaction_id or uuid.uuid4(),
        child_id=child.id,
        type=transaction_type,
        account=account,
        amount=amount,
        note=note,
        method=method,
    )
    db.session.add(transaction)
    db.session.flush()
    if account is Account.SAVINGS and amount > 0:
        celebrate_reached_goals(child)
    publish_change(child.family_id, "bank", child_id=child.id)
    return transaction


def lock_accounts(child: Child) -> None:
    """Lock and reload child. Call it before locking any other row that a money write changes."""
    # The first transaction updates the family's row, whose lock must precede the child's.
    lock_currency(child.family)
    db.session.flush()
    lock_child(child.id)


def list_active_goals(child: Child) -> list[Goal]:
    statement = select(Goal).where(Goal.child_id == child.id, Goal.purchased_at.is_(None))
    return list(db.session.scalars(statement.order_by(Goal.position)))


def celebrate_reached_goals(child: Child) -> None:
    """Celebrate each goal that Savings covers for the first time. child must be locked."""
    goals = list_active_goals(child)
    progress_list = calculate_goal_progress(child.savings, [goal.target for goal in goals])
    for goal, progress in zip(goals, progress_list, strict=True):
        if progress.shortfall == 0 and goal.achieved_at is None:
            goal.achieved_at = get_current_time()
            create_celebration(
                child, CelebrationKind.GOAL, source_id=goal.id, title=goal.name, amount=goal.target
            )
