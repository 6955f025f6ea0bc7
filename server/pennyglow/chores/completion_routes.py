import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_child,
    get_current_family,
    get_current_parent,
)
from pennyglow.chores import completions, decisions
from pennyglow.chores.models import CompletionState
from pennyglow.chores.schemas import (
    BulkApprovalRequest,
    BulkApprovalResponse,
    CompletionRequest,
    CompletionResponse,
    MarkDoneRequest,
)
from pennyglow.decisions import DecisionRequest

blueprint = FeatureBlueprint("completions", __name__)


@blueprint.post("/completions")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.input(CompletionRequest, arg_name="body")
@blueprint.output(CompletionResponse, status_code=201)
def submit_completion(body: CompletionRequest) -> CompletionResponse:
    completion = completions.submit_completion(get_current_child(), body)
    return CompletionResponse.model_validate(completion)


@blueprint.delete("/completions/<uuid:completion_id>")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output({}, status_code=204)
def withdraw_completion(completion_id: uuid.UUID) -> None:
    completions.withdraw_completion(get_current_child(), completion_id)


@blueprint.post("/children/<uuid:child_id>/completions")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(MarkDoneRequest, arg_name="body")
@blueprint.output(CompletionResponse, status_code=201)
def mark_chore_done(child_id: uuid.UUID, body: MarkDoneRequest) -> CompletionResponse:
    child = get_accessible_child(child_id)
    completion = completions.mark_chore_done(get_current_parent(), child, body)
    return CompletionResponse.model_validate(completion)


@blueprint.post("/completions/<uuid:completion_id>/approve")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(DecisionRequest, arg_name="body")
@blueprint.output(CompletionResponse)
def approve_completion(completion_id: uuid.UUID, body: DecisionRequest) -> CompletionResponse:
    return _decide_completion(completion_id, CompletionState.APPROVED, body)


@blueprint.post("/completions/<uuid:completion_id>/reject")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(DecisionRequest, arg_name="body")
@blueprint.output(CompletionResponse)
def reject_completion(completion_id: uuid.UUID, body: DecisionRequest) -> CompletionResponse:
    return _decide_completion(completion_id, CompletionState.REJECTED, body)


@blueprint.post("/completions/<uuid:completion_id>/undo")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output({}, status_code=204)
def undo_completion_decision(completion_id: uuid.UUID) -> None:
    decisions.undo_decision(get_current_family(), completion_id)


@blueprint.post("/completions/approve")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(BulkApprovalRequest, arg_name="body")
@blueprint.output(BulkApprovalResponse)
def approve_completions(body: BulkApprovalRequest) -> BulkApprovalResponse:
    family, parent = get_current_family(), get_current_parent()
    approved_count = decisions.approve_completions(family, parent, body.completion_ids)
    return BulkApprovalResponse(approved_count=approved_count)


def _decide_completion(
    completion_id: uuid.UUID, state: CompletionState, body: DecisionRequest
) -> CompletionResponse:
    family, parent = get_current_family(), get_current_parent()
    completion = decisions.decide_completion(family, parent, completion_id, state, body.note)
    return CompletionResponse.model_validate(completion)
