import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import FAMILY_ROLES, get_accessible_child, get_record_owner
from pennyglow.bank import goals
from pennyglow.bank.models import Goal
from pennyglow.bank.schemas import (
    GoalPositionRequest,
    GoalPurchaseRequest,
    GoalRequest,
    NewGoalRequest,
    TransactionResponse,
)
from pennyglow.database import db
from pennyglow.families.models import Child

blueprint = FeatureBlueprint("goals", __name__)


@blueprint.post("/children/<uuid:child_id>/goals")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(NewGoalRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def create_goal(child_id: uuid.UUID, body: NewGoalRequest) -> None:
    goals.create_goal(get_accessible_child(child_id), body)


@blueprint.put("/goals/<uuid:goal_id>")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(GoalRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_goal(goal_id: uuid.UUID, body: GoalRequest) -> None:
    goals.update_goal(_get_goal_owner(goal_id), goal_id, body)


@blueprint.put("/goals/<uuid:goal_id>/position")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(GoalPositionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def move_goal(goal_id: uuid.UUID, body: GoalPositionRequest) -> None:
    goals.move_goal(_get_goal_owner(goal_id), goal_id, body.index)


@blueprint.delete("/goals/<uuid:goal_id>")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.output({}, status_code=204)
def delete_goal(goal_id: uuid.UUID) -> None:
    goals.delete_goal(_get_goal_owner(goal_id), goal_id)


@blueprint.post("/goals/<uuid:goal_id>/purchase")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(GoalPurchaseRequest, arg_name="body")
@blueprint.output(TransactionResponse, status_code=201)
def purchase_goal(goal_id: uuid.UUID, body: GoalPurchaseRequest) -> TransactionResponse:
    transaction = goals.purchase_goal(_get_goal_owner(goal_id), goal_id, body)
    return TransactionResponse.model_validate(transaction)


def _get_goal_owner(goal_id: uuid.UUID) -> Child:
    goal = db.session.get(Goal, goal_id)
    return get_record_owner(goal.child_id if goal else None, f"goal {goal_id}")
