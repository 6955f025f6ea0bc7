"""Changes to goals. Each holds the child's lock, which also serializes positions."""

import uuid

from pennyglow.api.errors import ApiError, NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.bank.entries import find_replayed_transaction
from pennyglow.bank.models import Account, Goal, Transaction, TransactionType
from pennyglow.bank.schemas import MAX_GOAL_COUNT, GoalPurchaseRequest, GoalRequest, NewGoalRequest
from pennyglow.bank.service import (
    celebrate_reached_goals,
    list_active_goals,
    lock_accounts,
    record_transaction,
)
from pennyglow.celebrations.service import delete_unseen_celebration
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child
from pennyglow.realtime.events import publish_change


class GoalLimitError(ApiError):
    code = "goal_limit_reached"


def create_goal(child: Child, request: NewGoalRequest) -> None:
    if find_replayed_record(Goal, request.id, lambda row: row.child_id == child.id):
        return
    lock_child(child.id)
    goals = list_active_goals(child)
    if len(goals) >= MAX_GOAL_COUNT:
        raise GoalLimitError(
            f"child already has {MAX_GOAL_COUNT} active goals", details={"limit": MAX_GOAL_COUNT}
        )
    position = goals[-1].position + 1 if goals else 0
    db.session.add(Goal(**request.model_dump(), child_id=child.id, position=position))
    _publish_goal_change(child)


def update_goal(child: Child, goal_id: uuid.UUID, request: GoalRequest) -> None:
    goal = _lock_active_goal(child, goal_id)
    goal.name, goal.icon, goal.target = request.name, request.icon, request.target
    _publish_goal_change(child)


def move_goal(child: Child, goal_id: uuid.UUID, index: int) -> None:
    """Move the goal to index among the active goals, or to the end if index is beyond it."""
    moved_goal = _lock_active_goal(child, goal_id)
    goals = [goal for goal in list_active_goals(child) if goal is not moved_goal]
    goals.insert(index, moved_goal)
    for position, goal in enumerate(goals):
        goal.position = position
    _publish_goal_change(child)


def delete_goal(child: Child, goal_id: uuid.UUID) -> None:
    db.session.delete(_lock_active_goal(child, goal_id))
    delete_unseen_celebration(child, goal_id)
    _publish_goal_change(child)


def purchase_goal(child: Child, goal_id: uuid.UUID, request: GoalPurchaseRequest) -> Transaction:
    if transaction := find_replayed_transaction(child, request.id):
        return transaction
    lock_accounts(child)
    goal = _lock_active_goal(child, goal_id)
    goal.purchased_at = get_current_time()
    transaction = record_transaction(
        child,
        TransactionType.SPEND,
        Account.SAVINGS,
        -request.amount,
        note=goal.name,
        transaction_id=request.id,
    )
    _publish_goal_change(child)
    return transaction


def _lock_active_goal(child: Child, goal_id: uuid.UUID) -> Goal:
    lock_child(child.id)
    goal = db.session.get(Goal, goal_id, populate_existing=True)
    if goal is None or goal.purchased_at is not None:
        raise NotFoundError(f"active goal {goal_id} does not exist")
    return goal


def _publish_goal_change(child: Child) -> None:
    celebrate_reached_goals(child)
    publish_change(child.family_id, "bank", child_id=child.id)
