import uuid
from typing import Any

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.pagination import PageQuery
from pennyglow.api.principal import Role, get_current_child
from pennyglow.compass import service, weekly_snapshots  # noqa: F401 (registers the Sunday job)
from pennyglow.compass.answering import answer_message
from pennyglow.compass.schemas import (
    CompassHistoryPage,
    CompassSendEvent,
    ReplyReportRequest,
    SealedReplyRequest,
)
from pennyglow.realtime.client_events import register_client_event

blueprint = FeatureBlueprint("compass", __name__)


@register_client_event("compass.send")
def receive_compass_message(data: dict[str, Any]) -> tuple[str, dict[str, Any]]:
    reply_event = answer_message(get_current_child(), CompassSendEvent.model_validate(data))
    return "compass.reply", reply_event.model_dump(mode="json", by_alias=True)


@blueprint.get("/compass/messages")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(CompassHistoryPage)
def list_compass_messages(query: PageQuery) -> CompassHistoryPage:
    return service.get_history_page(get_current_child(), query.cursor)


@blueprint.put("/compass/agreement")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output({}, status_code=204)
def agree_to_compass_notice() -> None:
    service.record_agreement(get_current_child())


@blueprint.put("/compass/replies/<uuid:compass_reply_id>/sealed-text")
@blueprint.allow_roles(Role.CHILD)
@blueprint.input(SealedReplyRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def seal_compass_reply(compass_reply_id: uuid.UUID, body: SealedReplyRequest) -> None:
    service.store_sealed_reply(get_current_child(), compass_reply_id, body.sealed_text)


@blueprint.put("/compass/replies/<uuid:compass_reply_id>/report")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.input(ReplyReportRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def report_compass_reply(compass_reply_id: uuid.UUID, body: ReplyReportRequest) -> None:
    service.report_reply(get_current_child(), compass_reply_id, body.reason)
