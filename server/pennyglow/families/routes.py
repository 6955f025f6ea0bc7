from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import PARENT_ROLES, get_current_family
from pennyglow.families import service
from pennyglow.families.schemas import ChildProfile, NewChildRequest

blueprint = FeatureBlueprint("families", __name__)


@blueprint.post("/children")
@blueprint.allow(*PARENT_ROLES)
@blueprint.input(NewChildRequest, arg_name="body")
@blueprint.output(ChildProfile, status_code=201)
def create_child(body: NewChildRequest) -> ChildProfile:
    return ChildProfile.model_validate(service.create_child(get_current_family(), body))
