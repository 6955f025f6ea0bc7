import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from pennyglow.api.schemas import RequestSchema, Schema, limit_text
from pennyglow.compass.models import ReportReason
from pennyglow.compass.replies.interface import (
    MAX_RECENT_TURN_COUNT,
    CompassActivity,
    MessageSender,
)
from pennyglow.families.sealed_text import SealedText
from pennyglow.wellbeing.labels import RiskLevel

MessageText = Annotated[str, limit_text(1000)]


class RecentTurn(RequestSchema):
    sender: MessageSender
    text: MessageText


class CompassSendEvent(RequestSchema):
    """The data of compass.send. text is answered; sealed_text, if present, is stored instead."""

    id: uuid.UUID
    text: MessageText
    sealed_text: SealedText | None = None
    previous_message_id: uuid.UUID | None = None
    recent_turns: list[RecentTurn] = Field(default=[], max_length=MAX_RECENT_TURN_COUNT)


class CompassMessageResponse(Schema):
    id: uuid.UUID
    sender: MessageSender
    text: str | None
    sealed_text: str | None
    risk_level: RiskLevel
    is_classification_pending: bool
    activity: CompassActivity | None
    is_break_suggested: bool
    created_at: datetime


class CompassReplyEvent(Schema):
    """The data of compass.reply. reply.text is set even if the server does not store it."""

    message_id: uuid.UUID
    reply: CompassMessageResponse
    quick_replies: list[str]
    needs_resend: bool
    needs_sealing: bool


class CompassHistoryPage(Schema):
    has_agreed: bool
    items: list[CompassMessageResponse]
    next_cursor: str | None


class SealedReplyRequest(RequestSchema):
    sealed_text: SealedText


class ReplyReportRequest(RequestSchema):
    reason: ReportReason
