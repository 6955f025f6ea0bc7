from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.pagination import PageQuery
from pennyglow.api.principal import PARENT_ROLES, get_current_family
from pennyglow.approvals import service
from pennyglow.approvals.schemas import ApprovalQueueResponse, DecisionPage
from pennyglow.chores.approvals import fetch_decision_page

blueprint = FeatureBlueprint("approvals", __name__)


@blueprint.get("/approvals")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(ApprovalQueueResponse)
def get_approval_queue() -> ApprovalQueueResponse:
    return service.build_approval_queue(get_current_family())


@blueprint.get("/decisions")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DecisionPage)
def list_recent_decisions(query: PageQuery) -> DecisionPage:
    decisions, next_cursor = fetch_decision_page(get_current_family(), query.cursor)
    return DecisionPage.model_validate({"decisions": decisions, "next_cursor": next_cursor})
