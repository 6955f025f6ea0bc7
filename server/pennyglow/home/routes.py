from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_current_child,
    get_current_family,
    get_current_parent,
)
from pennyglow.home import service
from pennyglow.home.insights import blueprint as insights_blueprint
from pennyglow.home.schemas import ChildHomeResponse, ParentHomeResponse

blueprint = FeatureBlueprint("home", __name__)
blueprint.register_blueprint(insights_blueprint)


@blueprint.get("/home/child")
@blueprint.allow_roles(Role.CHILD, autocommit=True)
@blueprint.output(ChildHomeResponse)
def get_child_home() -> ChildHomeResponse:
    return service.build_child_home(get_current_child())


@blueprint.get("/home/parent")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(ParentHomeResponse)
def get_parent_home() -> ParentHomeResponse:
    return service.build_parent_home(get_current_family(), get_current_parent())
