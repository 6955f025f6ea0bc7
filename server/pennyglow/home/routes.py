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
from pennyglow.home.child_home import build_child_home
from pennyglow.home.insights import list_insights_weeks
from pennyglow.home.parent_home import build_parent_home
from pennyglow.home.schemas import ChildHomeResponse, InsightsResponse, ParentHomeResponse

blueprint = FeatureBlueprint("home", __name__)


@blueprint.get("/home/child")
@blueprint.allow_roles(Role.CHILD, autocommit=True)
@blueprint.output(ChildHomeResponse)
def get_child_home() -> ChildHomeResponse:
    return build_child_home(get_current_child())


@blueprint.get("/home/parent")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(ParentHomeResponse)
def get_parent_home() -> ParentHomeResponse:
    return build_parent_home(get_current_family(), get_current_parent())


@blueprint.get("/children/<uuid:child_id>/insights")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(InsightsResponse)
def get_insights(child_id: uuid.UUID) -> InsightsResponse:
    return InsightsResponse(weeks=list_insights_weeks(get_accessible_child(child_id)))
