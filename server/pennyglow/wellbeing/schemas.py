import uuid
from datetime import date, datetime
from typing import Annotated

from pennyglow.api.schemas import RequestSchema, Schema, limit_text
from pennyglow.wellbeing.labels import RiskCategory
from pennyglow.wellbeing.models import AlertKind, SnapshotMood


class AlertSummary(Schema):
    """Has no excerpt and no category, so that a device may persist it."""

    id: uuid.UUID
    child_id: uuid.UUID
    kind: AlertKind
    created_at: datetime


class AlertResponse(AlertSummary):
    message_id: uuid.UUID | None
    excerpt: str | None
    sealed_excerpt: str | None
    category: RiskCategory | None
    handled_at: datetime | None
    handled_by_id: uuid.UUID | None


class OpenAlerts(Schema):
    items: list[AlertSummary]
    total_count: int


class AlertPage(Schema):
    items: list[AlertResponse]
    next_cursor: str | None


class SnapshotResponse(Schema):
    id: uuid.UUID
    child_id: uuid.UUID
    week_of: date
    summary: str
    conversation_starter: str
    mood: SnapshotMood | None


class SnapshotList(Schema):
    items: list[SnapshotResponse]


class SnapshotOverview(Schema):
    """mood_trend has one entry a week, oldest first, and ends with the week of snapshot."""

    snapshot: SnapshotResponse
    mood_trend: list[SnapshotMood | None]


class WellbeingResponse(Schema):
    open_alerts: list[AlertResponse]
    open_alert_count: int
    snapshots: list[SnapshotOverview]


class TalkRequest(RequestSchema):
    id: uuid.UUID
    recipient_id: uuid.UUID


class PushTokenRequest(RequestSchema):
    token: Annotated[str, limit_text(1000)]
