from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import Role, get_current_child
from pennyglow.celebrations import service
from pennyglow.celebrations.schemas import (
    CelebrationGroup,
    SeenCelebrationsRequest,
    UnseenCelebrationsResponse,
)

blueprint = FeatureBlueprint("celebrations", __name__)


@blueprint.get("/celebrations")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output(UnseenCelebrationsResponse)
def list_unseen_celebrations() -> UnseenCelebrationsResponse:
    groups = service.list_unseen_groups(get_current_child())
    return UnseenCelebrationsResponse(
        groups=[CelebrationGroup.model_validate({"celebrations": group}) for group in groups]
    )


@blueprint.post("/celebrations/seen")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.input(SeenCelebrationsRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_celebrations_seen(body: SeenCelebrationsRequest) -> None:
    service.mark_celebrations_seen(get_current_child(), body.celebration_ids)
