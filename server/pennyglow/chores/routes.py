import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_child,
    get_current_family,
)
from pennyglow.chores import agenda, service, tokens
from pennyglow.chores.completion_routes import blueprint as completions_blueprint
from pennyglow.chores.schemas import (
    BonusRequest,
    BonusResponse,
    ChoreAgenda,
    ChoreListResponse,
    ChoreRequest,
    ChoreResponse,
    NewChoreRequest,
    OccurrenceListResponse,
)

blueprint = FeatureBlueprint("chores", __name__)
blueprint.register_blueprint(completions_blueprint)


@blueprint.get("/chores")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(ChoreListResponse)
def list_chores() -> ChoreListResponse:
    family = get_current_family()
    chores = service.list_active_chores(family.id)
    return ChoreListResponse(chores=[service.build_chore_response(family, c) for c in chores])


@blueprint.post("/chores")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(NewChoreRequest, arg_name="body")
@blueprint.output(ChoreResponse, status_code=201)
def create_chore(body: NewChoreRequest) -> ChoreResponse:
    family = get_current_family()
    return service.build_chore_response(family, service.create_chore(family, body))


@blueprint.put("/chores/<uuid:chore_id>")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(ChoreRequest, arg_name="body")
@blueprint.output(ChoreResponse)
def update_chore(chore_id: uuid.UUID, body: ChoreRequest) -> ChoreResponse:
    family = get_current_family()
    return service.build_chore_response(family, service.update_chore(family, chore_id, body))


@blueprint.delete("/chores/<uuid:chore_id>")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output({}, status_code=204)
def archive_chore(chore_id: uuid.UUID) -> None:
    service.archive_chore(get_current_family(), chore_id)


@blueprint.get("/agenda")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output(ChoreAgenda)
def get_chore_agenda() -> ChoreAgenda:
    return agenda.build_chore_agenda(get_current_child())


@blueprint.get("/children/<uuid:child_id>/occurrences")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(OccurrenceListResponse)
def list_markable_occurrences(child_id: uuid.UUID) -> OccurrenceListResponse:
    child = get_accessible_child(child_id)
    return OccurrenceListResponse(occurrences=agenda.list_markable_occurrences(child))


@blueprint.post("/children/<uuid:child_id>/bonuses")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(BonusRequest, arg_name="body")
@blueprint.output(BonusResponse, status_code=201)
def award_bonus(child_id: uuid.UUID, body: BonusRequest) -> BonusResponse:
    return BonusResponse.model_validate(tokens.award_bonus(get_accessible_child(child_id), body))
