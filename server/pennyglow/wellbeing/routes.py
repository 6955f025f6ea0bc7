import uuid

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.pagination import PageQuery
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_child,
    get_current_family,
    get_current_parent,
    get_principal,
)
from pennyglow.wellbeing import alerts, delivery, snapshots
from pennyglow.wellbeing.schemas import (
    AlertPage,
    AlertResponse,
    PushTokenRequest,
    SnapshotList,
    SnapshotResponse,
    TalkRequest,
    WellbeingResponse,
)

MAX_OPEN_ALERT_COUNT = 20

blueprint = FeatureBlueprint("wellbeing", __name__)


@blueprint.get("/wellbeing")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(WellbeingResponse)
def get_wellbeing() -> WellbeingResponse:
    open_alerts, alert_count = alerts.list_open_alerts(get_current_parent(), MAX_OPEN_ALERT_COUNT)
    return WellbeingResponse(
        open_alerts=[AlertResponse.model_validate(alert) for alert in open_alerts],
        open_alert_count=alert_count,
        snapshots=snapshots.list_snapshot_overviews(get_current_family()),
    )


@blueprint.get("/alerts")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AlertPage)
def list_alerts(query: PageQuery) -> AlertPage:
    return alerts.get_alert_page(get_current_parent(), query.cursor)


@blueprint.get("/alerts/<uuid:alert_id>")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(AlertResponse)
def get_alert(alert_id: uuid.UUID) -> AlertResponse:
    return AlertResponse.model_validate(alerts.get_visible_alert(get_current_parent(), alert_id))


@blueprint.post("/alerts/<uuid:alert_id>/handle")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.output(AlertResponse)
def mark_alert_handled(alert_id: uuid.UUID) -> AlertResponse:
    return AlertResponse.model_validate(alerts.mark_alert_handled(get_current_parent(), alert_id))


@blueprint.get("/children/<uuid:child_id>/snapshots")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(SnapshotList)
def list_snapshots(child_id: uuid.UUID) -> SnapshotList:
    records = snapshots.list_snapshots(get_accessible_child(child_id))
    return SnapshotList(items=[SnapshotResponse.model_validate(record) for record in records])


@blueprint.post("/talk-requests")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.input(TalkRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def create_talk_request(body: TalkRequest) -> None:
    alerts.create_talk_request(get_current_child(), body)


@blueprint.put("/push-token")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PushTokenRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: PushTokenRequest) -> None:
    delivery.register_push_token(get_principal().device_id, body.token)
