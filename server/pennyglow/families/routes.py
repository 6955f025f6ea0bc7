import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import PARENT_ROLES, get_accessible_child, get_current_family
from pennyglow.families import service
from pennyglow.families.schemas import (
    ChildProfile,
    ChildProfileRequest,
    CompassAccessRequest,
    FamilySettingsRequest,
    NewChildRequest,
)

blueprint = FeatureBlueprint("families", __name__)


@blueprint.post("/children")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(NewChildRequest, arg_name="body")
@blueprint.output(ChildProfile, status_code=201)
def create_child(body: NewChildRequest) -> ChildProfile:
    return ChildProfile.model_validate(service.create_child(get_current_family(), body))


@blueprint.put("/children/<uuid:child_id>")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(ChildProfileRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_child(child_id: uuid.UUID, body: ChildProfileRequest) -> None:
    service.update_child(get_accessible_child(child_id), body)


@blueprint.put("/children/<uuid:child_id>/compass-access")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(CompassAccessRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def set_compass_access(child_id: uuid.UUID, body: CompassAccessRequest) -> None:
    service.set_compass_access(get_accessible_child(child_id), body.is_enabled)


@blueprint.put("/family")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(FamilySettingsRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_family(body: FamilySettingsRequest) -> None:
    service.update_family(get_current_family(), body)
