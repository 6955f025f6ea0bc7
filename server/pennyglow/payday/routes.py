import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.pagination import PageQuery
from pennyglow.api.principal import (
    PARENT_ROLES,
    get_accessible_child,
    get_current_family,
    get_current_parent,
)
from pennyglow.payday import service, status
from pennyglow.payday.schemas import (
    PaydayExtrasRequest,
    PaydayExtrasResponse,
    PaydayPreview,
    PaydayRunPage,
    PaydayRunResponse,
    RunPaydayRequest,
)

blueprint = FeatureBlueprint("payday", __name__)


@blueprint.get("/payday/preview")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(PaydayPreview)
def get_payday_preview() -> PaydayPreview:
    return status.get_payday_preview(get_current_family())


@blueprint.post("/payday/runs")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(RunPaydayRequest, arg_name="body")
@blueprint.output(PaydayRunResponse, status_code=201)
def run_payday(body: RunPaydayRequest) -> PaydayRunResponse:
    run = service.run_payday(get_current_family(), get_current_parent(), body)
    return PaydayRunResponse.model_validate(run)


@blueprint.get("/payday/runs")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PaydayRunPage)
def list_payday_runs(query: PageQuery) -> PaydayRunPage:
    return status.list_payday_runs(get_current_family(), query.cursor)


@blueprint.get("/children/<uuid:child_id>/payday-extras")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(PaydayExtrasResponse)
def get_payday_extras(child_id: uuid.UUID) -> PaydayExtrasResponse:
    return service.get_payday_extras(get_accessible_child(child_id))


@blueprint.put("/children/<uuid:child_id>/payday-extras")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(PaydayExtrasRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_payday_extras(child_id: uuid.UUID, body: PaydayExtrasRequest) -> None:
    service.update_payday_extras(get_accessible_child(child_id), body)
