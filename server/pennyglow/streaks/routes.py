import uuid
from datetime import date

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import FAMILY_ROLES, PARENT_ROLES, get_accessible_child
from pennyglow.streaks import maintenance, pauses, summaries  # noqa: F401  (registers handlers)
from pennyglow.streaks.schemas import (
    StreakDetails,
    StreakPauseRequest,
    StreakPauseResponse,
    StreakQuery,
)

blueprint = FeatureBlueprint("streaks", __name__)


@blueprint.get("/children/<uuid:child_id>/streak")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.input(StreakQuery, location="query", arg_name="query")
@blueprint.output(StreakDetails)
def get_streak(child_id: uuid.UUID, query: StreakQuery) -> StreakDetails:
    month = date.fromisoformat(f"{query.month}-01") if query.month else None
    return summaries.get_streak_details(get_accessible_child(child_id), month)


@blueprint.post("/children/<uuid:child_id>/streak-pauses")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(StreakPauseRequest, arg_name="body")
@blueprint.output(StreakPauseResponse, status_code=201)
def create_streak_pause(child_id: uuid.UUID, body: StreakPauseRequest) -> StreakPauseResponse:
    pause = pauses.create_pause(get_accessible_child(child_id), body)
    return StreakPauseResponse.model_validate(pause)


@blueprint.delete("/children/<uuid:child_id>/streak-pauses/<uuid:streak_pause_id>")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output({}, status_code=204)
def end_streak_pause(child_id: uuid.UUID, streak_pause_id: uuid.UUID) -> None:
    pauses.end_pause(get_accessible_child(child_id), streak_pause_id)
