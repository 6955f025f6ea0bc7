import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.pagination import PageQuery
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_current_child,
    get_current_family,
    get_current_parent,
)
from pennyglow.decisions import DecisionRequest
from pennyglow.media.models import PhotoState
from pennyglow.memories import service
from pennyglow.memories.approvals import decide_photo
from pennyglow.memories.schemas import (
    MemoryPage,
    MemoryResponse,
    NewMemoryRequest,
    RandomMemoryQuery,
)

blueprint = FeatureBlueprint("memories", __name__)


@blueprint.get("/memories")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MemoryPage)
def list_memories(query: PageQuery) -> MemoryPage:
    return service.list_entries(get_current_child(), query.cursor)


@blueprint.get("/memories/random")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(RandomMemoryQuery, location="query", arg_name="query")
@blueprint.output(MemoryResponse)
def pick_random_memory(query: RandomMemoryQuery) -> MemoryResponse:
    entry = service.pick_random_entry(get_current_child(), query.excluded_id)
    return MemoryResponse.model_validate(entry)


@blueprint.post("/memories")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.input(NewMemoryRequest, arg_name="body")
@blueprint.output(MemoryResponse, status_code=201)
def create_memory(body: NewMemoryRequest) -> MemoryResponse:
    return MemoryResponse.model_validate(service.create_entry(get_current_child(), body))


@blueprint.delete("/memories/<uuid:memory_id>")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.output({}, status_code=204)
def delete_memory(memory_id: uuid.UUID) -> None:
    service.delete_entry(get_current_child(), memory_id)


@blueprint.post("/memories/<uuid:memory_id>/photo/approve")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(DecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def approve_memory_photo(memory_id: uuid.UUID, body: DecisionRequest) -> None:
    family, parent = get_current_family(), get_current_parent()
    decide_photo(family, parent, memory_id, PhotoState.APPROVED, body.note)


@blueprint.post("/memories/<uuid:memory_id>/photo/reject")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(DecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def reject_memory_photo(memory_id: uuid.UUID, body: DecisionRequest) -> None:
    family, parent = get_current_family(), get_current_parent()
    decide_photo(family, parent, memory_id, PhotoState.REJECTED, body.note)
